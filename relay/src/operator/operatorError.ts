/** A failed poll. Its message holds no credential or rider data, so it may be logged. */
export class OperatorError extends Error {
  override name = 'OperatorError';
}
