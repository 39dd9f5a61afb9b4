import { findStation } from '@bora/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GroupedList } from '@/components/common/GroupedList';
import { Icon } from '@/components/common/Icon';
import { IconCircle } from '@/components/common/IconCircle';
import { LineBadge } from '@/components/common/LineBadge';
import { ListRow } from '@/components/common/ListRow';
import { PillButton } from '@/components/common/PillButton';
import { Touchable } from '@/components/common/Touchable';
import { network } from '@/constants/network';
import { spacing } from '@/constants/theme';
import type { Place } from '@/services/places/place';
import { clearRecentPlaces, usePlacesStore, type SavedPlaceName } from '@/stores/placesStore';

export const SAVED_PLACE_ICONS = { home: 'home', work: 'briefcase' } as const;

interface PlaceShortcutsProps {
  onSelect: (place: Place) => void;
}

/** Home, Work and the recent places. */
export function PlaceShortcuts({ onSelect }: PlaceShortcutsProps) {
  return (
    <>
      <GroupedList>
        <SavedPlaceRow name="home" onSelect={onSelect} />
        <SavedPlaceRow name="work" onSelect={onSelect} />
      </GroupedList>
      <RecentPlaces onSelect={onSelect} />
    </>
  );
}

function SavedPlaceRow({ name, onSelect }: PlaceShortcutsProps & { name: SavedPlaceName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const place = usePlacesStore((places) => places[name]);
  const title = t(`trip.places.${name}`);

  // A push, because this row may itself be on a search screen.
  const editPlace = () =>
    navigation.dispatch(StackActions.push('TripPlaceSearch', { field: name }));

  return (
    <View style={styles.savedRow}>
      <View style={styles.savedPlace}>
        <ListRow
          leading={<IconCircle icon={SAVED_PLACE_ICONS[name]} size={32} />}
          title={title}
          subtitle={place?.label ?? t('trip.places.add')}
          trailing={!place && <Icon name="add" color="accent" />}
          onPress={place ? () => onSelect(place) : editPlace}
        />
      </View>
      {place && (
        <Touchable
          aria-label={t('trip.places.edit', { name: title })}
          onPress={editPlace}
          style={styles.editButton}
        >
          <Icon name="pencil" color="secondaryText" size={18} />
        </Touchable>
      )}
    </View>
  );
}

function RecentPlaces({ onSelect }: PlaceShortcutsProps) {
  const { t } = useTranslation();
  const recentPlaces = usePlacesStore((places) => places.recentPlaces);
  if (recentPlaces.length === 0) return null;

  return (
    <>
      <GroupedList title={t('trip.places.recent')}>
        {recentPlaces.map((place) => {
          const station = findStation(network, place.stationId ?? '');
          return (
            <ListRow
              key={`${place.lat},${place.lon}`}
              leading={<IconCircle icon={station ? 'subway' : 'time-outline'} size={32} />}
              title={place.label}
              subtitle={station ? t('common.places.station') : place.neighbourhood}
              trailing={station?.lineIds.map((lineId) => (
                <LineBadge key={lineId} lineId={lineId} />
              ))}
              onPress={() => onSelect(place)}
            />
          );
        })}
      </GroupedList>
      <PillButton
        variant="plain"
        label={t('trip.places.clearRecent')}
        onPress={clearRecentPlaces}
      />
    </>
  );
}

const styles = StyleSheet.create({
  savedRow: { flexDirection: 'row' },
  savedPlace: { flex: 1 },
  editButton: { paddingHorizontal: spacing.lg },
});
