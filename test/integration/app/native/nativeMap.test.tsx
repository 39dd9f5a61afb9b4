import { getStation } from '@bora/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Image, TurboModuleRegistry } from 'react-native';
import { createNativeMapDependencies } from '@/components/map/nativeMapDependencies';
import { mapColors } from '@/constants/mapColors';
import { network } from '@/constants/network';
import { createPointFeature } from '@/services/map/overlayFeatures';
import { buildOverlayLayers } from '@/services/map/overlayLayers';
import { updateSettings } from '@/stores/settingsStore';
import { releaseFrameCallbacks } from '../../../support/app/frameCallbacks';
import {
  advanceTime,
  createTestApp,
  pressControl,
  type TestApp,
} from '../../../support/app/testApp';
import { buildTrainPosition } from '../../../support/builders';

// MapLibre's own components run; only its native modules are stubbed.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const mapModule = {
    onLog: jest.fn(() => ({ remove: jest.fn() })),
    setStop: jest.fn(),
    queryRenderedFeaturesWithBounds: jest.fn(),
  };
  return {
    ...registry,
    getEnforcing: (name) => (name.startsWith('MLRN') ? mapModule : registry.getEnforcing(name)),
  };
});
// The test renderer has no native views to return a handle for.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererImplementation'),
  findNodeHandle: () => 1,
}));

const nativeModule = TurboModuleRegistry.getEnforcing<any>('MLRNMapViewModule');
const alameda = getStation(network, 'AM');
const recordRender = jest.fn();

async function launchMap(mapboxToken: string | undefined) {
  const app = createTestApp();
  const { MapView, basemap } = createNativeMapDependencies(mapboxToken);
  app.dependencies.basemap = basemap;
  app.dependencies.MapView = function ProfiledMap(props) {
    return (
      <Profiler id="map" onRender={recordRender}>
        <MapView {...props} />
      </Profiler>
    );
  };
  app.relay.feed.positions = [buildTrainPosition()];
  nativeModule.setStop.mockClear();
  jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({ uri: 'marker.png', scale: 1 } as any);
  await app.launch('bora://map');
  fireEvent(screen.getByTestId('native-map-view'), 'layout');
  await advanceTime(100);
  return app;
}

function listNativeProps(viewName: string) {
  return screen.root.findAll((node) => node.type === viewName).map((node) => node.props);
}

function getAnimatedFeatures(sourceId: string) {
  const source = listNativeProps('MLRNGeoJSONSource').find((props) => props.id === sourceId)!;
  return JSON.parse(source.jestAnimatedProps.value.data).features;
}

async function pressFeature(properties: object) {
  nativeModule.queryRenderedFeaturesWithBounds.mockResolvedValue([
    createPointFeature(alameda, properties),
  ]);
  const nativeEvent = { point: [100, 200], lngLat: [alameda.lon, alameda.lat] };
  fireEvent.press(screen.getByTestId('native-map'), { nativeEvent });
  await advanceTime();
}

afterEach(releaseFrameCallbacks);

describe('native map', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await launchMap('pk.test');
  });

  it('mounts every overlay layer below the slot of its source', () => {
    const expectedLayers = Object.entries(buildOverlayLayers(mapColors.light, null)).flatMap(
      ([source, layers]) => layers.map(({ id }) => ({ id, source, beforeId: `${source}-slot` })),
    );

    expect(listNativeProps('MLRNLayer')).toMatchObject(expectedLayers);
  });

  it('switches to the dark style with the theme', () => {
    act(() => updateSettings({ theme: 'dark' }));

    const [landLayer] = JSON.parse(screen.getByTestId('native-map').props.mapStyle).layers;
    expect(landLayer.paint['background-color']).toBe(mapColors.dark.land);
  });

  it('opens a pressed station', async () => {
    await pressFeature({ stationId: 'AM' });

    expect(screen.getByRole('heading', { name: 'Alameda' })).toBeOnTheScreen();
  });

  it('shows the line, direction and next station of a pressed train', async () => {
    await pressFeature({ trainId: '21C' });

    expect(
      screen.getByRole('button', { name: /To Cais do Sodré, Green line, Next: Alameda/ }),
    ).toBeOnTheScreen();
  });

  it('sends the native source a new train position on every frame', async () => {
    const latitudes = new Set<number>();
    for (let frameIndex = 0; frameIndex < 5; frameIndex++) {
      await advanceTime(17);
      latitudes.add(getAnimatedFeatures('trains')[0].geometry.coordinates[1]);
    }

    expect(latitudes.size).toBe(5);
  });

  it('does not render while trains move', async () => {
    recordRender.mockClear();

    await advanceTime(2000);

    expect(recordRender).not.toHaveBeenCalled();
  });

  it('turns the heading cone the short way from 5° to 355°', async () => {
    app.location.emitHeading(5);
    app.location.emitHeading(355);
    await advanceTime(400);

    expect(getAnimatedFeatures('rider')[0].properties.heading).toBe(-5);
  });

  it('holds a camera move until the style has loaded', async () => {
    await pressControl('Show the whole network');
    expect(nativeModule.setStop).not.toHaveBeenCalled();

    fireEvent(screen.getByTestId('native-map'), 'didFinishLoadingStyle');

    expect(nativeModule.setStop).toHaveBeenCalledTimes(1);
  });

  it('shows the logo and links that Mapbox requires', () => {
    expect(screen.getByRole('img', { name: 'Mapbox' })).toBeOnTheScreen();
    for (const name of ['© Mapbox', '© OpenStreetMap', 'Improve this map']) {
      expect(screen.getByRole('link', { name })).toBeOnTheScreen();
    }
  });

  it('names stations with views from a glyph failure until the phone reconnects', async () => {
    await app.setOnline(false);
    const [emitLog] = nativeModule.onLog.mock.lastCall;

    act(() =>
      emitLog({ level: 'error', tag: 'Mbgl', message: 'Failed to load glyph range 0-255' }),
    );
    expect(screen.getByText('Alameda')).toBeOnTheScreen();

    await app.setOnline(true);
    expect(screen.queryByText('Alameda')).toBeNull();
  });
});

describe('native map without a token', () => {
  it('names minor stations with views once zoomed in', async () => {
    await launchMap(undefined);
    expect(screen.queryByText('Anjos')).toBeNull();

    fireEvent(screen.getByTestId('native-map'), 'regionDidChange', { nativeEvent: { zoom: 13 } });

    expect(screen.getByText('Anjos')).toBeOnTheScreen();
  });
});
