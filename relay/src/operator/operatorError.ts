/** A failed poll. Its message holds no credential or rider data, so it may be logged. */
export class OperatorError extends Error {
  override name = 'OperatorError';
}

/** HTTP 429. `retryAfterMs` is undefined without a valid `Retry-After` header. */
export class OperatorRateLimitError extends OperatorError {
  readonly retryAfterMs: number | undefined;

  constructor(message: string, retryAfterMs: number | undefined) {
    super(message);
    this.retryAfterMs = retryAfterMs;
  }
}
