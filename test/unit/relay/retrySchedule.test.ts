import { createRetrySchedule } from '../../../relay/src/alerts/retrySchedule';

const FAILURE = { alertId: 'alert-1', expiresAtMs: 60_000 };

describe('createRetrySchedule', () => {
  it.each([
    [1, 1000],
    [2, 2000],
    [3, 4000],
    [9, 16_000],
  ])('after failure %i waits %i ms, plus at most 25 %%', (failureCount, backoffMs) => {
    const schedule = createRetrySchedule();
    for (let count = 0; count < failureCount; count++) schedule.recordFailure(FAILURE, 0);
    expect(schedule.listDeferredIds(backoffMs - 1)).toEqual(['alert-1']);
    expect(schedule.listDeferredIds(backoffMs * 1.25)).toEqual([]);
  });

  it("continues the backoff of another replica's retry", () => {
    const schedule = createRetrySchedule();
    schedule.setRetry(createRetrySchedule().recordFailure(FAILURE, 0));
    schedule.recordFailure(FAILURE, 0);
    expect(schedule.listDeferredIds(1999)).toEqual(['alert-1']);
  });

  it('honours a Retry-After that is longer than the backoff', () => {
    const schedule = createRetrySchedule();
    schedule.recordFailure({ ...FAILURE, retryAfterMs: 20_000 }, 0);
    expect(schedule.listDeferredIds(19_999)).toEqual(['alert-1']);
  });

  it('releases an alert when its push expires, whatever Retry-After says', () => {
    const schedule = createRetrySchedule();
    schedule.recordFailure({ ...FAILURE, retryAfterMs: 3_600_000 }, 0);
    expect(schedule.listDeferredIds(60_001)).toEqual([]);
  });
});
