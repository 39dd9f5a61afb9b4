import { sampleTrackPose } from '@bora/core';
import { network } from '@/constants/network';
import { buildDiagramGeometry } from '@/services/map/diagram/diagramGeometry';
import {
  DIAGRAM_STROKE_WIDTH,
  DIAGRAM_WIDTH,
  SEGMENT_BENDS,
  STATION_LAYOUTS,
} from '@/services/map/diagram/diagramLayout';
import { clampViewport, MAX_DIAGRAM_ZOOM, zoomViewport } from '@/services/map/diagram/viewport';
import { areRectanglesOverlapping, calculateDistanceToRectangle } from '@/services/map/rectangle';

describe('diagram layout', () => {
  it('has exactly the stations of the network', () => {
    const stationIds = network.stations.map((station) => station.id);

    expect(Object.keys(STATION_LAYOUTS).sort()).toEqual(stationIds.sort());
  });

  it('has bends only between adjacent stations', () => {
    const segmentKeys = network.directions.flatMap(({ stationIds }) =>
      stationIds.slice(1).map((stationId, index) => `${stationIds[index]}-${stationId}`),
    );

    expect(segmentKeys).toEqual(expect.arrayContaining(Object.keys(SEGMENT_BENDS)));
  });

  it('joins the stations in network order at multiples of 45°, without doubling back', () => {
    const turnsDegrees = buildDiagramGeometry().lines.flatMap(({ points }) => {
      const angles = points
        .slice(1)
        .map(({ x, y }, index) => Math.atan2(y - points[index].y, x - points[index].x));
      return angles
        .slice(1)
        .map((angle, index) =>
          Math.round((Math.acos(Math.cos(angle - angles[index])) * 180) / Math.PI),
        );
    });

    expect(new Set(turnsDegrees)).toEqual(new Set([0, 45]));
  });

  it('has no label over another', () => {
    const { stations } = buildDiagramGeometry();

    const overlappingStations = stations.filter((station) =>
      stations.some(
        (other) => other !== station && areRectanglesOverlapping(station.labelBox, other.labelBox),
      ),
    );

    expect(overlappingStations.map((station) => station.name)).toEqual([]);
  });

  it('has no label over a line', () => {
    const { stations, paths } = buildDiagramGeometry();
    const linePoints = network.directions.flatMap(({ id, segmentSeconds }) =>
      Array.from({ length: segmentSeconds.length * 20 }, (_, index) =>
        sampleTrackPose(paths[id], index / 20),
      ),
    );

    const overlappingStations = stations.filter(({ labelBox }) =>
      linePoints.some(
        (point) => calculateDistanceToRectangle(point, labelBox) < DIAGRAM_STROKE_WIDTH / 2,
      ),
    );

    expect(overlappingStations.map((station) => station.name)).toEqual([]);
  });

  it('keeps every label on the canvas', () => {
    const clippedStations = buildDiagramGeometry().stations.filter(
      ({ labelBox }) => labelBox.x < 0 || labelBox.x + labelBox.width > DIAGRAM_WIDTH,
    );

    expect(clippedStations.map((station) => station.name)).toEqual([]);
  });
});

describe('diagram viewport', () => {
  const frame = { x: 0, y: 100, width: 390, height: 600 };

  it('zooms about the focus', () => {
    expect(zoomViewport({ x: 0, y: 100, zoom: 1 }, 2, { x: 50, y: 300 })).toEqual({
      x: -50,
      y: -100,
      zoom: 2,
    });
  });

  it.each([
    [0.2, 1],
    [50, MAX_DIAGRAM_ZOOM],
  ])('limits zoom %d to %d', (zoom, expectedZoom) => {
    expect(zoomViewport({ x: 0, y: 0, zoom: 1 }, zoom, frame).zoom).toBe(expectedZoom);
  });

  it('stops a pan at the edge of the diagram', () => {
    expect(clampViewport({ x: -900, y: 900, zoom: 2 }, frame)).toEqual({
      x: -390,
      y: 100,
      zoom: 2,
    });
  });
});
