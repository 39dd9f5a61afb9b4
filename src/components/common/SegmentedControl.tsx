import { StyleSheet, View } from 'react-native';
import { corners, shadows, spacing, type Theme } from '@/constants/theme';
import { useStyleSheet } from '@/hooks/useStyleSheet';
import { playSelectionHaptic } from '@/services/haptics/hapticsService';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string; spokenLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** The card is then the track. */
  isInCard?: boolean;
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>) {
  const { label, options, value, onChange, isInCard } = props;
  const styles = useStyleSheet(buildStyles);
  const selectedStyle = isInCard ? styles.selectedInCard : styles.selectedOnTrack;

  function selectValue(selectedValue: Value) {
    playSelectionHaptic();
    onChange(selectedValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.segments, !isInCard && styles.track]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.spokenLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={[styles.segment, isSelected && selectedStyle]}
          >
            <AppText variant="bodyStrong" color={isSelected ? 'accent' : 'text'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    segments: { flexDirection: 'row', flexWrap: 'wrap', padding: 3 },
    track: { ...corners.sheet, backgroundColor: colors.control },
    segment: { flexGrow: 1, alignItems: 'center', paddingHorizontal: spacing.sm },
    selectedOnTrack: { ...corners.pill, ...shadows.card, backgroundColor: colors.controlSelected },
    selectedInCard: { borderRadius: 13, backgroundColor: colors.accentTint },
  });
