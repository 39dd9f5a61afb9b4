import { DAY_MS, formatClockTime } from '@bora/core';
import { planAlert, type AlertPlanQuery, type AlertSchedule } from '@/services/alerts/alertPlan';
import { buildAlertFeed } from '../../support/alertBuilders';
import { NOW_MS } from '../../support/builders';

const getTimeMs = (offsetSeconds: number) => NOW_MS + offsetSeconds * 1000;
const CLOSED_LINE = { state: 'closed' as const, noticeIds: ['notice-1'] };

/** Train 21C in 900 s, a walk of 420 s and a buffer of 60 s. */
function buildPlan(overrides: Partial<AlertPlanQuery> = {}) {
  return planAlert({
    stationId: 'AM',
    directionId: 'C-CS',
    choice: { kind: 'departure', trainId: '21C', arrivalMs: getTimeMs(900) },
    walk: { seconds: 420 },
    bufferSeconds: 60,
    feed: buildAlertFeed(),
    excludedStops: [],
    nowMs: NOW_MS,
    ...overrides,
  });
}

describe('planAlert for a chosen train', () => {
  it('subtracts the walk and the buffer from the arrival', () => {
    expect(buildPlan()).toMatchObject({ kind: 'ready', leaveAtMs: getTimeMs(420) });
  });

  it('follows a delay of the train', () => {
    const feed = buildAlertFeed({ trains: [{ arrivalSeconds: 912 }] });
    expect(buildPlan({ feed })).toMatchObject({ leaveAtMs: getTimeMs(432), timeSource: 'live' });
  });

  it('does not follow the next run of the same trainId', () => {
    const feed = buildAlertFeed({ trains: [{ arrivalSeconds: 900 + 35 * 60 }] });
    expect(buildPlan({ feed })).toMatchObject({ leaveAtMs: getTimeMs(420) });
  });

  it('does not present a stale prediction as live', () => {
    const feed = buildAlertFeed({ pollSeconds: -7200 });
    expect(buildPlan({ feed })).toMatchObject({ kind: 'ready', timeSource: 'lastKnown' });
  });

  it('refuses a train that arrives before the walk ends', () => {
    expect(buildPlan({ walk: { seconds: 901 } }).kind).toBe('unreachable');
  });

  it('refuses a train that is reachable only without the buffer', () => {
    expect(buildPlan({ walk: { seconds: 870 } }).kind).toBe('leaveNow');
  });

  it('refuses a train on a closed line', () => {
    expect(buildPlan({ feed: buildAlertFeed({ greenLine: CLOSED_LINE }) }).kind).toBe('noTrains');
  });
});

describe('planAlert for the next reachable train', () => {
  const choice = { kind: 'nextReachable' } as const;
  const laterTrain = { trainId: '22C', arrivalSeconds: 1200 };

  it('skips a train that is too soon', () => {
    const feed = buildAlertFeed({ trains: [{ arrivalSeconds: 490 }, laterTrain] });
    expect(buildPlan({ choice, feed })).toMatchObject({ kind: 'ready', trainId: '22C' });
  });

  it('skips a short-turn train', () => {
    const shortTurn = { arrivalSeconds: 900, destinationId: 'MM' };
    const feed = buildAlertFeed({ trains: [shortTurn, laterTrain] });
    expect(buildPlan({ choice, feed })).toMatchObject({ trainId: '22C' });
  });

  it('skips a train that already has an alert', () => {
    const feed = buildAlertFeed({ trains: [{ arrivalSeconds: 900 }, laterTrain] });
    const excludedStops = [
      { stationId: 'AM', directionId: 'C-CS', trainId: '21C', arrivalMs: getTimeMs(900) },
    ];
    expect(buildPlan({ choice, feed, excludedStops })).toMatchObject({ trainId: '22C' });
  });

  it('estimates from headways beyond the listed trains', () => {
    expect(buildPlan({ choice, walk: { seconds: 1200 } })).toMatchObject({
      kind: 'ready',
      trainId: null,
      timeSource: 'estimate',
    });
  });

  it('estimates no train on a disrupted line without live times', () => {
    const feed = buildAlertFeed({ trains: [], greenLine: { state: 'disrupted' } });
    expect(buildPlan({ choice, feed }).kind).toBe('noTrains');
  });

  it('gives the first train during the night closure', () => {
    const pollSeconds = 19 * 3600;
    const feed = buildAlertFeed({ pollSeconds, trains: [], greenLine: { state: 'closed' } });

    const plan = buildPlan({ choice, feed, nowMs: getTimeMs(pollSeconds) }) as AlertSchedule;

    expect(formatClockTime(plan.arrivalMs)).toMatch(/^06:[34]/);
  });
});

describe('planAlert for a chosen time', () => {
  const buildChoice = (time: string) => ({ kind: 'time' as const, timeMs: Date.parse(time) });
  const tomorrowMorning = buildChoice('2027-01-12T07:30:00Z');

  it('estimates the first train from that time on', () => {
    const plan = buildPlan({ choice: tomorrowMorning }) as AlertSchedule;
    expect(new Date(plan.arrivalMs).toISOString()).toMatch(/^2027-01-12T07:3/);
  });

  it('ignores that the line is closed now', () => {
    const feed = buildAlertFeed({ greenLine: CLOSED_LINE });
    expect(buildPlan({ choice: tomorrowMorning, feed }).kind).toBe('ready');
  });

  it('refuses a time outside service hours', () => {
    const choice = buildChoice('2027-01-12T03:00:00Z');
    expect(buildPlan({ choice }).kind).toBe('outsideServiceHours');
  });

  it('refuses a leave time more than 24 h ahead', () => {
    const choice = { kind: 'time', timeMs: getTimeMs(481) + DAY_MS } as const;
    expect(buildPlan({ choice }).kind).toBe('tooFarAhead');
  });
});
