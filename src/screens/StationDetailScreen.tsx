import { findStation, getBoardableDirections, type Station } from '@bora/core';
import { DetailHeader } from '@/components/common/DetailHeader';
import { FeedBanner } from '@/components/common/FeedBanner';
import { Page, PageScrollView } from '@/components/common/Page';
import { StorageBanner } from '@/components/common/StorageBanner';
import { DirectionCard } from '@/components/stations/DirectionCard';
import { FavoriteButton } from '@/components/stations/FavoriteButton';
import { LineNotice } from '@/components/stations/LineNotice';
import { StationNotFound } from '@/components/stations/StationNotFound';
import { WalkRow } from '@/components/stations/WalkRow';
import { network } from '@/constants/network';
import { useSnapshotPolling } from '@/hooks/feed/useSnapshot';
import { useRiderWalk } from '@/hooks/stations/useRiderWalk';
import type { ScreenProps } from '@/navigation/routes';

export function StationDetailScreen({ route }: ScreenProps<'StationDetail'>) {
  const station = findStation(network, route.params.stationId);
  if (!station) return <StationNotFound />;
  return (
    <StationDetail
      key={station.id}
      station={station}
      firstDirectionId={route.params.firstDirectionId}
    />
  );
}

interface StationDetailProps {
  station: Station;
  /** The direction of the alert that opened the screen. */
  firstDirectionId: string | undefined;
}

function StationDetail({ station, firstDirectionId }: StationDetailProps) {
  const directions = [...getBoardableDirections(network, station.id)].sort(
    (left, right) => Number(right.id === firstDirectionId) - Number(left.id === firstDirectionId),
  );
  const riderWalk = useRiderWalk(station.id);
  useSnapshotPolling('arrivals');
  useSnapshotPolling('status');

  return (
    <Page>
      <DetailHeader title={station.name} trailing={<FavoriteButton stationId={station.id} />} />
      <PageScrollView>
        <FeedBanner snapshotName="arrivals" />
        <StorageBanner />
        <WalkRow stationId={station.id} riderWalk={riderWalk} />
        {station.lineIds.map((lineId) => (
          <LineNotice key={lineId} lineId={lineId} />
        ))}
        {directions.map((direction) => (
          <DirectionCard
            key={direction.id}
            stationId={station.id}
            directionId={direction.id}
            walkSeconds={riderWalk.kind === 'current' ? riderWalk.walk.seconds : null}
          />
        ))}
      </PageScrollView>
    </Page>
  );
}
