import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { STATION_LAYOUTS } from '@/services/map/diagram/diagramLayout';
import { releaseFrameCallbacks } from '../../support/app/frameCallbacks';
import { advanceTime, createTestApp, pressControl } from '../../support/app/testApp';
import { buildTrainPosition } from '../../support/builders';

function getTransform(testId: string) {
  const element = screen.getByTestId(testId, { includeHiddenElements: true });
  return Object.assign({}, ...(getAnimatedStyle(element) as any).transform);
}

async function performGesture(name: string, events: object[]) {
  const activeEvents = events.map((event) => ({ ...event, state: State.ACTIVE }));
  act(() => fireGestureHandler(getByGestureTestId(`diagram-${name}`), activeEvents));
  await advanceTime(500);
}

function tapDiagram(x: number, y: number) {
  const { translateX, translateY, scale } = getTransform('diagram');
  return performGesture('tap', [{ x: translateX + x * scale, y: translateY + y * scale }]);
}

afterEach(releaseFrameCallbacks);

describe('diagram', () => {
  beforeEach(async () => {
    const app = createTestApp();
    app.relay.feed.positions = [buildTrainPosition()];
    app.relay.feed.lineStates = { D: 'disrupted' };
    await app.launch('bora://map');
    await pressControl('Diagram', 'radio');
    await advanceTime(500);
  });

  it('opens a tapped station', async () => {
    await tapDiagram(STATION_LAYOUTS.OR.x, STATION_LAYOUTS.OR.y);

    expect(screen.getByRole('heading', { name: 'Oriente' })).toBeOnTheScreen();
  });

  it('opens a station for a screen reader', async () => {
    fireEvent(screen.getByLabelText('Alameda, Green line, Red line'), 'accessibilityTap');
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Alameda' })).toBeOnTheScreen();
  });

  it('selects a tapped train', async () => {
    const { translateX, translateY } = getTransform('diagram-train-21C');

    await tapDiagram(translateX, translateY);

    expect(screen.getByText('Green line · Next: Alameda')).toBeOnTheScreen();
  });

  it('moves a southbound train down its line', async () => {
    const { translateY } = getTransform('diagram-train-21C');

    await advanceTime(100);

    expect(getTransform('diagram-train-21C').translateY).toBeGreaterThan(translateY);
  });

  it('dashes only the disrupted line', () => {
    const dashes = screen.getAllByTestId(/diagram-dashes/, { includeHiddenElements: true });

    expect(dashes.map((element) => element.props.testID)).toEqual(['diagram-dashes-D']);
  });

  it('zooms in on a double tap', async () => {
    const { scale } = getTransform('diagram');

    await performGesture('double-tap', [{ x: 150, y: 300 }]);

    expect(getTransform('diagram').scale).toBeCloseTo(scale * 2);
  });

  it('zooms with a pinch', async () => {
    const { scale } = getTransform('diagram');
    const pinchEvent = { focalX: 150, focalY: 300 };

    await performGesture('pinch', [
      { ...pinchEvent, scale: 1 },
      { ...pinchEvent, scale: 1.5 },
    ]);

    expect(getTransform('diagram').scale).toBeCloseTo(scale * 1.5);
  });

  it('pans while zoomed in', async () => {
    await performGesture('double-tap', [{ x: 150, y: 300 }]);
    const { translateX } = getTransform('diagram');
    const panEvent = { velocityX: 0 };

    await performGesture('pan', [
      { ...panEvent, translationX: 0 },
      { ...panEvent, translationX: 40 },
    ]);

    expect(getTransform('diagram').translateX).toBeCloseTo(translateX + 40);
  });
});
