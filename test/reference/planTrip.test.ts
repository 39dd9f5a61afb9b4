import { readFileSync } from 'node:fs';
import { loadNetwork, planTrip, type TripQuery } from '@bora/core';
import { createFeedTracker } from '../../relay/src/feed/feedTracker';
import { createExhaustiveSearch } from '../support/exhaustiveSearch';
import { describeReference, getReferencePath } from '../support/referenceData';
import { buildTripQuery, listStationPairs } from '../support/tripBuilders';

describeReference.each([
  ['20250910T1511', '2025-09-10T14:11:59Z'],
  ['20260914T0040', '2026-09-13T23:40:05Z'],
  ['20260928T2119', '2026-09-28T20:19:59Z'],
])('planTrip on the recording of %s', (recordingTime, receivedAt) => {
  let liveData: Pick<TripQuery, 'arrivals' | 'departAtMs'>;

  beforeAll(() => {
    const recordingPath = getReferencePath(`operator/tempoEspera_todos_${recordingTime}.json`);
    const body = JSON.parse(readFileSync(recordingPath, 'utf8'));
    const nowMs = Date.parse(receivedAt);
    const tracker = createFeedTracker(loadNetwork());
    tracker.applyWaitingTimes({ body, operatorTimeMs: nowMs }, nowMs);
    liveData = { arrivals: tracker.getSnapshot().arrivals.arrivals, departAtMs: nowMs };
  });

  it('has three live trains at each of the 104 platforms', () => {
    expect(liveData.arrivals).toHaveLength(312);
  });

  it('ends as early as the exhaustive search for all 2,450 station pairs', () => {
    const queries = listStationPairs().map(([fromId, toId]) =>
      buildTripQuery(fromId, toId, liveData),
    );
    const endTimes = queries.map((query) => planTrip(query)[0]?.endMs ?? Infinity);
    expect(endTimes).toHaveLength(2450);
    expect(endTimes).toEqual(queries.map(createExhaustiveSearch(queries[0])));
  });

  it.each([
    ['Aeroporto to Rossio by Alameda', 'AP', 'RO', 'AP-D-AM_AM-C-RO'],
    ['Odivelas to Rato directly', 'OD', 'RA', 'OD-B-RA'],
    ['Oriente to Jardim Zoológico by São Sebastião', 'OR', 'JZ', 'OR-D-SS_SS-A-JZ'],
    ['Cais do Sodré to Santa Apolónia by Baixa-Chiado', 'CS', 'SP', 'CS-C-BC_BC-A-SP'],
    ['Telheiras to Lumiar by Campo Grande', 'TE', 'LU', 'TE-C-CG_CG-B-LU'],
    ['Rato to Restauradores by Marquês de Pombal', 'RA', 'RE', 'RA-B-MP_MP-A-RE'],
  ])('routes %s', (_, fromId, toId, expectedRouteId) => {
    expect(planTrip(buildTripQuery(fromId, toId, liveData))[0].id).toBe(expectedRouteId);
  });
});
