import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { ModalSheet } from '@/components/common/ModalSheet';
import { advanceTime } from './testApp';

const LAYOUT = { x: 0, y: 0, width: 390, height: 400 };
const OPENING_DURATION_MS = 1000;

/** Jest has no layout engine, and a sheet stays closed until its views report their sizes. */
export async function layOutSheet() {
  const hostElements = screen
    .UNSAFE_getByType(ModalSheet)
    .findAll((element) => typeof element.type === 'string');
  act(() => {
    for (const { props } of hostElements) {
      props.onLayout?.({ nativeEvent: { layout: LAYOUT } });
      props.onContentSizeChange?.(LAYOUT.width, LAYOUT.height);
    }
  });
  await advanceTime(OPENING_DURATION_MS);
}

/**
 * The product of the current opacities of `element` and its ancestors. Use it inside a sheet, where
 * `toBeVisible` reads only the opacity of the first frame, which is 0 on Android.
 */
export function calculateOpacity(element: typeof screen.root | null): number {
  if (!element) return 1;
  if (typeof element.type !== 'string') return calculateOpacity(element.parent);

  const { jestAnimatedStyle, style } = element.props;
  const currentStyle = jestAnimatedStyle ? getAnimatedStyle(element) : StyleSheet.flatten(style);
  return (currentStyle?.opacity ?? 1) * calculateOpacity(element.parent);
}
