import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { LineBadge } from '@/components/common/LineBadge';
import { network } from '@/constants/network';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { getLineName } from '@/utils/labels';
import { FloatingPanel, MAX_CONTROL_FONT_SCALE } from './FloatingPanel';

/** On a narrower window the names go under their badges. */
const MIN_INLINE_WIDTH = 375;

export function LineLegend() {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isInline = width / fontScale >= MIN_INLINE_WIDTH;

  return (
    <FloatingPanel style={styles.legend}>
      {network.lines.map((line) => (
        <View key={line.id} style={[styles.entry, isInline && styles.inlineEntry]}>
          <LineBadge lineId={line.id} />
          <AppText
            aria-hidden
            variant="caption"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.name}
          >
            {getLineName(t, line.id)}
          </AppText>
        </View>
      ))}
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  legend: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-evenly',
    gap: spacing.xs,
    padding: spacing.sm,
  },
  entry: { alignItems: 'center' },
  inlineEntry: { flexDirection: 'row', gap: 5 },
  name: { fontWeight: '500' },
});
