import type { PushPayload } from '@bora/core';
import { useEffect, useState } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import { Touchable } from '@/components/common/Touchable';
import { corners, shadows, spacing, themes, typography } from '@/constants/theme';
import { formatPushText } from '@/services/notifications/pushText';
import appIcon from '../../../assets/icon.png';
import { pressListeners, takeNextPush } from './previewNotifications';

const POLL_INTERVAL_MS = 1000;
const DISPLAY_DURATION_MS = 20_000;

/** Stands in for the system's notification banner, above the app and outside its providers. */
export function NotificationBanner() {
  const [payload, setPayload] = useState<PushPayload | null>(null);

  useEffect(() => {
    async function showNextPush() {
      // The next poll is the retry.
      const nextPayload = await takeNextPush().catch(() => undefined);
      if (nextPayload) setPayload(nextPayload);
    }
    const intervalId = setInterval(() => void showNextPush(), POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  useEffect(() => {
    const timeoutId = setTimeout(() => setPayload(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [payload]);

  function openNotification(pressedPayload: PushPayload) {
    setPayload(null);
    for (const onPress of pressListeners) onPress(pressedPayload);
  }

  if (!payload) return null;
  const { title, body } = formatPushText(payload);
  return (
    <Touchable
      aria-label={`Notification: ${title}. ${body}`}
      onPress={() => openNotification(payload)}
      style={styles.banner}
    >
      <Image source={appIcon} style={styles.icon} />
      <View style={styles.texts}>
        <Text style={styles.title}>{title}</Text>
        <Text style={styles.body}>{body}</Text>
      </View>
    </Touchable>
  );
}

const { colors } = themes.dark;

const styles = StyleSheet.create({
  banner: {
    ...corners.panel,
    ...shadows.floating,
    position: 'absolute',
    top: spacing.md,
    start: spacing.sm,
    end: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    backgroundColor: colors.control,
  },
  icon: { width: 40, height: 40, borderRadius: 9 },
  texts: { flex: 1 },
  title: { ...typography.bodyStrong, color: colors.text },
  body: { ...typography.label, color: colors.text },
});
