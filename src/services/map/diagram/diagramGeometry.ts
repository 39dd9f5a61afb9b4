import {
  buildTrackPath,
  type Direction,
  type PlanarPoint,
  type Station,
  type TrackPaths,
} from '@bora/core';
import { network } from '@/constants/network';
import { estimateLabelBox, getTextAlign, wrapText, type TextAlign } from '../labelGeometry';
import type { Rectangle } from '../rectangle';
import { classifyStation, getLineDirection, type MapStation } from '../trackGeometry';
import { DIAGRAM_FONT_SIZE, SEGMENT_BENDS, STATION_LAYOUTS } from './diagramLayout';

const LABEL_DISTANCES = { stop: 11, interchange: 13 };

export interface DiagramStation extends MapStation, PlanarPoint {
  textLines: string[];
  textAlign: TextAlign;
  labelBox: Rectangle;
}

export interface DiagramGeometry {
  lines: { lineId: string; points: PlanarPoint[] }[];
  stations: DiagramStation[];
  paths: TrackPaths;
}

function listBends(fromStationId: string, toStationId: string): PlanarPoint[] {
  const reverseBends = SEGMENT_BENDS[`${toStationId}-${fromStationId}`] ?? [];
  return SEGMENT_BENDS[`${fromStationId}-${toStationId}`] ?? [...reverseBends].reverse();
}

function buildSegments({ stationIds }: Direction): PlanarPoint[][] {
  return stationIds.slice(1).map((toStationId, index) => {
    const fromStationId = stationIds[index]!;
    const bends = listBends(fromStationId, toStationId);
    return [STATION_LAYOUTS[fromStationId]!, ...bends, STATION_LAYOUTS[toStationId]!];
  });
}

function buildLinePoints(lineId: string): PlanarPoint[] {
  return buildSegments(getLineDirection(lineId)).flatMap((points, index) =>
    index === 0 ? points : points.slice(1),
  );
}

function buildStation(networkStation: Station): DiagramStation {
  const station = classifyStation(networkStation);
  const { x, y, anchor, isWrapped } = STATION_LAYOUTS[station.id]!;
  const textLines = isWrapped ? wrapText(station.name) : [station.name];
  const distance = LABEL_DISTANCES[station.kind];
  const labelBox = estimateLabelBox(
    { x, y },
    { textLines, anchor, distance, fontSize: DIAGRAM_FONT_SIZE },
  );
  return { ...station, x, y, textLines, textAlign: getTextAlign(anchor), labelBox };
}

export function buildDiagramGeometry(): DiagramGeometry {
  return {
    lines: network.lines.map(({ id }) => ({
      lineId: id,
      points: buildLinePoints(id),
    })),
    stations: network.stations.map(buildStation),
    paths: Object.fromEntries(
      network.directions.map((direction) => [
        direction.id,
        buildTrackPath(buildSegments(direction)),
      ]),
    ),
  };
}
