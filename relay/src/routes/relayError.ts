import type { RelayErrorCode } from '@bora/core';

/** A refusal that the error handler sends as `{ code, message }` with `statusCode`. */
export class RelayError extends Error {
  override name = 'RelayError';
  readonly statusCode: number;
  readonly code: RelayErrorCode;

  constructor(statusCode: number, code: RelayErrorCode, message: string) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
  }
}
