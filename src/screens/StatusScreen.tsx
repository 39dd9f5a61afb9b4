import { RefreshControl } from 'react-native';
import { FeedBanner } from '@/components/common/FeedBanner';
import { Page, PageScrollView } from '@/components/common/Page';
import { LineStatusCard } from '@/components/status/LineStatusCard';
import { StatusHeader } from '@/components/status/StatusHeader';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useFeedState } from '@/hooks/feed/useFeedState';
import { useSnapshot } from '@/hooks/feed/useSnapshot';
import { useStatusPolling } from '@/hooks/status/useStatusPolling';
import { listLineStatuses, summarizeStatuses } from '@/services/status/lineStatus';

const UNKNOWN_STATUSES = listLineStatuses({ updatedAt: null, lines: [], notices: [] });

export function StatusScreen() {
  const { colors } = useAppTheme();
  const { isRefreshing, refreshStatus } = useStatusPolling();
  const statuses = useSnapshot('status', listLineStatuses) ?? UNKNOWN_STATUSES;
  // The operator serves line states and train times separately, and either can fail alone.
  const bannerSnapshotName = useFeedState('status') === 'live' ? 'positions' : 'status';

  return (
    <Page>
      <PageScrollView
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshStatus}
            tintColor={colors.secondaryText}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
          />
        }
      >
        <StatusHeader
          summary={summarizeStatuses(statuses)}
          isRefreshing={isRefreshing}
          onRefresh={refreshStatus}
        />
        <FeedBanner snapshotName={bannerSnapshotName} />
        {statuses.map((status) => (
          <LineStatusCard key={status.lineId} status={status} />
        ))}
      </PageScrollView>
    </Page>
  );
}
