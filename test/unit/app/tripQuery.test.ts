import { DAY_MS, getTripOutcome, type LineState } from '@bora/core';
import { buildTransitData, createTripQuery, type TripFeed } from '@/services/trip/tripQuery';
import { changeTimeMode } from '@/services/trip/tripTime';
import { buildArrival, formatTestTime, NOW_MS } from '../../support/builders';
import { buildLineStates, buildWalks } from '../../support/tripBuilders';

const ALL_CLOSED = { A: 'closed', B: 'closed', C: 'closed', D: 'closed' } as const;

function buildFeed(
  stateByLineId: Record<string, LineState>,
  overrides: Partial<TripFeed> = {},
): TripFeed {
  const nowMs = overrides.nowMs ?? NOW_MS;
  const status = {
    updatedAt: new Date(nowMs).toISOString(),
    lines: buildLineStates(stateByLineId),
    notices: [],
  };
  return { isLive: true, arrivals: [], rideTimes: [], status, nowMs, ...overrides };
}

describe('buildTransitData', () => {
  it('drops an arrival that is 2 min old', () => {
    const feed = buildFeed({}, { arrivals: [buildArrival({ fetchedAt: formatTestTime(-120) })] });
    expect(buildTransitData(feed, NOW_MS).arrivals).toEqual([]);
  });

  it('keeps only closures when the feed is not live', () => {
    const feed = buildFeed({ A: 'closed', B: 'disrupted' }, { isLive: false });
    expect(buildTransitData(feed, NOW_MS).lines).toMatchObject([{ id: 'A' }]);
  });

  it('ignores a closure that was last confirmed an hour ago', () => {
    const feed = { ...buildFeed({ A: 'closed' }), nowMs: NOW_MS + 3_600_000 };
    expect(buildTransitData(feed, feed.nowMs).lines).toEqual([]);
  });

  it("ignores today's closure for a trip tomorrow", () => {
    expect(buildTransitData(buildFeed({ A: 'closed' }), NOW_MS + DAY_MS).lines).toEqual([]);
  });
});

describe('createTripQuery with every line closed', () => {
  it.each([
    ['2027-01-12T01:05Z', 'metroClosed'],
    ['2027-01-12T03:00Z', 'metroClosed'],
    ['2027-01-12T06:20Z', undefined],
    ['2027-01-12T09:00Z', 'linesUnavailable'],
  ])('at %s gives the obstacle %s', (time, expectedKind) => {
    const feed = buildFeed(ALL_CLOSED, { nowMs: Date.parse(time) });
    const query = createTripQuery(
      feed,
      { mode: 'now' },
      buildWalks({ AM: 0 }),
      buildWalks({ RO: 0 }),
    );
    expect(getTripOutcome(query, null).obstacle?.kind).toBe(expectedKind);
  });
});

describe('changeTimeMode', () => {
  it('suggests a quarter hour', () => {
    const expectedTime = { mode: 'arriveBy', timeMs: Date.parse('2027-01-11T09:00Z') };
    expect(changeTimeMode({ mode: 'now' }, 'arriveBy', NOW_MS)).toEqual(expectedTime);
  });

  it('keeps a chosen time that is still ahead', () => {
    const timeMs = NOW_MS + 60_000;
    expect(changeTimeMode({ mode: 'departAt', timeMs }, 'arriveBy', NOW_MS)).toEqual({
      mode: 'arriveBy',
      timeMs,
    });
  });
});
