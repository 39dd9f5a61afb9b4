import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WalkOriginOptions } from '@/components/alerts/WalkOriginOptions';
import { DetailHeader } from '@/components/common/DetailHeader';
import { Page, PageScrollView } from '@/components/common/Page';
import { SearchField } from '@/components/common/SearchField';
import { PlaceSuggestions } from '@/components/places/PlaceSuggestions';
import type { ScreenProps } from '@/navigation/routes';
import type { Place } from '@/services/places/place';

/** Chooses where the walk of one alert starts. */
export function AlertOriginScreen({ navigation, route: { params } }: ScreenProps<'AlertOrigin'>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  function selectWalkOrigin(walkOrigin: Place | undefined) {
    navigation.popTo('AlertSetup', { ...params, walkOrigin });
  }

  return (
    <Page>
      <DetailHeader title={t('alerts.setup.walkingFrom')} />
      <PageScrollView>
        <SearchField label={t('alerts.origin.search')} value={query} onChangeText={setQuery} />
        {query.trim() === '' ? (
          <WalkOriginOptions walkOrigin={params.walkOrigin} onSelect={selectWalkOrigin} />
        ) : (
          <PlaceSuggestions query={query} onSelect={selectWalkOrigin} />
        )}
      </PageScrollView>
    </Page>
  );
}
