import { getDirection, getStation } from '@bora/core';
import { network } from '@/constants/network';
import { isTrainApproaching, selectApproachWindow } from '@/services/map/approachWindow';
import { calculateBounds, limitPadding } from '@/services/map/camera';
import { layOutStationLabels } from '@/services/map/labelPlacement';
import { createPointFeature } from '@/services/map/overlayFeatures';
import { findPressTarget } from '@/services/map/pressTarget';
import { buildRouteGeometry, classifyStation } from '@/services/map/trackGeometry';
import { buildTrainPosition } from '../../support/builders';

const anjos = classifyStation(getStation(network, 'AN'));

/** A straight track through Anjos. */
function buildTrack(eastStep: number, northStep: number) {
  return Array.from({ length: 61 }, (_, index) => ({
    lat: anjos.lat + (index - 30) * northStep * 0.0005,
    lon: anjos.lon + (index - 30) * eastStep * 0.0005,
  }));
}

describe('layOutStationLabels', () => {
  it.each([
    ['beside a north-south line', buildTrack(0, 1), 'left'],
    ['above an east-west line', buildTrack(1, 0), 'bottom'],
    ['in a corner of a crossing', [...buildTrack(0, 1), ...buildTrack(1, 0)], 'bottom-left'],
  ])('puts a label %s', (_description, track, expectedAnchor) => {
    expect(layOutStationLabels([anjos], track)[0].anchor).toBe(expectedAnchor);
  });

  it('moves a label off the label of a neighbour', () => {
    const neighbour = { ...anjos, id: 'XX', lat: anjos.lat + 0.0005 };

    const labels = layOutStationLabels([anjos, neighbour], buildTrack(0, 1));

    expect(labels.map((label) => label.anchor)).toEqual(['left', 'right']);
  });
});

describe('buildRouteGeometry', () => {
  it('emphasizes only the stations where the rider boards or alights', () => {
    const { stations } = buildRouteGeometry(
      [{ directionId: 'C-CS', fromStationId: 'AE', toStationId: 'AR' }],
      [],
    );

    expect(stations.map(({ id, isMajor }) => [id, isMajor])).toEqual([
      ['AE', true],
      ['AM', false],
      ['AR', true],
    ]);
  });
});

describe('camera', () => {
  it('gives a single point bounds with an area', () => {
    const [west, south, east, north] = calculateBounds([anjos], 150);

    expect((east - west) * (north - south)).toBeGreaterThan(0);
  });

  it('leaves room for the bounds under a full-height sheet', () => {
    const target = {
      bounds: calculateBounds([anjos]),
      padding: { top: 95, right: 0, bottom: 800, left: 0 },
    };

    const { padding } = limitPadding(target, 844);

    expect(padding.top + padding.bottom).toBeLessThan(844);
  });
});

describe('findPressTarget', () => {
  const station = createPointFeature(anjos, { stationId: 'AN' });
  const train = createPointFeature({ ...anjos, lat: anjos.lat + 0.001 }, { trainId: '21C' });

  function pressAnjos(featuresUnderFinger: any[], featuresInReach: any[]) {
    return findPressTarget({
      screenPoint: [0, 0],
      coordinates: anjos,
      queryFeatures: ([, [radius]]) => (radius < 22 ? featuresUnderFinger : featuresInReach),
    });
  }

  it('prefers a train that covers a station', async () => {
    expect(await pressAnjos([station, train], [])).toEqual({ kind: 'train', trainId: '21C' });
  });

  it('takes the nearest feature after a near miss', async () => {
    expect(await pressAnjos([], [train, station])).toEqual({ kind: 'station', stationId: 'AN' });
  });

  it('finds nothing on an empty part of the map', async () => {
    expect(await pressAnjos([], [])).toBeNull();
  });
});

describe('approach window', () => {
  const direction = getDirection(network, 'C-CS');

  it.each([
    ['ends at the station', 'AM', 390, ['AL', 'RM', 'AE', 'AM']],
    ['starts at a terminal', 'TE', 390, ['TE', 'CG', 'AL', 'RM']],
    ['has two stations at font scale 2 on a small phone', 'AM', 160, ['AE', 'AM']],
  ])('%s', (_description, stationId, textWidth, expectedStationIds) => {
    expect(selectApproachWindow(direction, stationId, textWidth).stationIds).toEqual(
      expectedStationIds,
    );
  });

  it.each([
    ['includes a train on its way', {}, true],
    ['excludes a train that has left', { fromStationId: 'AM', toStationId: 'AR' }, false],
    ['excludes a train that ends at the station', { destinationId: 'AM' }, false],
    ['excludes the other direction', { directionId: 'C-TE' }, false],
  ])('%s', (_description, overrides, isExpected) => {
    const approach = selectApproachWindow(direction, 'AM', 390);

    expect(isTrainApproaching(buildTrainPosition(overrides), direction, approach)).toBe(isExpected);
  });
});
