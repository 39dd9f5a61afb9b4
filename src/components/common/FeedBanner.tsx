import { useTranslation } from 'react-i18next';
import { useFeedState, type TimestampedSnapshotName } from '@/hooks/feed/useFeedState';
import { useSnapshot } from '@/hooks/feed/useSnapshot';
import { usePastTime } from '@/hooks/usePastTime';
import { Banner } from './Banner';

interface FeedBannerProps {
  /** A snapshot that the screen polls. */
  snapshotName: TimestampedSnapshotName;
}

/** Renders nothing unless the phone is offline or the feed has been down for over 60 s. */
export function FeedBanner({ snapshotName }: FeedBannerProps) {
  const feedState = useFeedState(snapshotName);
  if (feedState !== 'offline' && feedState !== 'down') return null;
  return <OutageBanner snapshotName={snapshotName} cause={feedState} />;
}

function OutageBanner({ snapshotName, cause }: FeedBannerProps & { cause: 'offline' | 'down' }) {
  const { t } = useTranslation();
  const time = usePastTime(useSnapshot(snapshotName, (snapshot) => snapshot.updatedAt));
  const message = time ? t('common.feed.lastUpdated', { time }) : t('common.feed.neverUpdated');

  return (
    <Banner
      icon={cause === 'offline' ? 'cloud-offline' : 'alert-circle'}
      title={t(`common.feed.${cause}`)}
      message={message}
    />
  );
}
