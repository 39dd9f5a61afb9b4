import { formatClockTime } from '@bora/core';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { useReopeningMs } from '@/hooks/stations/useServiceHours';

/** Renders nothing unless the metro is closed for the night. */
export function MetroClosedBanner() {
  const { t } = useTranslation();
  const reopeningMs = useReopeningMs();
  if (reopeningMs === null) return null;

  return (
    <Banner
      tone="info"
      icon="moon"
      title={t('stations.metroClosed')}
      message={t('stations.firstTrain', { time: formatClockTime(reopeningMs) })}
    />
  );
}
