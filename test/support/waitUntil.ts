import { setTimeout as sleep } from 'node:timers/promises';

const CHECK_INTERVAL_MS = 20;

/** Resolves to the first truthy result of `getResult`. */
export async function waitUntil<Result>(
  getResult: () => Result | Promise<Result>,
  timeoutMs = 20_000,
): Promise<NonNullable<Result>> {
  const deadlineMs = performance.now() + timeoutMs;
  while (performance.now() < deadlineMs) {
    const result = await getResult();
    if (result) return result;
    await sleep(CHECK_INTERVAL_MS);
  }
  throw new Error(`Condition not met within ${timeoutMs} ms: ${getResult}`);
}
