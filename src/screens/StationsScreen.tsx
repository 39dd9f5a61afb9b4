import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActiveAlertCards } from '@/components/alerts/ActiveAlertCards';
import { FeedBanner } from '@/components/common/FeedBanner';
import { Page } from '@/components/common/Page';
import { SearchField } from '@/components/common/SearchField';
import { StorageBanner } from '@/components/common/StorageBanner';
import { TabHeader } from '@/components/common/TabHeader';
import { MetroClosedBanner } from '@/components/stations/MetroClosedBanner';
import { OriginChip } from '@/components/stations/OriginChip';
import { StationList } from '@/components/stations/StationList';
import { spacing } from '@/constants/theme';
import { useSnapshotPolling } from '@/hooks/feed/useSnapshot';

export function StationsScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  useSnapshotPolling('arrivals');
  useSnapshotPolling('status');

  const header = (
    <View style={styles.header}>
      <TabHeader title={t('common.tabs.Stations')} trailing={<OriginChip />} />
      <SearchField label={t('stations.search')} value={searchText} onChangeText={setSearchText} />
      <FeedBanner snapshotName="arrivals" />
      {query === '' && (
        <>
          <StorageBanner />
          <MetroClosedBanner />
          <ActiveAlertCards />
        </>
      )}
    </View>
  );

  return (
    <Page>
      <StationList query={query} header={header} />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
