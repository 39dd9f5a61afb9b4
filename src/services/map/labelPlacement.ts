import {
  calculatePlanarDistance,
  createPlanarProjection,
  type Coordinates,
  type PlanarPoint,
} from '@bora/core';
import {
  ANCHOR_DIRECTIONS,
  estimateLabelBox,
  getTextAlign,
  wrapText,
  type LabelAnchor,
  type TextAlign,
} from './labelGeometry';
import { LABEL_FONT_SIZE, LABEL_OFFSET_POINTS, type LabelGroup } from './labelLayers';
import {
  areRectanglesOverlapping,
  calculateDistanceToRectangle,
  type Rectangle,
} from './rectangle';
import type { MapStation } from './trackGeometry';

/** The scale at which a phone shows the whole network, and one just past `DETAIL_MIN_ZOOM`. */
const OVERVIEW_METERS_PER_POINT = 36;
const DETAIL_METERS_PER_POINT = 13;
const MAX_SINGLE_LINE_LENGTH = 12;
const TRACK_CLEARANCE_POINTS = 4;
const LABEL_SEARCH_RADIUS_POINTS = 100;
/** Covering another label hides it, which is worse than covering this many track points. */
const LABEL_OVERLAP_COST = 50;

export interface StationLabel extends Coordinates {
  stationId: string;
  text: string;
  anchor: LabelAnchor;
  textAlign: TextAlign;
  group: LabelGroup;
}

interface Obstacles {
  trackPoints: PlanarPoint[];
  labelBoxes: Rectangle[];
}

function calculateOverlapCost(box: Rectangle, { trackPoints, labelBoxes }: Obstacles): number {
  const coveredPoints = trackPoints.filter(
    (point) => calculateDistanceToRectangle(point, box) < TRACK_CLEARANCE_POINTS,
  );
  const coveredBoxes = labelBoxes.filter((labelBox) => areRectanglesOverlapping(labelBox, box));
  return coveredPoints.length + coveredBoxes.length * LABEL_OVERLAP_COST;
}

function selectPlacement(stationPoint: PlanarPoint, textLines: string[], obstacles: Obstacles) {
  const trackPoints = obstacles.trackPoints.filter(
    (point) => calculatePlanarDistance(point, stationPoint) < LABEL_SEARCH_RADIUS_POINTS,
  );
  return (Object.keys(ANCHOR_DIRECTIONS) as LabelAnchor[])
    .map((anchor) => {
      const shape = { textLines, anchor, fontSize: LABEL_FONT_SIZE, distance: LABEL_OFFSET_POINTS };
      const box = estimateLabelBox(stationPoint, shape);
      return { anchor, box, cost: calculateOverlapCost(box, { ...obstacles, trackPoints }) };
    })
    .reduce((best, placement) => (placement.cost < best.cost ? placement : best));
}

function layOutLabelsAtScale(
  stations: MapStation[],
  tracks: Coordinates[],
  metersPerPoint: number,
) {
  if (!stations[0]) return [];
  const { projectPoint } = createPlanarProjection(stations[0]);
  function projectToScreen(coordinates: Coordinates): PlanarPoint {
    const { x, y } = projectPoint(coordinates);
    return { x: x / metersPerPoint, y: -y / metersPerPoint };
  }

  const obstacles: Obstacles = { trackPoints: tracks.map(projectToScreen), labelBoxes: [] };
  return stations.map(({ id: stationId, name, lat, lon, isMajor }) => {
    const textLines = name.length > MAX_SINGLE_LINE_LENGTH ? wrapText(name) : [name];
    const { anchor, box, cost } = selectPlacement(
      projectToScreen({ lat, lon }),
      textLines,
      obstacles,
    );
    obstacles.labelBoxes.push(box);
    const label: StationLabel = {
      stationId,
      lat,
      lon,
      anchor,
      text: textLines.join('\n'),
      textAlign: getTextAlign(anchor),
      group: isMajor ? 'major' : 'minor',
    };
    return { label, hasNoOverlap: cost === 0 };
  });
}

/**
 * MapLibre keeps labels off each other but not off lines, so each label is given the side of its
 * station where it covers the fewest points of `tracks`. The overview omits any that covers one.
 */
export function layOutStationLabels(stations: MapStation[], tracks: Coordinates[]): StationLabel[] {
  const majorStations = stations.filter((station) => station.isMajor);
  const orderedStations = [...majorStations, ...stations.filter((station) => !station.isMajor)];
  const overviewLabels = layOutLabelsAtScale(majorStations, tracks, OVERVIEW_METERS_PER_POINT)
    .filter(({ hasNoOverlap }) => hasNoOverlap)
    .map(({ label }) => ({ ...label, group: 'overview' as const }));
  const detailPlacements = layOutLabelsAtScale(orderedStations, tracks, DETAIL_METERS_PER_POINT);
  return [...overviewLabels, ...detailPlacements.map(({ label }) => label)];
}
