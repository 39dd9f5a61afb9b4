import { summarizeRoute } from '@bora/core';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { FeedBanner } from '@/components/common/FeedBanner';
import { LineNotice } from '@/components/stations/LineNotice';
import { useClockValue } from '@/hooks/useClockValue';
import type { StoredRoute } from '@/stores/routesStore';

export function RouteBanners({ storedRoute }: { storedRoute: StoredRoute }) {
  const { t } = useTranslation();
  const { firstRide, rides } = summarizeRoute(storedRoute.route);
  const hasDeparted = useClockValue((nowMs) => firstRide.startMs < nowMs);
  const lineIds = [...new Set(rides.map(({ lineId }) => lineId))];

  return (
    <>
      <FeedBanner snapshotName="arrivals" />
      {storedRoute.isInterrupted && (
        <Banner icon="close-circle" tone="error" title={t('trip.detail.interrupted')} />
      )}
      {hasDeparted && !storedRoute.isInterrupted && (
        <Banner
          icon="subway"
          tone="info"
          title={t('trip.detail.departed')}
          message={t('trip.detail.departedHint')}
        />
      )}
      {lineIds.map((lineId) => (
        <LineNotice key={lineId} lineId={lineId} />
      ))}
    </>
  );
}
