import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { mapColors } from '@/constants/mapColors';
import { network } from '@/constants/network';
import { buildBaseStyle } from '@/services/map/baseStyle';
import { createMapboxBasemap } from '@/services/map/mapboxBasemap';
import { TRAIN_IMAGES } from '@/services/map/mapImages';
import { NO_FEATURES } from '@/services/map/overlayFeatures';
import { buildOverlayLayers, OVERLAY_IDS } from '@/services/map/overlayLayers';

function buildFullStyle(scheme: 'light' | 'dark' = 'light'): any {
  const baseStyle = buildBaseStyle(createMapboxBasemap('pk.test'), mapColors[scheme]);
  const overlaySources = OVERLAY_IDS.map((id) => [id, { type: 'geojson', data: NO_FEATURES }]);
  return {
    ...baseStyle,
    sources: { ...baseStyle.sources, ...Object.fromEntries(overlaySources) },
    layers: [
      ...baseStyle.layers,
      ...Object.values(buildOverlayLayers(mapColors[scheme], '21C')).flat(),
    ],
  };
}

function listOrigins(style: object): string[] {
  return [...new Set(JSON.stringify(style).match(/\w+:\/\/[^/"]+/g))];
}

describe('map style', () => {
  it.each(['light', 'dark'] as const)('is valid in the %s theme', (scheme) => {
    expect(validateStyleMin(buildFullStyle(scheme))).toEqual([]);
  });

  it('is valid without a token', () => {
    expect(validateStyleMin(buildBaseStyle(null, mapColors.light))).toEqual([]);
  });

  it('names no host but Mapbox', () => {
    expect(listOrigins(buildFullStyle())).toEqual(['https://api.mapbox.com']);
  });

  it('names no host without a token', () => {
    expect(listOrigins(buildBaseStyle(null, mapColors.light))).toEqual([]);
  });

  it('draws nothing but text from a source that needs glyphs', () => {
    const { layers } = buildFullStyle();
    const hasText = (layer) => layer.layout?.['text-field'] !== undefined;
    const textSources = layers.filter(hasText).map((layer) => layer.source);

    expect(layers.filter((layer) => textSources.includes(layer.source) && !hasText(layer))).toEqual(
      [],
    );
  });

  it('rotates the heading cone with the map, so that 90° on a map rotated 90° points up', () => {
    const cone = buildFullStyle().layers.find((layer) => layer.id === 'rider-cone');

    expect(cone.layout).toMatchObject({
      'icon-rotate': ['get', 'heading'],
      'icon-rotation-alignment': 'map',
    });
  });

  it('has a train image for each line', () => {
    expect(Object.keys(TRAIN_IMAGES)).toEqual(network.lines.map((line) => line.id));
  });
});
