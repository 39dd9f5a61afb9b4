import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { EmptyState } from '@/components/common/EmptyState';
import { PillButton } from '@/components/common/PillButton';
import type { StationListItem } from '@/services/stations/stationListItems';
import { FavoriteCard } from './FavoriteCard';
import { LineHeader } from './LineHeader';
import { LineStopRow } from './LineStopRow';
import { NearbySkeleton } from './NearbySkeleton';
import { FarOriginPrompt, MissingOriginPrompt } from './OriginPrompt';
import { StationCard } from './StationCard';

export function StationListRow({ item }: { item: StationListItem }) {
  const { t } = useTranslation();
  switch (item.kind) {
    case 'heading':
      return (
        <AppText role="heading" variant="heading">
          {t(`stations.sections.${item.section}`)}
        </AppText>
      );
    case 'favorite':
      return <FavoriteCard stationId={item.stationId} />;
    case 'station':
      return <StationCard stationId={item.stationId} walk={item.walk} />;
    case 'lineHeader':
      return <LineHeader lineId={item.lineId} />;
    case 'lineStop':
      return <LineStopRow lineId={item.lineId} stationId={item.stationId} />;
    case 'noFavorites':
      return <EmptyState icon="star-outline" message={t('stations.noFavorites')} />;
    case 'nearbySkeleton':
      return <NearbySkeleton />;
    case 'originPrompt':
      return <MissingOriginPrompt />;
    case 'farOrigin':
      return <FarOriginPrompt />;
    case 'noMatch':
      return <NoMatch />;
  }
}

function NoMatch() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="search"
      title={t('stations.noMatch.title')}
      message={t('stations.noMatch.message')}
    >
      <PillButton
        variant="secondary"
        label={t('stations.noMatch.planTrip')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Trip' })}
      />
    </EmptyState>
  );
}
