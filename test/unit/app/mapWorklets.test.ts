import { runInNewContext } from 'node:vm';
import { serializeTrainFeatures, updateTrainMotions } from '@bora/core';
import { network } from '@/constants/network';
import { clampViewport, zoomViewport } from '@/services/map/diagram/viewport';
import { createPointFeature } from '@/services/map/overlayFeatures';
import { getGeographicPaths } from '@/services/map/trackGeometry';
import { buildTrainPosition, NOW_MS } from '../../support/builders';

/**
 * Jest and browsers call worklets as ordinary functions. This rebuilds one as the UI runtime does:
 * in an empty context, from only the code and the closure that the Babel plugin recorded.
 */
function unpackWorklet(worklet: any): (...values: unknown[]) => unknown {
  if (!worklet.__initData) throw new Error(`${worklet.name} is not a worklet`);
  const closureEntries = Object.entries(worklet.__closure).map(([name, value]) => [
    name,
    typeof value === 'function' ? unpackWorklet(value) : value,
  ]);
  const unboundFunction = runInNewContext(`(${worklet.__initData.code})`);
  return unboundFunction.bind({ __closure: Object.fromEntries(closureEntries) });
}

const motions = updateTrainMotions(network, [], [buildTrainPosition()], NOW_MS);
const viewport = { x: 40, y: -900, zoom: 2 };

describe('on the UI runtime', () => {
  it.each<[string, any, unknown[]]>([
    [
      'serializeTrainFeatures',
      serializeTrainFeatures,
      [motions, getGeographicPaths(), NOW_MS + 300],
    ],
    ['createPointFeature', createPointFeature, [{ lat: 38.7, lon: -9.1 }, { heading: 90 }]],
    ['clampViewport', clampViewport, [viewport, { x: 0, y: 100, width: 390, height: 600 }]],
    ['zoomViewport', zoomViewport, [viewport, 9, { x: 10, y: 10 }]],
  ])('%s gives the same result', (_name, worklet, values) => {
    expect(unpackWorklet(worklet)(...values)).toEqual(worklet(...values));
  });
});
