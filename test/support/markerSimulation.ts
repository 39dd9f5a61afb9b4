import {
  buildGeographicPaths,
  createPlanarProjection,
  getDirection,
  groupBy,
  HOUR_MS,
  loadNetwork,
  MOVE_DURATION_MS,
  updateTrainMotions,
  type PlanarPoint,
  type TrainMotion,
  type TrainPosition,
} from '@bora/core';
// Called millions of times: each re-export on the way from '@bora/core' would add a getter call.
import { calculatePlanarDistance } from '../../core/src/streets/projection';
import { sampleTrackOffset } from '../../core/src/trains/motionSampling';
import { sampleTrackPose } from '../../core/src/trains/trackPath';
import { createRandom, type TrainStop } from '../../dev/simulator';
import { NOW_MS } from './builders';
import { createSimulatedFeed, type SimulatedPoll } from './simulatedFeed';

const FRAME_MS = 1000 / 60;
const DROP_PROBABILITY = 0.1;
/** A late reply takes up to twice the poll interval, so half of them arrive out of order. */
const LATE_PROBABILITY = 0.15;

const network = loadNetwork();
const { projectPoint } = createPlanarProjection(network.stations[0]);
const pathsInMeters = Object.fromEntries(
  Object.entries(buildGeographicPaths(network)).map(([directionId, path]) => [
    directionId,
    path.map(({ x, y, bearing }) => ({ ...projectPoint({ lat: y, lon: x }), bearing })),
  ]),
);

interface Update {
  timeMs: number;
  positions: TrainPosition[];
}

interface MarkerFrame {
  directionId: string;
  offset: number;
  point: PlanarPoint;
}

interface Recording {
  backwardStepCount: number;
  maxStepMeters: number;
  lastFrames: Map<string, MarkerFrame | undefined>;
  stationVisits: { trainId: string; stationId: string; timeMs: number }[];
}

/** The app's 10 s polls over a bad connection, in the order in which their replies arrive. */
function listReplies(relayPolls: SimulatedPoll[], seed: number): Update[] {
  const random = createRandom(seed);
  return relayPolls
    .filter((_, index) => index % 2 === 0 && random.drawUniform() >= DROP_PROBABILITY)
    .map(({ nowMs, snapshot }) => {
      const maxLatencyMs = random.drawUniform() < LATE_PROBABILITY ? 2 * MOVE_DURATION_MS : 500;
      const timeMs = nowMs + random.drawInteger(50, maxLatencyMs);
      return { timeMs, positions: snapshot.positions.positions };
    })
    .sort((left, right) => left.timeMs - right.timeMs);
}

function recordFrames(recording: Recording, motion: TrainMotion, startMs: number, endMs: number) {
  const { directionId, markerId, position } = motion;
  const { stationIds } = getDirection(network, directionId);
  const path = pathsInMeters[directionId];
  let lastFrame = recording.lastFrames.get(markerId);
  let nextStationIndex =
    Math.floor(lastFrame?.directionId === directionId ? lastFrame.offset : motion.startOffset) + 1;

  const endFrameIndex = Math.ceil((endMs - NOW_MS) / FRAME_MS);
  for (let index = Math.ceil((startMs - NOW_MS) / FRAME_MS); index < endFrameIndex; index++) {
    const timeMs = NOW_MS + index * FRAME_MS;
    const offset = sampleTrackOffset(motion, timeMs);
    const point = sampleTrackPose(path, offset);
    const stepMeters = lastFrame ? calculatePlanarDistance(lastFrame.point, point) : 0;
    if (stepMeters > recording.maxStepMeters) recording.maxStepMeters = stepMeters;
    if (lastFrame?.directionId === directionId && offset < lastFrame.offset) {
      recording.backwardStepCount += 1;
    }
    if (offset >= nextStationIndex) {
      const stationId = stationIds[nextStationIndex++];
      recording.stationVisits.push({ trainId: position.trainId, stationId, timeMs });
    }
    lastFrame = { directionId, offset, point };
  }
  recording.lastFrames.set(markerId, lastFrame);
}

/** For each real stop, the time to the marker's nearest visit; infinite if it made none. */
function listArrivalGapsSeconds({ stationVisits }: Recording, stops: TrainStop[]): number[] {
  const visitGroups = groupBy(stationVisits, ({ trainId, stationId }) => `${trainId} ${stationId}`);
  return stops.map(({ trainId, stationId, arrivalMs }) => {
    const visits = visitGroups.get(`${trainId} ${stationId}`) ?? [];
    const gapsMs = visits.map((visit) => Math.abs(visit.timeMs - arrivalMs));
    return Math.min(...gapsMs) / 1000;
  });
}

/** Runs simulator, relay and markers for an hour, and samples every marker at 60 fps. */
export function simulateMarkers(seed: number) {
  const relayPolls = [...createSimulatedFeed({ seed }).generatePolls(HOUR_MS)];
  const replies = listReplies(relayPolls, seed);
  const recording: Recording = {
    backwardStepCount: 0,
    maxStepMeters: 0,
    lastFrames: new Map(),
    stationVisits: [],
  };

  let motions: TrainMotion[] = [];
  for (const [index, { timeMs, positions }] of replies.slice(0, -1).entries()) {
    const nextReplyMs = replies[index + 1].timeMs;
    // As in the app, moves are planned at each reply, and again while the next one is overdue.
    for (let nowMs = timeMs; nowMs < nextReplyMs; nowMs += MOVE_DURATION_MS) {
      motions = updateTrainMotions(network, motions, positions, nowMs);
      const endMs = Math.min(nowMs + MOVE_DURATION_MS, nextReplyMs);
      for (const motion of motions) recordFrames(recording, motion, nowMs, endMs);
    }
  }

  const { backwardStepCount, maxStepMeters } = recording;
  const stops = relayPolls.flatMap((poll) => poll.stops);
  return {
    backwardStepCount,
    maxStepMeters,
    arrivalGapsSeconds: listArrivalGapsSeconds(recording, stops),
  };
}
