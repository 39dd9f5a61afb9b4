import { searchStations, type AddressMatch } from '@bora/core';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { GroupedList } from '@/components/common/GroupedList';
import { IconCircle } from '@/components/common/IconCircle';
import { LineBadge } from '@/components/common/LineBadge';
import { ListRow } from '@/components/common/ListRow';
import { network } from '@/constants/network';
import { useAddressMatches } from '@/hooks/origin/useAddressMatches';
import { createAddressPlace, createStationPlace, type Place } from '@/services/places/place';
import { StreetsDownloadStatus } from './StreetsDownloadStatus';

const MAX_STATION_COUNT = 3;

const PRECISION_ICONS = {
  exact: 'location',
  interpolated: 'location-outline',
  street: 'trail-sign-outline',
  place: 'business-outline',
} as const;

interface PlaceSuggestionsProps {
  query: string;
  includesStations?: boolean;
  onSelect: (place: Place) => void;
}

/** Matches for `query`, "Address not found", or the street download that the search waits for. */
export function PlaceSuggestions({ query, includesStations, onSelect }: PlaceSuggestionsProps) {
  const { t } = useTranslation();
  const matches = useAddressMatches(query);
  const stations =
    includesStations && query.trim() !== ''
      ? searchStations(network, query).slice(0, MAX_STATION_COUNT)
      : [];
  const hasSuggestions = stations.length > 0 || Boolean(matches?.length);

  if (matches && !hasSuggestions) {
    return (
      <EmptyState
        icon="search"
        title={t('common.places.notFound')}
        message={t('common.places.notFoundHint')}
      />
    );
  }
  return (
    <>
      {hasSuggestions && (
        <GroupedList>
          {stations.map((station) => (
            <ListRow
              key={station.id}
              leading={<IconCircle icon="subway" size={32} />}
              title={station.name}
              subtitle={t('common.places.station')}
              trailing={station.lineIds.map((lineId) => (
                <LineBadge key={lineId} lineId={lineId} />
              ))}
              onPress={() => onSelect(createStationPlace(station))}
            />
          ))}
          {matches?.map((match) => (
            <AddressRow
              key={`${match.label}@${match.lat},${match.lon}`}
              match={match}
              onSelect={onSelect}
            />
          ))}
        </GroupedList>
      )}
      <StreetsDownloadStatus />
    </>
  );
}

interface AddressRowProps {
  match: AddressMatch;
  onSelect: (place: Place) => void;
}

function AddressRow({ match, onSelect }: AddressRowProps) {
  const { t } = useTranslation();
  const place = createAddressPlace(match);
  const precision = t(`common.places.precision.${match.precision}`);
  return (
    <ListRow
      leading={<IconCircle icon={PRECISION_ICONS[match.precision]} size={32} />}
      title={place.label}
      subtitle={place.neighbourhood ? `${place.neighbourhood} · ${precision}` : precision}
      onPress={() => onSelect(place)}
    />
  );
}
