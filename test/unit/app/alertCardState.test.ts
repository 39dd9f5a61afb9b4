import { getAlertCardState } from '@/services/alerts/alertCardState';
import type { StoredAlert } from '@/services/alerts/storedAlert';
import { buildAlertFeed, type FeedDescription } from '../../support/alertBuilders';
import { buildStoredAlert } from '../../support/app/storedAlerts';
import { formatTestTime, NOW_MS } from '../../support/builders';

/** The state at the time of the feed's poll. */
function getState(alert: Partial<StoredAlert>, feed: FeedDescription = {}, isFeedLive = true) {
  return getAlertCardState(buildStoredAlert(alert), {
    feed: buildAlertFeed(feed),
    isFeedLive,
    nowMs: NOW_MS + (feed.pollSeconds ?? 0) * 1000,
  });
}

describe('getAlertCardState before the leave time', () => {
  it('counts down to leaveAt', () => {
    expect(getState({})).toMatchObject({ headline: 'leaveIn', endMs: NOW_MS + 420_000 });
  });

  it('labels an alert with no trainId as an estimate', () => {
    expect(getState({ trainId: null })?.headline).toBe('leaveInAbout');
  });

  it('shows a clock time when the feed is not live', () => {
    expect(getState({}, {}, false)?.headline).toBe('leaveAt');
  });

  it('gives no warning about the night closure for a morning alert', () => {
    const feed = { pollSeconds: 19 * 3600, greenLine: { state: 'closed' as const } };
    expect(getState({ leaveAt: formatTestTime(23 * 3600) }, feed)?.lineState).toBe('normal');
  });

  it('names the day of an alert for tomorrow', () => {
    expect(getState({ leaveAt: formatTestTime(23 * 3600) })?.headline).toBe('leaveTomorrow');
  });
});

describe('getAlertCardState after the leave time', () => {
  const pollSeconds = 430;

  it('becomes due without waiting for the relay', () => {
    expect(getState({ state: 'scheduled' }, { pollSeconds })?.phase).toBe('due');
  });

  it('follows a train that is delayed after the alert fired', () => {
    const state = getState({ state: 'fired' }, { pollSeconds, trains: [{ arrivalSeconds: 990 }] });
    expect(state).toMatchObject({ headline: 'trainIn', endMs: NOW_MS + 990_000 });
  });

  it.each([
    ['unlisted', []],
    ['held', [{ arrivalSeconds: 900, isHeld: true }]],
  ])('shows no countdown to a train that is %s', (_description, trains) => {
    expect(getState({ state: 'fired' }, { pollSeconds, trains })?.headline).toBe('trainAt');
  });

  it('does not tell the rider to leave for a closed line', () => {
    const state = getState({ state: 'fired' }, { pollSeconds, greenLine: { state: 'closed' } });
    expect(state?.headline).toBe('lineClosed');
  });

  it('is null once the train has departed', () => {
    expect(getState({ state: 'fired' }, { pollSeconds: 901, trains: [] })).toBeNull();
  });

  it('is null for a missed alert', () => {
    expect(getState({ state: 'missed' }, { pollSeconds })).toBeNull();
  });
});
