import type { PlanarPoint } from '@bora/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  calculateScale,
  clampViewport,
  DOUBLE_TAP_ZOOM,
  zoomViewport,
  type Viewport,
} from '@/services/map/diagram/viewport';
import { PRESS_RADIUS_POINTS } from '@/services/map/pressTarget';
import type { Rectangle } from '@/services/map/rectangle';

const VIEWPORT_TIMING = { duration: 350, easing: Easing.out(Easing.cubic) };
/** A released pan continues as far as its velocity would carry it in this time. */
const INERTIA_SECONDS = 0.12;
const MAX_TAP_DISTANCE = 16;
const MAX_DOUBLE_TAP_DELAY_MS = 220;

/** Pinch, pan and double-tap. `onTap` receives diagram coordinates. */
export function useDiagramViewport(
  frame: Rectangle,
  onTap: (point: PlanarPoint, radius: number) => void,
) {
  const viewport = useSharedValue(clampViewport({ x: frame.x, y: frame.y, zoom: 1 }, frame));
  const [isZoomed, setIsZoomed] = useState(false);

  function animateViewport(target: Viewport) {
    'worklet';
    viewport.set(withTiming({ ...clampViewport(target, frame) }, VIEWPORT_TIMING));
    scheduleOnRN(setIsZoomed, target.zoom > 1);
  }

  // A notice that appears above the diagram must not cover its first stations.
  const alignToFrameTop = useEffectEvent((y: number) => {
    if (!isZoomed) animateViewport({ x: frame.x, y, zoom: 1 });
  });
  useEffect(() => alignToFrameTop(frame.y), [frame.y]);

  const pan = Gesture.Pan()
    .withTestId('diagram-pan')
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, zoom } = viewport.get();
      viewport.set(clampViewport({ x: x + changeX, y: y + changeY, zoom }, frame));
    })
    .onEnd(({ velocityX, velocityY }) => {
      const { x, y, zoom } = viewport.get();
      animateViewport({
        x: x + velocityX * INERTIA_SECONDS,
        y: y + velocityY * INERTIA_SECONDS,
        zoom,
      });
    });

  const pinch = Gesture.Pinch()
    .withTestId('diagram-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const zoom = viewport.get().zoom * scaleChange;
      viewport.set(
        clampViewport(zoomViewport(viewport.get(), zoom, { x: focalX, y: focalY }), frame),
      );
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, viewport.get().zoom > 1));

  const doubleTap = Gesture.Tap()
    .withTestId('diagram-double-tap')
    .numberOfTaps(2)
    .maxDelay(MAX_DOUBLE_TAP_DELAY_MS)
    .onStart(({ x, y }) => {
      const zoom = viewport.get().zoom > 1 ? 1 : DOUBLE_TAP_ZOOM;
      animateViewport(zoomViewport(viewport.get(), zoom, { x, y }));
    });

  const tap = Gesture.Tap()
    .withTestId('diagram-tap')
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart((event) => {
      const { x, y, zoom } = viewport.get();
      const scale = calculateScale(zoom, frame);
      const point = { x: (event.x - x) / scale, y: (event.y - y) / scale };
      scheduleOnRN(onTap, point, PRESS_RADIUS_POINTS / scale);
    });

  const transformStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = viewport.get();
    return {
      transform: [{ translateX: x }, { translateY: y }, { scale: calculateScale(zoom, frame) }],
    };
  });

  const gesture = Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
  return { gesture, transformStyle, isZoomed };
}
