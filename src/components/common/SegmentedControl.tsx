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
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>) {
  const { label, options, value, onChange } = props;
  const styles = useStyleSheet(buildStyles);

  function selectValue(selectedValue: Value) {
    playSelectionHaptic();
    onChange(selectedValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.spokenLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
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
    track: {
      ...corners.sheet,
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: 3,
      backgroundColor: colors.control,
    },
    segment: { ...corners.pill, flexGrow: 1, alignItems: 'center', paddingHorizontal: spacing.sm },
    selectedSegment: { ...shadows.card, backgroundColor: colors.controlSelected },
  });
