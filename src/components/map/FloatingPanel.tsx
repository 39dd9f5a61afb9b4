import { StyleSheet, View, type ViewProps } from 'react-native';
import { TranslucentPanel } from '@/components/common/TranslucentPanel';
import { corners, shadows } from '@/constants/theme';

/** Permanent controls grow less than content does, so that large text leaves the map visible. */
export const MAX_CONTROL_FONT_SCALE = 1.3;

interface FloatingPanelProps extends Pick<ViewProps, 'style' | 'children'> {
  shape?: keyof typeof corners;
}

/** Glass over the map. The shadow needs its own view, because the blur clips to its corners. */
export function FloatingPanel({ shape = 'panel', style, children }: FloatingPanelProps) {
  return (
    <View style={[corners[shape], styles.shadow]}>
      <TranslucentPanel style={[corners[shape], style]}>{children}</TranslucentPanel>
    </View>
  );
}

const styles = StyleSheet.create({ shadow: { ...shadows.floating, flexShrink: 1 } });
