import { gzipSync } from 'node:zlib';
import { replayRecording } from '../../dev/simulator';
import { parseConfig } from '../../relay/src/config';
import { createProductionOptions } from '../../relay/src/productionOptions';
import { sendJson } from '../fakes/operatorServer';
import { defineFeedContract, type TrafficSnapshot } from '../support/feedContract';
import { readRecording, type RecordingDate } from '../support/operatorRecordings';
import { describeReference } from '../support/referenceData';
import { startRelayEnvironment, type RelayEnvironment } from '../support/relayEnvironment';
import { startTestRelay } from '../support/testRelay';

const RECORDINGS: { date: RecordingDate; trainCount: number; shortTurnTrainIds: string[] }[] = [
  { date: '2025-09-10', trainCount: 32, shortTurnTrainIds: ['13B', '14B'] },
  { date: '2026-09-14', trainCount: 21, shortTurnTrainIds: [] },
  { date: '2026-09-28', trainCount: 28, shortTurnTrainIds: ['28C'] },
  { date: '2026-11-23', trainCount: 30, shortTurnTrainIds: ['28B', '29B', '33B'] },
];

describeReference('the production relay on real recordings', () => {
  let environment: RelayEnvironment;
  let snapshot: TrafficSnapshot;

  async function pollReply(body: unknown, operatorTimeMs: number, nowMs: number) {
    environment.operator.behaviour.sendWaitingTimes = (response) =>
      sendJson(response, body, operatorTimeMs);
    const options = createProductionOptions(parseConfig(environment.variables));
    const relay = await startTestRelay({ ...options, getNowMs: () => nowMs });
    const [arrivals, positions] = await Promise.all(['/arrivals', '/positions'].map(relay.getJson));
    await relay.close();
    return { arrivals, positions };
  }

  beforeAll(async () => {
    environment = await startRelayEnvironment();
  });
  afterAll(() => environment.close());

  describe.each(RECORDINGS)('$date', ({ date, trainCount, shortTurnTrainIds }) => {
    describe.each(['shifted to now', 'with its own Date header'])('%s', (mode) => {
      beforeAll(async () => {
        const { recording, recordedAtMs } = readRecording(date);
        const nowMs = Date.now();
        snapshot =
          mode === 'shifted to now'
            ? await pollReply(replayRecording(recording, nowMs, nowMs), nowMs, nowMs)
            : await pollReply(recording, recordedAtMs, nowMs);
      });

      defineFeedContract(() => [snapshot]);

      it(`positions ${trainCount} trains`, () => {
        expect(snapshot.positions.positions).toHaveLength(trainCount);
      });

      it('ends the known short turns at Campo Grande, and no other train early', () => {
        const shortTurns = snapshot.arrivals.arrivals
          .filter(({ directionId, destinationId }) => !directionId.endsWith(destinationId))
          .map(({ trainId, destinationId }) => `${trainId} ${destinationId}`);

        expect(new Set(shortTurns)).toEqual(new Set(shortTurnTrainIds.map((id) => `${id} CG`)));
      });

      it('compresses the arrivals to at most 4 KB', () => {
        expect(gzipSync(JSON.stringify(snapshot.arrivals)).length).toBeLessThanOrEqual(4000);
      });
    });
  });

  describe('2026-09-14 at the time of the recording', () => {
    const listArrivals = (stationId: string) =>
      snapshot.arrivals.arrivals.filter((arrival) => arrival.stationId === stationId);

    beforeAll(async () => {
      const { recording, recordedAtMs } = readRecording('2026-09-14');
      snapshot = await pollReply(recording, recordedAtMs, recordedAtMs);
    });

    it('lists 21C, 23C and 24C at Roma towards Cais do Sodré', () => {
      const fetchedAt = '2026-09-13T23:39:53.000Z';

      expect(listArrivals('RM').filter(({ directionId }) => directionId === 'C-CS')).toMatchObject([
        { trainId: '21C', etaSeconds: 413, fetchedAt },
        { trainId: '23C', etaSeconds: 1524, fetchedAt },
        { trainId: '24C', etaSeconds: 2078, fetchedAt },
      ]);
    });

    it.each([
      ['CS', ['C-TE']],
      ['SS', ['A-RB', 'A-SP', 'D-AP']],
    ])('lists only the boardable directions of %s', (stationId, expectedDirectionIds) => {
      const directionIds = listArrivals(stationId).map(({ directionId }) => directionId);

      expect(new Set(directionIds)).toEqual(new Set(expectedDirectionIds));
    });
  });

  it('holds 9B at Campo Grande and 13B at Rato on 2025-09-10, as a real process', async () => {
    const { recording, recordedAtMs } = readRecording('2025-09-10');
    environment.operator.behaviour.sendWaitingTimes = (response) =>
      sendJson(response, recording, recordedAtMs);

    const response = await fetch(`${await environment.spawnRelay().waitForUrl()}/positions`);

    expect((await response.json()).positions).toEqual(
      expect.arrayContaining([
        expect.objectContaining({
          trainId: '9B',
          fromStationId: 'CG',
          toStationId: 'CU',
          progress: 0,
        }),
        expect.objectContaining({
          trainId: '13B',
          fromStationId: 'RA',
          toStationId: 'MP',
          progress: 0,
        }),
      ]),
    );
  });
});
