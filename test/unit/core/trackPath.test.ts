import {
  buildGeographicPaths,
  buildTrackPath,
  calculateDistanceMeters,
  getStation,
  loadNetwork,
  sampleTrackPose,
} from '@bora/core';

const network = loadNetwork();
const paths = buildGeographicPaths(network);

function getCoordinates(directionId: string, trackOffset: number) {
  const { x, y } = sampleTrackPose(paths[directionId], trackOffset);
  return { lat: y, lon: x };
}

describe('sampleTrackPose', () => {
  const path = buildTrackPath([
    [
      { x: 0, y: 0 },
      { x: 0, y: 40 },
      { x: 120, y: 40 },
    ],
  ]);

  it('measures the offset along the track, round its corners', () => {
    expect(sampleTrackPose(path, 0.5)).toMatchObject({ x: 40, y: 40 });
  });

  it('points in the direction of travel', () => {
    expect([0.1, 0.9].map((offset) => sampleTrackPose(path, offset).bearing)).toEqual([0, 90]);
  });
});

describe('buildGeographicPaths', () => {
  it.each(network.directions)('runs $id through each of its stations', ({ id, stationIds }) => {
    const errorsMeters = stationIds.map((stationId, index) =>
      calculateDistanceMeters(getCoordinates(id, index), getStation(network, stationId)),
    );

    expect(Math.max(...errorsMeters)).toBeLessThan(0.01);
  });

  it('gives both directions of a line the same curve', () => {
    const gapMeters = calculateDistanceMeters(
      getCoordinates('C-CS', 1.3),
      getCoordinates('C-TE', 10.7),
    );

    expect(gapMeters).toBeLessThan(0.01);
  });
});
