import { useTranslation } from 'react-i18next';
import { DetailHeader } from '@/components/common/DetailHeader';
import { EmptyState } from '@/components/common/EmptyState';
import { FeedBanner } from '@/components/common/FeedBanner';
import { GroupedList } from '@/components/common/GroupedList';
import { Page, PageScrollView } from '@/components/common/Page';
import { TrainSummary } from '@/components/map/TrainSummary';
import { network } from '@/constants/network';
import { useSnapshotPolling } from '@/hooks/feed/useSnapshot';
import { useLivePositions } from '@/hooks/map/useLivePositions';
import { listDirectionTrains } from '@/services/map/trainSummary';
import { formatLineTitle, getTerminusName } from '@/utils/labels';

/** The map's trains as a list, for riders who cannot see or tap moving markers. */
export function TrainListScreen() {
  useSnapshotPolling('positions');
  const { t } = useTranslation();
  const positions = useLivePositions();
  const sections = network.directions
    .map(({ id, lineId }) => ({
      title: `${formatLineTitle(t, lineId)} · ${getTerminusName(id)}`,
      trains: listDirectionTrains(positions, id),
    }))
    .filter(({ trains }) => trains.length > 0);

  return (
    <Page>
      <DetailHeader title={t('map.trainList.title')} />
      <PageScrollView>
        <FeedBanner snapshotName="positions" />
        {sections.length === 0 && (
          <EmptyState
            icon="subway"
            title={t('map.noTrains.unavailable')}
            message={t('map.trainList.emptyMessage')}
          />
        )}
        {sections.map(({ title, trains }) => (
          <GroupedList key={title} title={title}>
            {trains.map((position) => (
              <TrainSummary key={position.trainId} position={position} isLineOmitted />
            ))}
          </GroupedList>
        ))}
      </PageScrollView>
    </Page>
  );
}
