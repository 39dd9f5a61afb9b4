import type { Station } from '../../models';
import { normalizeText } from '../../text/normalizeText';
import type { MetroEntrance } from '../dataset/datasetFormat';
import { calculatePlanarDistance, type PlanarPoint, type PlanarProjection } from '../projection';

/** Vertical speed over stairs, escalators and fare gates; an estimate, see docs/street-data.md. */
const DESCENT_METERS_PER_SECOND = 0.25;
const MAX_ENTRANCE_DISTANCE_METERS = 350;

export function estimateDescentSeconds(station: Pick<Station, 'depthMeters'>): number {
  return Math.round(station.depthMeters / DESCENT_METERS_PER_SECOND);
}

export function projectPlatform(projection: PlanarProjection, station: Station): PlanarPoint {
  return projection.projectPoint({ lat: station.platformLat, lon: station.platformLon });
}

interface StationEntrancesQuery {
  station: Station;
  networkStations: Station[];
  entrances: MetroEntrance[];
  projection: PlanarProjection;
}

/** An entrance within range of several stations belongs to the one it names, else the nearest. */
export function findStationEntrances(query: StationEntrancesQuery): MetroEntrance[] {
  const { station, networkStations, entrances, projection } = query;
  const stations = [station, ...networkStations.filter(({ id }) => id !== station.id)];

  function measureDistance(entrance: MetroEntrance, candidate: Station): number {
    return calculatePlanarDistance(entrance, projectPlatform(projection, candidate));
  }

  function findOwner(entrance: MetroEntrance): Station | undefined {
    const candidates = stations
      .filter((candidate) => measureDistance(entrance, candidate) <= MAX_ENTRANCE_DISTANCE_METERS)
      .sort((left, right) => measureDistance(entrance, left) - measureDistance(entrance, right));
    const entranceName = normalizeText(entrance.name ?? '');
    return candidates.find(({ name }) => normalizeText(name) === entranceName) ?? candidates[0];
  }

  const platform = projectPlatform(projection, station);
  return entrances.filter(
    (entrance) =>
      calculatePlanarDistance(entrance, platform) <= MAX_ENTRANCE_DISTANCE_METERS &&
      findOwner(entrance) === station,
  );
}
