import { createStreetRouter, decodePolyline, type StreetDataset } from '@bora/core';
import {
  buildDataset,
  buildWay,
  getCoordinates,
  getPosition,
  parsePositions,
  roundToTens,
  type Position,
} from '../../support/streets/osmBuilders';

function calculateRoute(dataset: StreetDataset, from: Position, to: Position) {
  return createStreetRouter(dataset).calculateWalkingRoute(
    getCoordinates(from),
    getCoordinates(to),
  );
}

async function calculatePositions(dataset: StreetDataset, from: Position, to: Position) {
  const route = await calculateRoute(dataset, from, to);
  return decodePolyline(route!.polyline).map(getPosition);
}

describe('calculateWalkingRoute', () => {
  const straightStreet = buildDataset(buildWay('0,0 1000,0'));
  const windingStreet = buildDataset(buildWay('0,0 100,0 100,100 200,100'));

  it('snaps to the nearest edge, not the nearest node', async () => {
    const dataset = buildDataset(buildWay('0,0 1000,0 1000,60 500,60'));
    expect(await calculatePositions(dataset, [500, 20], [400, -10])).toEqual(
      parsePositions('500,20 500,0 400,0 400,-10'),
    );
  });

  it('counts the distance to and from the street', async () => {
    const route = await calculateRoute(straightStreet, [100, 30], [300, -20]);
    expect(roundToTens(route!.distanceMeters)).toBe(250);
  });

  it('walks at 1.3 m/s', async () => {
    const route = await calculateRoute(straightStreet, [100, 0], [750, 0]);
    expect(route!.durationSeconds).toBe(500);
  });

  it('follows the bends of one edge', async () => {
    expect(await calculatePositions(windingStreet, [50, -10], [150, 110])).toEqual(
      parsePositions('50,-10 50,0 100,0 100,100 150,100 150,110'),
    );
  });

  it('follows the bends of one edge in reverse', async () => {
    expect(await calculatePositions(windingStreet, [150, 110], [50, -10])).toEqual(
      parsePositions('150,110 150,100 100,100 100,0 50,0 50,-10'),
    );
  });

  it('leaves an edge when another one is a shortcut between two of its points', async () => {
    const dataset = buildDataset(
      buildWay('0,0 0,500 100,500 100,0'),
      buildWay('-50,0 0,0 100,0 150,0'),
    );
    const route = await calculateRoute(dataset, [0, 50], [100, 50]);
    expect(roundToTens(route!.distanceMeters)).toBe(200);
  });

  it('takes the short way round a closed way', async () => {
    const dataset = buildDataset(buildWay('0,0 200,0 200,200 0,200 0,0'));
    const route = await calculateRoute(dataset, [50, 0], [0, 50]);
    expect(roundToTens(route!.distanceMeters)).toBe(100);
  });

  it('draws the shorter of two ways between junctions', async () => {
    const dataset = buildDataset(
      buildWay('-100,0 0,0 50,40 150,40 200,0 300,0'),
      buildWay('0,0 100,-150 200,0'),
    );
    expect(await calculatePositions(dataset, [250, 10], [-50, 10])).toEqual(
      parsePositions('250,10 250,0 200,0 150,40 50,40 0,0 -50,0 -50,10'),
    );
  });

  it('takes twice as long on steps', async () => {
    const dataset = buildDataset(buildWay('0,0 130,0', { highway: 'steps' }));
    const route = await calculateRoute(dataset, [0, 0], [130, 0]);
    expect(route!.durationSeconds).toBe(200);
  });

  it('avoids steps when a longer street is quicker', async () => {
    const dataset = buildDataset(
      buildWay('0,0 100,0', { highway: 'steps' }),
      buildWay('0,0 0,20 100,20 100,0'),
    );
    const route = await calculateRoute(dataset, [0, 0], [100, 0]);
    expect(roundToTens(route!.distanceMeters)).toBe(140);
  });

  it('takes no time from a point to itself', async () => {
    const route = await calculateRoute(straightStreet, [100, 40], [100, 40]);
    expect(route).toMatchObject({ distanceMeters: 0, durationSeconds: 0 });
  });

  it('returns null for a point more than 300 m from any street', async () => {
    expect(await calculateRoute(straightStreet, [100, 310], [500, 0])).toBeNull();
  });

  it('returns null for coordinates that are not numbers', async () => {
    expect(await calculateRoute(straightStreet, [NaN, NaN], [500, 0])).toBeNull();
  });

  it('returns null between streets that do not connect', async () => {
    const dataset = buildDataset(buildWay('0,0 100,0'), buildWay('0,900 100,900'));
    expect(await calculateRoute(dataset, [50, 0], [50, 900])).toBeNull();
  });
});
