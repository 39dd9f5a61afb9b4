import { isAlertActive, MAX_ACTIVE_ALERT_COUNT } from '@bora/core';
import { useTranslation } from 'react-i18next';
import { GroupedList } from '@/components/common/GroupedList';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { useAlertCancellation } from '@/hooks/alerts/useAlertCancellation';
import { useAlertsStore } from '@/stores/alertsStore';
import { AlertRow } from './AlertRow';
import { RevokedPermissionBanner } from './RevokedPermissionBanner';

/** The active alerts, then those that were not delivered. */
export function AlertList() {
  const cancelAlert = useAlertCancellation();
  const { t } = useTranslation();
  const alerts = useAlertsStore((state) => state.alerts);
  const activeAlerts = alerts.filter(isAlertActive);
  const undeliveredAlerts = alerts.filter(({ state }) => state === 'missed' || state === 'failed');
  const listedAlerts = [...activeAlerts, ...undeliveredAlerts];
  const counts = { activeCount: activeAlerts.length, maxCount: MAX_ACTIVE_ALERT_COUNT };
  const isEmpty = listedAlerts.length === 0;

  return (
    <>
      <RevokedPermissionBanner />
      <GroupedList
        title={isEmpty ? t('alerts.list.title') : t('alerts.list.titleWithCount', counts)}
      >
        {listedAlerts.map((alert) => (
          <AlertRow key={alert.id} alert={alert} onCancel={cancelAlert} />
        ))}
        {isEmpty && (
          <ListRow
            leading={<IconTile icon="notifications" color="grey" />}
            title={t('alerts.list.emptyTitle')}
            subtitle={t('alerts.list.emptyMessage')}
          />
        )}
      </GroupedList>
    </>
  );
}
