import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { toggleFavorite } from '@/stores/favoritesStore';
import { createRenderRecorder, listRenderedElements } from '../../../support/app/renderRecorder';
import { advanceTime, createTestApp, type TestApp } from '../../../support/app/testApp';
import { buildArrival, formatTestTime } from '../../../support/builders';

const STATION_URL = 'bora://station/AM';

/** Trains that arrive `arrivalSeconds` after `NOW_MS`, as predicted `elapsedSeconds` after it. */
function buildArrivals(arrivalSeconds: number[], elapsedSeconds = 0) {
  return arrivalSeconds.map((seconds, index) =>
    buildArrival({
      trainId: `${index}C`,
      etaSeconds: seconds - elapsedSeconds,
      fetchedAt: formatTestTime(elapsedSeconds),
    }),
  );
}

let app: TestApp;
beforeEach(() => {
  app = createTestApp();
  toggleFavorite('AM');
  app.relay.feed.arrivals = buildArrivals([125, 450, 754]);
});

describe('a clock tick', () => {
  it('re-renders only the countdowns of Stations and Station detail', async () => {
    await app.launch(STATION_URL);

    const renderedElements = await listRenderedElements(() => advanceTime(1000));

    expect(renderedElements).toEqual(['2:04', '2:04', '7:29', '12:33']);
  });

  it('commits nothing on Status', async () => {
    const recorder = createRenderRecorder();
    await app.launch('bora://lines', { wrapper: recorder.Wrapper });
    const commitCount = recorder.frames.length;

    await advanceTime(1000);

    expect(recorder.frames).toHaveLength(commitCount);
  });
});

describe('a poll', () => {
  it('re-renders only countdowns when it confirms every time', async () => {
    await app.launch(STATION_URL);
    app.relay.feed.arrivals = buildArrivals([125, 450, 754], 14);

    const renderedElements = await listRenderedElements(() => advanceTime(15_000));

    expect(renderedElements).toEqual(['1:50', '1:50', '7:15', '12:19']);
  });

  it('re-renders only the row of the train that it delays', async () => {
    await app.launch(STATION_URL);
    app.relay.feed.arrivals = buildArrivals([125, 450, 814], 14);

    const renderedElements = await listRenderedElements(() => advanceTime(15_000));

    expect(renderedElements.filter((text) => text.startsWith('at '))).toEqual(['at 08:15']);
  });
});

describe('in the background', () => {
  it.each([STATION_URL, 'bora://lines'])('%s runs no timer, request or watch', async (url) => {
    await app.launch(url);
    await app.setAppState('background');
    app.relay.requests.length = 0;

    await advanceTime(60_000);

    expect({
      timerCount: jest.getTimerCount(),
      requests: app.relay.requests,
      watchCount: app.location.getWatchCount(),
    }).toEqual({ timerCount: 0, requests: [], watchCount: 0 });
  });
});

describe('at font scale 2 and width 320', () => {
  const defaultWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...defaultWindow, width: 320, fontScale: 2 } }));
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  it('lets the row of "12:34" wrap and grow instead of truncating it', async () => {
    await app.launch(STATION_URL);

    const countdown = screen.getByText('12:34');
    const styles: any[] = [];
    for (let element: any = countdown; element; element = element.parent) {
      if (typeof element.type === 'string')
        styles.push(StyleSheet.flatten(element.props.style) ?? {});
    }

    expect(countdown).not.toHaveProp('numberOfLines');
    expect(styles).toContainEqual(expect.objectContaining({ flexWrap: 'wrap' }));
    expect(styles.filter((style) => style.height ?? style.maxHeight ?? style.width)).toEqual([]);
  });
});
