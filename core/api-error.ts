/** A request to Petrel's server that gave no usable answer. A refusal counts as unreachable. */
export class ApiError extends Error {
  constructor(
    message: string,
    /** The status of a refusal; null when nothing usable came back. */
    readonly status: number | null,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'ApiError';
  }
}

export const isNotFound = (error: unknown): boolean => error instanceof ApiError && error.status === 404;
