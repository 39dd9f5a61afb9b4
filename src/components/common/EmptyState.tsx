import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '@/constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps) {
  return (
    <Card style={styles.card}>
      <IconCircle icon={icon} tone={tone} size={56} />
      <View style={styles.texts}>
        {title !== undefined && (
          <AppText variant="heading" style={styles.text}>
            {title}
          </AppText>
        )}
        <AppText variant="label" color="secondaryText" style={styles.text}>
          {message}
        </AppText>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.md, padding: spacing.xl },
  texts: { gap: spacing.xs },
  text: { textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: spacing.xs, marginTop: spacing.xs },
});
