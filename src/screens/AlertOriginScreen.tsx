import { useTranslation } from 'react-i18next';
import { WalkOriginOptions } from '@/components/alerts/WalkOriginOptions';
import { PlaceSearchPage } from '@/components/places/PlaceSearchPage';
import type { ScreenProps } from '@/navigation/routes';
import type { Place } from '@/services/places/place';

/** Chooses where the walk of one alert starts. */
export function AlertOriginScreen({ navigation, route: { params } }: ScreenProps<'AlertOrigin'>) {
  const { t } = useTranslation();

  function selectWalkOrigin(walkOrigin: Place | undefined) {
    navigation.popTo('AlertSetup', { ...params, walkOrigin });
  }

  return (
    <PlaceSearchPage
      title={t('alerts.setup.walkingFrom')}
      fieldLabel={t('alerts.origin.search')}
      onSelect={selectWalkOrigin}
    >
      <WalkOriginOptions walkOrigin={params.walkOrigin} onSelect={selectWalkOrigin} />
    </PlaceSearchPage>
  );
}
