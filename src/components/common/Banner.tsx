import { StyleSheet, View } from 'react-native';
import { corners, spacing, TONE_COLORS, type Tone } from '@/constants/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, title, message, tone = 'warning', action }: BannerProps) {
  const { colors } = useAppTheme();
  const { content, fill } = TONE_COLORS[tone];

  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} color={content} size={22} style={action && styles.topIcon} />
      <View style={styles.content}>
        <View accessible role="alert" aria-live="polite">
          <AppText variant="bodyStrong">{title}</AppText>
          {message !== undefined && (
            <AppText variant="label" color="secondaryText">
              {message}
            </AppText>
          )}
        </View>
        {action && (
          <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
            <AppText variant="bodyStrong" color="accent">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...corners.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  topIcon: { alignSelf: 'flex-start' },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', marginBottom: -spacing.sm },
});
