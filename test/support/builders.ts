import type { Arrival, Notice, TrainPosition } from '@bora/core';

/** Monday 08:02 in Lisbon. */
export const NOW_MS = Date.parse('2027-01-11T08:02:00Z');

/** The ISO time `offsetSeconds` after `NOW_MS`. */
export function formatTestTime(offsetSeconds = 0): string {
  return new Date(NOW_MS + offsetSeconds * 1000).toISOString();
}

/** Defaults to a green line train at Alameda towards Cais do Sodré. */
export function buildArrival(overrides: Partial<Arrival> = {}): Arrival {
  const directionId = overrides.directionId ?? 'C-CS';
  const [lineId, terminusStationId] = directionId.split('-');
  return {
    stationId: 'AM',
    directionId,
    trainId: `21${lineId}`,
    etaSeconds: 125,
    fetchedAt: formatTestTime(),
    destinationId: terminusStationId,
    ...overrides,
  };
}

export function buildTrainPosition(overrides: Partial<TrainPosition> = {}): TrainPosition {
  return {
    trainId: '21C',
    lineId: 'C',
    directionId: 'C-CS',
    fromStationId: 'AE',
    toStationId: 'AM',
    progress: 0.5,
    observedAt: formatTestTime(),
    etaSeconds: 48,
    destinationId: 'CS',
    ...overrides,
  };
}

export function buildNotice(overrides: Partial<Notice> = {}): Notice {
  return {
    id: 'notice-1',
    lineIds: ['D'],
    title: 'Circulação condicionada',
    body: 'Circulação com atrasos. O tempo de espera pode ser superior ao normal.',
    startsAt: formatTestTime(-840),
    endsAt: null,
    ...overrides,
  };
}
