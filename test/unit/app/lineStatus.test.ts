import { network } from '@/constants/network';
import { i18n } from '@/locales/i18n';
import { getLineFrequency, measureHeadwaySeconds } from '@/services/status/lineFrequency';
import { getLineStatus, listLineStatuses, summarizeStatuses } from '@/services/status/lineStatus';
import { formatPastTime } from '@/utils/pastTime';
import { buildArrival, buildNotice, formatTestTime, NOW_MS } from '../../support/builders';

function buildSnapshot(lineStates = {}, notices: any[] = []) {
  const lines = network.lines.map((line) => ({ ...line, state: lineStates[line.id] ?? 'normal' }));
  return { updatedAt: formatTestTime(), lines, notices };
}

describe('line statuses', () => {
  it('puts affected lines first', () => {
    const statuses = listLineStatuses(buildSnapshot({ D: 'disrupted' }));

    expect(statuses.map((status) => status.lineId)).toEqual(['D', 'A', 'B', 'C']);
  });

  it('omits a notice that has ended', () => {
    const snapshot = buildSnapshot({}, [buildNotice({ endsAt: formatTestTime(-1) })]);

    expect(getLineStatus(snapshot, 'D').notices).toEqual([]);
  });

  it('has no state before the relay has reached the operator', () => {
    expect(getLineStatus({ ...buildSnapshot(), updatedAt: null }, 'D').state).toBeUndefined();
  });
});

describe('summarizeStatuses', () => {
  it.each([
    [['normal', 'normal'], { kind: 'allNormal' }],
    [['closed', 'closed'], { kind: 'allClosed' }],
    [['disrupted', 'normal'], { kind: 'disrupted', lineCount: 1 }],
    [['closed', 'normal'], { kind: 'closed', lineCount: 1 }],
    [['closed', 'disrupted'], { kind: 'affected', lineCount: 2 }],
    [['normal', undefined], { kind: 'unknown' }],
  ] as const)('summarizes %j as %j', (states, expectedSummary) => {
    expect(summarizeStatuses(states.map((state) => ({ state })))).toEqual(expectedSummary);
  });
});

describe('measureHeadwaySeconds', () => {
  it('is the median gap between consecutive trains at the same platform', () => {
    const arrivals = [
      ...[0, 240, 1140].map((etaSeconds) => buildArrival({ etaSeconds })),
      ...[100, 400].map((etaSeconds) => buildArrival({ etaSeconds, directionId: 'C-TE' })),
    ];

    expect(measureHeadwaySeconds('C', arrivals)).toBe(300);
  });

  it('is null when no platform lists two trains', () => {
    expect(measureHeadwaySeconds('C', [buildArrival()])).toBeNull();
  });
});

describe('getLineFrequency', () => {
  const NIGHT_MS = Date.parse('2027-01-12T03:00:00Z');

  it.each([
    ['measured', 'from live trains, even at night', 'normal', 300, NIGHT_MS],
    ['scheduled', 'without live trains', 'normal', null, NOW_MS],
    ['noLiveTimes', 'for a disrupted line without live trains', 'disrupted', null, NOW_MS],
    ['noService', 'for a line that is closed by day', 'closed', 300, NOW_MS],
    ['beforeFirstTrain', 'for a line that is closed at night', 'closed', null, NIGHT_MS],
  ] as const)(
    'is %s %s',
    (expectedKind, _description, lineState, measuredHeadwaySeconds, nowMs) => {
      const frequency = getLineFrequency('C', { lineState, measuredHeadwaySeconds }, nowMs);

      expect(frequency.kind).toBe(expectedKind);
    },
  );
});

describe('formatPastTime', () => {
  it.each([
    ['2027-01-11T00:05:00Z', '00:05'],
    ['2027-01-10T23:55:00Z', '23:55 yesterday'],
    ['2027-01-08T07:58:00Z', '07:58, 3 days ago'],
  ])('formats %s as "%s"', (time, expectedText) => {
    expect(formatPastTime(i18n.t, Date.parse(time), NOW_MS)).toBe(expectedText);
  });
});
