import type { Direction, RideTime } from '../models';

/** The direction's `segmentSeconds`, with measured times in place of scheduled ones. */
export function getSegmentSeconds(direction: Direction, rideTimes: RideTime[]): number[] {
  const directionRideTimes = rideTimes.filter(({ directionId }) => directionId === direction.id);
  return direction.segmentSeconds.map((scheduledSeconds, segmentIndex) => {
    const rideTime = directionRideTimes.find(
      ({ fromStationId, toStationId }) =>
        fromStationId === direction.stationIds[segmentIndex] &&
        toStationId === direction.stationIds[segmentIndex + 1],
    );
    return rideTime?.seconds ?? scheduledSeconds;
  });
}
