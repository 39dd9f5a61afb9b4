import { isAlertActive } from '@bora/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/alerts/useAnnouncement';
import { getAlertStatus, getTrainStop, type StoredAlert } from '@/services/alerts/storedAlert';
import { AlertStatusLabel } from './AlertStatusLabel';
import { AlertSteps } from './AlertSteps';
import { LeaveTime } from './LeaveTime';

export function AlertConfirmation({ alert }: { alert: StoredAlert }) {
  const { t } = useTranslation();
  const timeSource = alert.trainId === null ? 'estimate' : 'live';
  useAnnouncement(t('alerts.setup.isSet'));

  return (
    <>
      {isAlertActive(alert) ? (
        <Banner
          tone="success"
          icon="checkmark-circle"
          title={t('alerts.setup.isSet')}
          message={t(`alerts.notes.${timeSource}`)}
        />
      ) : (
        <AlertStatusLabel status={getAlertStatus(alert)} />
      )}
      <Card style={styles.card}>
        <LeaveTime leaveAtMs={Date.parse(alert.leaveAt)} timeSource={timeSource} />
        <AlertSteps {...alert} arrivalMs={getTrainStop(alert).arrivalMs} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
});
