import { i18n } from '@/locales/i18n';
import { formatAdvice } from '@/services/departures/departureLabels';
import { getNoTrainsReason, getReopeningMs } from '@/services/departures/noTrainsReason';
import { findReachableTrain, listBoardableTrains } from '@/services/departures/trainAdvice';
import {
  selectCachedArrivals,
  selectLiveArrivals,
  selectPlatformArrivals,
} from '@/services/departures/visibleArrivals';
import { buildArrival, formatTestTime, NOW_MS } from '../../support/builders';

const PLATFORM = { stationId: 'AM', directionId: 'C-CS' };
const NIGHT_MS = Date.parse('2027-01-12T03:00:00Z');

const buildArrivals = (...etas: number[]) =>
  etas.map((etaSeconds, index) => buildArrival({ etaSeconds, trainId: `${index}C` }));
const listEtas = (arrivals) => arrivals.map((arrival) => arrival.etaSeconds);

describe('selectPlatformArrivals', () => {
  it('keeps the three soonest trains, in order', () => {
    const arrivals = selectPlatformArrivals(buildArrivals(900, 60, 600, 300), PLATFORM);

    expect(listEtas(arrivals)).toEqual([60, 300, 600]);
  });

  it('omits other stations and directions', () => {
    const arrivals = [buildArrival({ stationId: 'AR' }), buildArrival({ directionId: 'C-TE' })];

    expect(selectPlatformArrivals(arrivals, PLATFORM)).toEqual([]);
  });
});

describe('selectLiveArrivals', () => {
  it('drops a train below 0 s', () => {
    expect(listEtas(selectLiveArrivals(buildArrivals(10, 300), NOW_MS + 11_000))).toEqual([300]);
  });

  it('keeps a held train past its predicted time', () => {
    const arrivals = [buildArrival({ etaSeconds: 10, isHeld: true })];

    expect(selectLiveArrivals(arrivals, NOW_MS + 11_000)).toEqual(arrivals);
  });

  it('drops an old prediction of a future time', () => {
    const arrivals = [buildArrival({ etaSeconds: 600, fetchedAt: formatTestTime(-91) })];

    expect(selectLiveArrivals(arrivals, NOW_MS)).toEqual([]);
  });
});

describe('selectCachedArrivals', () => {
  it.each([
    ['the trains that are still due', '2027-01-11T08:04:00Z', [300, 600]],
    ['the last known train once all have passed', '2027-01-11T11:00:00Z', [600]],
    ['no train of an earlier day', '2027-01-12T08:00:00Z', []],
  ])('keeps %s', (_description, now, expectedEtas) => {
    const arrivals = selectCachedArrivals(buildArrivals(60, 300, 600), Date.parse(now));

    expect(listEtas(arrivals)).toEqual(expectedEtas);
  });
});

describe('getNoTrainsReason', () => {
  const conditions = { feedState: 'live', hasLiveArrivals: false, lineState: 'normal' } as const;

  it.each([
    ['loading', 'before the first poll settles', { feedState: 'pending' }, NIGHT_MS],
    ['noLiveTimes', 'during service hours', {}, NOW_MS],
    ['lineClosed', 'on a line that is closed by day', { lineState: 'closed' }, NOW_MS],
    ['noLiveTimes', 'on a cached closure', { lineState: 'closed', feedState: 'offline' }, NOW_MS],
    ['beforeFirstTrain', 'at night', { lineState: 'closed' }, NIGHT_MS],
    ['noLiveTimes', 'at night while trains run elsewhere', { hasLiveArrivals: true }, NIGHT_MS],
    ['noLiveTimes', "during Friday's trips after midnight", {}, Date.parse('2027-01-16T00:40Z')],
  ] as const)('is %s %s', (expectedKind, _description, overrides, nowMs) => {
    const reason = getNoTrainsReason(PLATFORM, { ...conditions, ...overrides }, nowMs);

    expect(reason.kind).toBe(expectedKind);
  });
});

describe('getReopeningMs', () => {
  const activity = { feedState: 'live', hasLiveArrivals: false } as const;

  it('is 05:30Z on the night that summer time starts', () => {
    const reopeningMs = getReopeningMs(activity, Date.parse('2027-03-28T03:00:00Z'));

    expect(reopeningMs).toBe(Date.parse('2027-03-28T05:30:00Z'));
  });

  it('is null during service hours', () => {
    expect(getReopeningMs(activity, NOW_MS)).toBeNull();
  });

  it('is null at night while there are live arrivals', () => {
    expect(getReopeningMs({ ...activity, hasLiveArrivals: true }, NIGHT_MS)).toBeNull();
  });
});

describe('the first reachable train', () => {
  function findTrainId(arrivals, lines: any[] = []) {
    return findReachableTrain(listBoardableTrains('AM', arrivals, lines), 420, NOW_MS)?.trainId;
  }

  it('is the soonest in any direction that leaves time for the walk', () => {
    const redLineArrival = buildArrival({ directionId: 'D-AP', trainId: '7D', etaSeconds: 430 });

    expect(findTrainId([...buildArrivals(419, 500), redLineArrival])).toBe('7D');
  });

  it('can be a train that is listed only upstream', () => {
    const upstreamArrival = buildArrival({ stationId: 'TE', trainId: '9C', etaSeconds: 120 });

    expect(findTrainId([...buildArrivals(60, 200, 400), upstreamArrival])).toBe('9C');
  });

  it('is never a held train', () => {
    expect(findTrainId([buildArrival({ etaSeconds: 500, isHeld: true })])).toBeUndefined();
  });

  it('is never on a closed line', () => {
    expect(findTrainId(buildArrivals(500), [{ id: 'C', state: 'closed' }])).toBeUndefined();
  });
});

describe('formatAdvice', () => {
  it('rounds minutes down', () => {
    expect(formatAdvice(i18n.t, { kind: 'leaveLater', seconds: 299 })).toEqual({
      text: 'Leave in 4 min',
      spokenText: 'Leave in 4 minutes',
    });
  });

  it('shows the seconds of the last minute without speaking them', () => {
    expect(formatAdvice(i18n.t, { kind: 'leaveLater', seconds: 45 })).toEqual({
      text: 'Leave in 45 s',
      spokenText: 'Leave in less than a minute',
    });
  });
});
