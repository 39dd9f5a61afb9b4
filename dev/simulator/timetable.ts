import type { Direction, Network } from '@bora/core';
import type { LineProfile } from './operatorProfile';

const MIN_LAYOVER_SECONDS = 180;

export interface Trip {
  directionId: string;
  stationIds: string[];
  segmentSeconds: number[];
  isShortTurn: boolean;
  /** Timetabled time from this trip's departure to the departure of the return trip. */
  slotSeconds: number;
}

/** A round trip that `trainCount` evenly spaced trains repeat all day. */
export interface Rotation {
  outboundTrip: Trip;
  inboundTrip: Trip;
  trainCount: number;
  intervalSeconds: number;
}

type Section = Omit<Trip, 'slotSeconds'>;

function sliceDirection(direction: Direction, startIndex: number, endIndex: number): Section {
  return {
    directionId: direction.id,
    stationIds: direction.stationIds.slice(startIndex, endIndex + 1),
    segmentSeconds: direction.segmentSeconds.slice(startIndex, endIndex),
    isShortTurn: direction.stationIds[endIndex] !== direction.terminusStationId,
  };
}

function getLineDirections(network: Network, profile: LineProfile): [Direction, Direction] {
  const [first, second] = network.directions.filter(({ lineId }) => lineId === profile.lineId);
  if (!first || !second) throw new Error(`Line ${profile.lineId} must have two directions`);
  return second.id === profile.shortTurn?.directionId ? [second, first] : [first, second];
}

/** The line's through rotation, then its short-turn rotation, which departs one headway later. */
export function buildRotations(
  network: Network,
  profile: LineProfile,
  slowdownFactor: number,
): Rotation[] {
  const sumRunSeconds = (segmentSeconds: number[]) =>
    Math.round(segmentSeconds.reduce((sum, seconds) => sum + seconds, 0) * slowdownFactor);

  const [outbound, inbound] = getLineDirections(network, profile);
  const terminusIndex = outbound.stationIds.length - 1;
  const turnStationIds = [outbound.terminusStationId];
  if (profile.shortTurn) turnStationIds.push(profile.shortTurn.stationId);

  const intervalSeconds = profile.headwaySeconds * turnStationIds.length;
  const throughRunSeconds = sumRunSeconds([...outbound.segmentSeconds, ...inbound.segmentSeconds]);
  const throughTrainCount = Math.ceil(
    (throughRunSeconds + 2 * MIN_LAYOVER_SECONDS) / intervalSeconds,
  );
  // All rotations share this layover, which keeps their trains evenly spaced in both directions.
  const originLayoverSeconds = Math.floor(
    (throughTrainCount * intervalSeconds - throughRunSeconds) / 2,
  );

  return turnStationIds.map((turnStationId) => {
    const turnIndex = outbound.stationIds.indexOf(turnStationId);
    const outboundSection = sliceDirection(outbound, 0, turnIndex);
    const inboundSection = sliceDirection(inbound, terminusIndex - turnIndex, terminusIndex);
    const inboundSlotSeconds = sumRunSeconds(inboundSection.segmentSeconds) + originLayoverSeconds;
    const minOutboundSlotSeconds =
      sumRunSeconds(outboundSection.segmentSeconds) + MIN_LAYOVER_SECONDS;
    const trainCount = Math.ceil((minOutboundSlotSeconds + inboundSlotSeconds) / intervalSeconds);
    const outboundSlotSeconds = trainCount * intervalSeconds - inboundSlotSeconds;
    return {
      outboundTrip: { ...outboundSection, slotSeconds: outboundSlotSeconds },
      inboundTrip: { ...inboundSection, slotSeconds: inboundSlotSeconds },
      trainCount,
      intervalSeconds,
    };
  });
}
