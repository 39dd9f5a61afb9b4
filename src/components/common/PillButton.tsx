import { ActivityIndicator, StyleSheet } from 'react-native';
import { corners, spacing, type ColorName } from '@/constants/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Variant = 'primary' | 'secondary' | 'destructive' | 'plain';

const VARIANT_COLORS: Record<Variant | 'disabled', { fill?: ColorName; content: ColorName }> = {
  primary: { fill: 'accentFill', content: 'onFill' },
  secondary: { fill: 'accentTint', content: 'accent' },
  destructive: { fill: 'errorFill', content: 'onFill' },
  plain: { content: 'accent' },
  disabled: { fill: 'control', content: 'secondaryText' },
};

interface PillButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  variant?: Variant;
  isBusy?: boolean;
}

export function PillButton(props: PillButtonProps) {
  const { label, icon, variant = 'primary', isBusy, disabled, style, ...touchableProps } = props;
  const { colors } = useAppTheme();
  const { fill, content } = VARIANT_COLORS[disabled ? 'disabled' : variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, fill && [styles.filled, { backgroundColor: colors[fill] }], style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} color={content} size={18} />}
      <AppText variant="bodyStrong" color={content} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...corners.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  filled: { minHeight: 52, paddingHorizontal: spacing.xl },
  label: { flexShrink: 1, textAlign: 'center' },
});
