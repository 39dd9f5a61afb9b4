import { calculateRideSeconds, getDirection, loadNetwork } from '@bora/core';
import { buildTrainPosition, NOW_MS } from '../../support/builders';
import { createTestTracker } from '../../support/testTracker';

function getRideSeconds(directionId: string, fromStationId: string, toStationId: string): number {
  return calculateRideSeconds(getDirection(loadNetwork(), directionId), fromStationId, toStationId);
}

function buildYellowRow(directionId: string, stationId: string, etaSeconds: number) {
  return { directionId, stationId, trains: { '9B': etaSeconds } };
}

describe('train positions from one poll', () => {
  it('derives progress from the earliest ETA and the segment time', () => {
    const etaSeconds = getRideSeconds('C-CS', 'AE', 'AM') / 4;

    const { positions } = createTestTracker().pollRows([
      { stationId: 'AR', trains: { '21C': etaSeconds + 80 } },
      { stationId: 'AM', trains: { '21C': etaSeconds } },
      { stationId: 'AM', directionId: 'C-TE', trains: { '21C': 1500 } },
    ]);

    expect(positions).toEqual([buildTrainPosition({ progress: 0.75, etaSeconds })]);
  });

  it('keeps trains 1B and 1C apart', () => {
    const { positions } = createTestTracker().pollRows([
      { stationId: 'CG', directionId: 'B-RA', trains: { '1B': 30 } },
      { stationId: 'CG', directionId: 'C-CS', trains: { '1C': 30 } },
    ]);

    expect(positions).toMatchObject([{ lineId: 'B' }, { lineId: 'C' }]);
  });

  it('uses an arrival platform for the last segment', () => {
    const row = { stationId: 'TE', directionId: 'C-TE', trains: { '21C': 30 } };

    expect(createTestTracker().pollRows([row]).positions).toMatchObject([
      { fromStationId: 'CG', toStationId: 'TE' },
    ]);
  });

  it('holds a train at progress 0 until it leaves its terminal', () => {
    const { positions } = createTestTracker().pollRows([buildYellowRow('B-OD', 'RA', 153)]);

    expect(positions).toMatchObject([
      { fromStationId: 'RA', progress: 0, etaSeconds: 153 + getRideSeconds('B-OD', 'RA', 'MP') },
    ]);
  });

  it('reads a long first ETA in mid-line as a turnaround at that station', () => {
    const { positions } = createTestTracker().pollRows([
      { directionId: 'B-RA', stationId: 'QC', trains: { '4B': 698 } },
      buildYellowRow('B-RA', 'CG', 488),
    ]);

    expect(positions[1]).toMatchObject({ trainId: '9B', fromStationId: 'CG', progress: 0 });
  });

  it('positions a train before a station that has no row', () => {
    const etaSeconds = getRideSeconds('C-CS', 'AM', 'AR') + 30;

    const { positions } = createTestTracker().pollRows([
      { stationId: 'AR', trains: { '21C': etaSeconds } },
    ]);

    expect(positions).toMatchObject([{ fromStationId: 'AE', toStationId: 'AM', etaSeconds: 30 }]);
  });

  it('ignores an old row for a station that the train has left', () => {
    const { positions } = createTestTracker().pollRows([
      { stationId: 'AE', trains: { '21C': 0 }, observedMs: NOW_MS - 60_000 },
      { stationId: 'AM', trains: { '21C': 10 } },
    ]);

    expect(positions).toMatchObject([{ toStationId: 'AM', etaSeconds: 10 }]);
  });

  it('ends a short-turn train at its last station', () => {
    const { positions } = createTestTracker().pollRows([
      buildYellowRow('B-OD', 'CU', 60),
      { directionId: 'B-OD', stationId: 'CG', trains: { '4B': 600 } },
    ]);

    expect(positions[0]).toMatchObject({ trainId: '9B', destinationId: 'CG' });
  });
});

describe('train positions across polls', () => {
  it('removes a train that has only stale predictions', () => {
    const tracker = createTestTracker();
    const row = { trains: { '21C': 200 }, observedMs: NOW_MS };
    tracker.pollRows([row]);

    const { positions } = tracker.pollRows([row, buildYellowRow('B-OD', 'CU', 60)], 91);

    expect(positions).toMatchObject([{ trainId: '9B' }]);
  });

  describe.each([
    { inboundId: 'B-RA', outboundId: 'B-OD', lastListedId: 'MP', turnaroundId: 'RA' },
    { inboundId: 'B-OD', outboundId: 'B-RA', lastListedId: 'CU', turnaroundId: 'CG' },
  ])('a turnaround at $turnaroundId', ({ inboundId, outboundId, lastListedId, turnaroundId }) => {
    const segmentSeconds = getRideSeconds(inboundId, lastListedId, turnaroundId);
    const departureSeconds = 400;
    let tracker: ReturnType<typeof createTestTracker>;

    function pollDeparture(pollSeconds: number) {
      const row = buildYellowRow(outboundId, turnaroundId, departureSeconds - pollSeconds);
      return tracker.pollRows([row], pollSeconds).positions[0];
    }

    beforeEach(() => {
      tracker = createTestTracker();
      tracker.pollRows([buildYellowRow(inboundId, lastListedId, 5)], -5);
    });

    it('runs the last segment, which has no row, in its scheduled time', () => {
      expect(pollDeparture(segmentSeconds / 2)).toMatchObject({
        directionId: inboundId,
        toStationId: turnaroundId,
        destinationId: turnaroundId,
        progress: 0.5,
      });
    });

    it('starts the last segment later after a hold at the platform', () => {
      tracker.pollRows([buildYellowRow(inboundId, lastListedId, 0)], 200);

      expect(pollDeparture(205)).toMatchObject({
        directionId: inboundId,
        etaSeconds: segmentSeconds - 35,
      });
    });

    it('then waits outbound at progress 0, even once the ETA is short', () => {
      pollDeparture(20);

      expect(pollDeparture(departureSeconds - 10)).toMatchObject({
        directionId: outboundId,
        fromStationId: turnaroundId,
        progress: 0,
      });
    });
  });
});
