import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { GroupedList } from '@/components/common/GroupedList';
import { IconCircle } from '@/components/common/IconCircle';
import { ListRow } from '@/components/common/ListRow';
import { PillButton } from '@/components/common/PillButton';
import { LocationProblemBanner } from '@/components/places/LocationProblemBanner';
import { PlaceSearchPage } from '@/components/places/PlaceSearchPage';
import { PlaceShortcuts, SAVED_PLACE_ICONS } from '@/components/trip/PlaceShortcuts';
import { useLocationRequest } from '@/hooks/origin/useLocationRequest';
import { useOrigin } from '@/hooks/origin/useOrigin';
import type { ScreenProps } from '@/navigation/routes';
import type { Place } from '@/services/places/place';
import { useOriginStore } from '@/stores/originStore';
import {
  addRecentPlace,
  setSavedPlace,
  usePlacesStore,
  type SavedPlaceName,
} from '@/stores/placesStore';
import { updateTrip, type TripEndpoint } from '@/stores/tripStore';
import { getOriginLabel } from '@/utils/labels';

export function TripPlaceSearchScreen({ route }: ScreenProps<'TripPlaceSearch'>) {
  const { field } = route.params;
  return field === 'from' || field === 'to' ? (
    <EndpointSearch field={field} />
  ) : (
    <SavedPlaceSearch name={field} />
  );
}

function EndpointSearch({ field }: { field: 'from' | 'to' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const origin = useOrigin();
  const requestLocation = useLocationRequest();

  function selectEndpoint(endpoint: TripEndpoint) {
    updateTrip({ [field]: endpoint });
    navigation.goBack();
  }

  function selectSuggestion(place: Place) {
    addRecentPlace(place);
    selectEndpoint(place);
  }

  async function selectOrigin() {
    if (origin || (await requestLocation()) === 'granted') selectEndpoint('origin');
  }

  return (
    <PlaceSearchPage
      includesStations
      title={t(`trip.search.${field}`)}
      fieldLabel={t('trip.search.fieldLabel')}
      onSelect={selectSuggestion}
    >
      <GroupedList>
        <ListRow
          leading={<IconCircle icon="navigate" size={32} />}
          title={origin ? getOriginLabel(t, origin) : t('common.myLocation')}
          onPress={() => void selectOrigin()}
        />
      </GroupedList>
      {!origin && <LocationProblemBanner />}
      <PlaceShortcuts onSelect={selectEndpoint} />
    </PlaceSearchPage>
  );
}

function SavedPlaceSearch({ name }: { name: SavedPlaceName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const savedPlace = usePlacesStore((places) => places[name]);
  const addressOrigin = useOriginStore((origin) => origin.addressOrigin);

  function savePlace(place: Place | null) {
    setSavedPlace(name, place);
    navigation.goBack();
  }

  return (
    <PlaceSearchPage
      includesStations
      title={t(`trip.search.${name}`)}
      fieldLabel={t('trip.search.fieldLabel')}
      onSelect={savePlace}
    >
      {addressOrigin && (
        <GroupedList>
          <ListRow
            leading={<IconCircle icon="location" size={32} />}
            title={addressOrigin.label}
            subtitle={t('settings.origin.typedAddress')}
            onPress={() => savePlace(addressOrigin)}
          />
        </GroupedList>
      )}
      <EmptyState
        icon={SAVED_PLACE_ICONS[name]}
        title={savedPlace?.label}
        message={t('trip.places.privacyNote')}
      >
        {savedPlace && (
          <PillButton
            variant="plain"
            label={t('trip.places.remove', { name: t(`trip.places.${name}`) })}
            onPress={() => savePlace(null)}
          />
        )}
      </EmptyState>
    </PlaceSearchPage>
  );
}
