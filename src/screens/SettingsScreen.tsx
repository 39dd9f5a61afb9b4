import { useTranslation } from 'react-i18next';
import { AlertList } from '@/components/alerts/AlertList';
import { FeedBanner } from '@/components/common/FeedBanner';
import { Page, PageScrollView } from '@/components/common/Page';
import { StorageBanner } from '@/components/common/StorageBanner';
import { TabHeader } from '@/components/common/TabHeader';
import { DataSettings } from '@/components/settings/DataSettings';
import { OriginSettings } from '@/components/settings/OriginSettings';
import { ThemeSettings } from '@/components/settings/ThemeSettings';
import { useSnapshotPolling } from '@/hooks/feed/useSnapshot';

export function SettingsScreen() {
  const { t } = useTranslation();
  useSnapshotPolling('status');
  // The smallest snapshot that tells whether the operator's waiting times are arriving.
  useSnapshotPolling('positions');

  return (
    <Page>
      <PageScrollView>
        <TabHeader title={t('common.tabs.Settings')} />
        <FeedBanner snapshotName="positions" />
        <StorageBanner />
        <AlertList />
        <OriginSettings />
        <ThemeSettings />
        <DataSettings />
      </PageScrollView>
    </Page>
  );
}
