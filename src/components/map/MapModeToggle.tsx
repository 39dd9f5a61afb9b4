import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { corners, spacing, type Theme } from '@/constants/theme';
import { useStyleSheet } from '@/hooks/useStyleSheet';
import { playSelectionHaptic } from '@/services/haptics/hapticsService';
import { FloatingPanel, MAX_CONTROL_FONT_SCALE } from './FloatingPanel';

const MAP_MODES = ['map', 'diagram'] as const;
export type MapMode = (typeof MAP_MODES)[number];

interface MapModeToggleProps {
  value: MapMode;
  onChange: (mode: MapMode) => void;
}

export function MapModeToggle({ value, onChange }: MapModeToggleProps) {
  const { t } = useTranslation();
  const styles = useStyleSheet(buildStyles);

  function selectMode(mode: MapMode) {
    playSelectionHaptic();
    onChange(mode);
  }

  return (
    <FloatingPanel shape="sheet">
      <View role="radiogroup" aria-label={t('map.modes.label')} style={styles.track}>
        {MAP_MODES.map((mode) => (
          <Touchable
            key={mode}
            role="radio"
            aria-label={t(`map.modes.${mode}`)}
            aria-checked={mode === value}
            onPress={() => selectMode(mode)}
            style={[styles.segment, mode === value && styles.selectedSegment]}
          >
            <AppText
              variant="bodyStrong"
              color={mode === value ? 'onFill' : 'text'}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {t(`map.modes.${mode}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </FloatingPanel>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: { flexDirection: 'row', padding: 2 },
    segment: { ...corners.pill, minWidth: 92, alignItems: 'center', paddingHorizontal: spacing.md },
    selectedSegment: { backgroundColor: colors.accentFill },
  });
