import { formatClockTime, type TripObstacle } from '@bora/core';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { getLineName, getStationName } from '@/utils/labels';
import { LineNoticeBanner } from './LineNoticeBanner';

export function ObstacleBanner({ obstacle }: { obstacle: TripObstacle }) {
  const { t } = useTranslation();
  switch (obstacle.kind) {
    case 'linesUnavailable':
      return obstacle.lineIds.map((lineId) => <LineNoticeBanner key={lineId} lineId={lineId} />);
    case 'metroClosed':
      return (
        <Banner
          icon="moon"
          tone="info"
          title={t('trip.obstacles.metroClosed')}
          message={t('trip.obstacles.metroClosedHint', {
            time: formatClockTime(obstacle.firstTrainMs),
          })}
        />
      );
    case 'missedConnection':
      return (
        <Banner
          icon="moon"
          title={t('trip.obstacles.missedConnection')}
          message={t('trip.obstacles.missedConnectionHint', {
            line: getLineName(t, obstacle.lineId),
            station: getStationName(obstacle.stationId),
          })}
        />
      );
    case 'arrivesLate':
      return (
        <Banner
          icon="time"
          title={t('trip.obstacles.arrivesLate')}
          message={t('trip.obstacles.arrivesLateHint')}
        />
      );
  }
}
