export type ApiFailure =
  { kind: 'network' | 'timeout' | 'invalidResponse' } | { kind: 'http'; status: number };

export class ApiError extends Error {
  constructor(
    readonly failure: ApiFailure,
    message: string,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}
