import { hasHttpStatus } from './retry';

/** Calls `request` with a token, and once more with a new token if the server refuses the first. */
export type Authorizer = (request: (accessToken: string) => Promise<void>) => Promise<void>;

/** Concurrent requests share one token, and one renewal when it expires. */
export function createAuthorizer(requestAccessToken: () => Promise<string>): Authorizer {
  let currentToken: Promise<string> | null = null;

  function getToken(): Promise<string> {
    currentToken ??= requestAccessToken().catch((error: unknown) => {
      currentToken = null;
      throw error;
    });
    return currentToken;
  }

  return async (request) => {
    const usedToken = getToken();
    const accessToken = await usedToken;
    try {
      await request(accessToken);
    } catch (error) {
      if (!hasHttpStatus(error, 401, 403)) throw error;
      if (currentToken === usedToken) currentToken = null;
      await request(await getToken());
    }
  };
}
