/** Resolves to the result of `promise`, or to undefined after `timeoutMs`. It cancels nothing. */
export function waitWithTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result | undefined> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => resolve(undefined), timeoutMs);
    promise.finally(() => clearTimeout(timeout)).then(resolve, reject);
  });
}
