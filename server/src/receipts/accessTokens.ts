import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';

export interface AccessTokens {
  issueToken: (tourId: string) => Promise<string>;
  /** Returns the tour that `token` opens, or `null` if it is invalid or expired. */
  findTourId: (token: string) => Promise<string | null>;
}

interface TokenClaims {
  sub: string;
  exp: number;
}

export const TOKEN_LIFETIME_S = 3600;
const MAX_CACHED_TOKEN_COUNT = 10_000;
const ALGORITHM = 'HS256';

export function createAccessTokens(tokenSecret: string): AccessTokens {
  const key = new TextEncoder().encode(tokenSecret);
  // A download presents one token hundreds of times, and a signature check costs more than a reply.
  const claimsByToken = new LRUCache<string, TokenClaims>({ max: MAX_CACHED_TOKEN_COUNT });

  async function verifyToken(token: string): Promise<TokenClaims | undefined> {
    const verified = await jwtVerify<TokenClaims>(token, key, {
      algorithms: [ALGORITHM],
      requiredClaims: ['sub', 'exp'],
    }).catch(() => undefined);
    if (verified) claimsByToken.set(token, verified.payload);
    return verified?.payload;
  }

  return {
    issueToken: (tourId) =>
      new SignJWT()
        .setProtectedHeader({ alg: ALGORITHM })
        .setSubject(tourId)
        .setExpirationTime(`${TOKEN_LIFETIME_S}s`)
        .sign(key),

    async findTourId(token) {
      const claims = claimsByToken.get(token) ?? (await verifyToken(token));
      return claims && claims.exp * 1000 > Date.now() ? claims.sub : null;
    },
  };
}
