import { isAlertActive, MAX_ACTIVE_ALERT_COUNT } from '@bora/core';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { GroupedList } from '@/components/common/GroupedList';
import { useAlertCancellation } from '@/hooks/alerts/useAlertCancellation';
import { useAlertsStore } from '@/stores/alertsStore';
import { AlertRow } from './AlertRow';

export function AlertLimitNotice() {
  const cancelAlert = useAlertCancellation();
  const { t } = useTranslation();
  const activeAlerts = useAlertsStore(({ alerts }) => alerts).filter(isAlertActive);
  return (
    <>
      <Banner
        icon="notifications"
        title={t('alerts.limit.title', { maxCount: MAX_ACTIVE_ALERT_COUNT })}
        message={t('alerts.limit.message')}
      />
      <GroupedList>
        {activeAlerts.map((alert) => (
          <AlertRow key={alert.id} alert={alert} onCancel={cancelAlert} />
        ))}
      </GroupedList>
    </>
  );
}
