import { MAX_ACTIVE_ALERT_COUNT } from '@bora/core';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { GroupedList } from '@/components/common/GroupedList';
import { PillButton } from '@/components/common/PillButton';
import type { StoredAlert } from '@/services/alerts/storedAlert';
import { AlertRow } from './AlertRow';

export function AlertLimitNotice({ activeAlerts }: { activeAlerts: StoredAlert[] }) {
  const { t } = useTranslation();
  return (
    <>
      <Banner
        icon="notifications"
        title={t('alerts.limit.title', { maxCount: MAX_ACTIVE_ALERT_COUNT })}
        message={t('alerts.limit.message')}
      />
      <GroupedList>
        {activeAlerts.map((alert) => (
          <AlertRow key={alert.id} alert={alert} />
        ))}
      </GroupedList>
      <PillButton disabled icon="notifications" label={t('alerts.setup.setAlert')} />
    </>
  );
}
