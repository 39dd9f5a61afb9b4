import { isAlertActive } from '@bora/core';
import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { PillButton } from '@/components/common/PillButton';
import { Touchable } from '@/components/common/Touchable';
import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/alerts/useAnnouncement';
import { getAlertStatus, getTrainStop, type StoredAlert } from '@/services/alerts/storedAlert';
import { cancelAlert, useAlertsStore } from '@/stores/alertsStore';
import { AlertJourney } from './AlertJourney';
import { AlertStatusLabel } from './AlertStatusLabel';
import { AlertSteps } from './AlertSteps';
import { LeaveTime } from './LeaveTime';

/** Follows the stored alert. `initialAlert` stays on screen while a cancelled one slides away. */
export function AlertConfirmation({ initialAlert }: { initialAlert: StoredAlert }) {
  const { t } = useTranslation();
  const sheet = useBottomSheet();
  const alert = useAlertsStore(
    ({ alerts }) => alerts.find(({ id }) => id === initialAlert.id) ?? initialAlert,
  );
  const timeSource = alert.trainId === null ? 'estimate' : 'live';
  const isActive = isAlertActive(alert);
  useAnnouncement(t('alerts.setup.isSet'));

  function cancelAndClose() {
    cancelAlert(alert.id);
    sheet.close();
  }

  return (
    <>
      <AlertJourney {...alert} />
      <Card style={styles.card}>
        <LeaveTime leaveAtMs={Date.parse(alert.leaveAt)} timeSource={timeSource} />
        <AlertSteps {...alert} arrivalMs={getTrainStop(alert).arrivalMs} />
      </Card>
      {isActive ? (
        <Banner
          tone="success"
          icon="checkmark-circle"
          title={t('alerts.setup.isSet')}
          message={t(`alerts.notes.${timeSource}`)}
        />
      ) : (
        <AlertStatusLabel status={getAlertStatus(alert)} />
      )}
      <View>
        <PillButton label={t('common.done')} onPress={() => sheet.close()} />
        {isActive && (
          <Touchable
            aria-label={t('alerts.cancelAlert')}
            onPress={cancelAndClose}
            style={styles.cancelButton}
          >
            <AppText variant="bodyStrong" color="error">
              {t('alerts.cancelAlert')}
            </AppText>
          </Touchable>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  cancelButton: { alignItems: 'center', marginTop: spacing.xs },
});
