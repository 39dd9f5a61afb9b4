import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DetailHeader } from '@/components/common/DetailHeader';
import { EmptyState } from '@/components/common/EmptyState';
import { Page, PageScrollView } from '@/components/common/Page';
import { PillButton } from '@/components/common/PillButton';

export function StationNotFound() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Page>
      <DetailHeader title={t('common.places.station')} />
      <PageScrollView>
        <EmptyState
          icon="help"
          title={t('stations.notFound.title')}
          message={t('stations.notFound.message')}
        >
          <PillButton
            label={t('stations.notFound.showStations')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Stations' }, { pop: true })}
          />
        </EmptyState>
      </PageScrollView>
    </Page>
  );
}
