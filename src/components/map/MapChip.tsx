import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { MIN_TOUCH_SIZE, spacing, type ColorName } from '@/constants/theme';
import { FloatingPanel } from './FloatingPanel';

interface MapChipProps {
  icon: IconName;
  iconColor?: ColorName;
  label: string;
  hint?: string;
  onPress?: () => void;
}

/** A one-line message over the map. */
export function MapChip({ icon, iconColor = 'secondaryText', label, hint, onPress }: MapChipProps) {
  const content = (
    <FloatingPanel shape="card" style={styles.chip}>
      <Icon name={icon} color={iconColor} size={16} />
      <AppText variant="labelStrong" style={styles.label}>
        {label}
      </AppText>
      {onPress && <Icon name="chevron-forward" color="secondaryText" size={14} />}
    </FloatingPanel>
  );

  if (!onPress) return <View style={styles.target}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
  pressed: { transform: [{ scale: 0.96 }] },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  label: { flexShrink: 1 },
});
