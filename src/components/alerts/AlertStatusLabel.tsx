import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { spacing, type ColorName } from '@/constants/theme';
import type { AlertStatus } from '@/services/alerts/storedAlert';

const STATUS_ICONS: Record<AlertStatus, { name: IconName; color: ColorName }> = {
  scheduled: { name: 'checkmark-circle', color: 'success' },
  estimated: { name: 'checkmark-circle', color: 'success' },
  updated: { name: 'sync-circle', color: 'accent' },
  fired: { name: 'notifications-circle', color: 'success' },
  cancelPending: { name: 'time', color: 'secondaryText' },
  cancelled: { name: 'close-circle', color: 'secondaryText' },
  missed: { name: 'warning', color: 'warning' },
  failed: { name: 'alert-circle', color: 'error' },
};

/** The status, with an explanation where the rider did not get what they asked for. */
export function AlertStatusLabel({ status }: { status: AlertStatus }) {
  const { t } = useTranslation();
  const icon = STATUS_ICONS[status];
  const hasExplanation = status === 'cancelPending' || status === 'missed' || status === 'failed';

  return (
    <>
      <View style={styles.label}>
        <Icon {...icon} size={15} />
        <AppText variant="labelStrong" color={icon.color} style={styles.text}>
          {t(`alerts.statuses.${status}`)}
        </AppText>
      </View>
      {hasExplanation && (
        <AppText variant="label" color="secondaryText">
          {t(`alerts.explanations.${status}`)}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xs },
  text: { flexShrink: 1 },
});
