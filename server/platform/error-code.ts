/** Node's code for a system error, or PostgreSQL's SQLSTATE. */
export const errorCode = (error: unknown): string =>
  error instanceof Error && 'code' in error ? String(error.code) : '';
