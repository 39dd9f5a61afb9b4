import { useTranslation } from 'react-i18next';
import { GroupedList } from '@/components/common/GroupedList';
import { IconCircle } from '@/components/common/IconCircle';
import { ListRow } from '@/components/common/ListRow';
import { LocationProblemBanner } from '@/components/places/LocationProblemBanner';
import { useDeviceFixRequest } from '@/hooks/alerts/useDeviceFixRequest';
import { useWalkOriginLabel } from '@/hooks/alerts/useWalkOriginLabel';
import type { Place } from '@/services/places/place';
import { useOriginStore } from '@/stores/originStore';
import { usePlacesStore } from '@/stores/placesStore';
import { useSettingsStore } from '@/stores/settingsStore';

interface WalkOriginOptionsProps {
  /** Undefined stands for the rider's origin, here and in `onSelect`. */
  walkOrigin: Place | undefined;
  onSelect: (walkOrigin: Place | undefined) => void;
}

export function WalkOriginOptions({ walkOrigin, onSelect }: WalkOriginOptionsProps) {
  const { t } = useTranslation();
  const isGpsMode = useSettingsStore((settings) => settings.originMode === 'gps');
  const addressOrigin = useOriginStore((origin) => origin.addressOrigin);
  const { home, work } = usePlacesStore();
  const deviceLabel = t('common.myLocation');
  const { isRequested, isLocating, requestFix } = useDeviceFixRequest(({ lat, lon }) =>
    onSelect(isGpsMode ? undefined : { label: deviceLabel, lat, lon, isDevicePosition: true }),
  );

  const selectedLabel = useWalkOriginLabel(walkOrigin);
  const savedLabels = [deviceLabel, addressOrigin?.label, home?.label, work?.label];
  const otherPlace = savedLabels.includes(selectedLabel) ? null : walkOrigin;
  const options = [
    { name: 'address', icon: 'location', place: addressOrigin },
    { name: 'home', icon: 'home', place: home },
    { name: 'work', icon: 'briefcase', place: work },
    { name: 'chosen', icon: 'pin', place: otherPlace },
  ] as const;

  return (
    <>
      {isRequested && <LocationProblemBanner />}
      <GroupedList title={t('alerts.origin.saved')} footnote={t('alerts.origin.footnote')}>
        <ListRow
          leading={<IconCircle icon="navigate" />}
          title={deviceLabel}
          subtitle={isLocating ? t('alerts.origin.locating') : undefined}
          isChecked={selectedLabel === deviceLabel}
          onPress={() => void requestFix()}
        />
        {options.map(
          ({ name, icon, place }) =>
            place && (
              <ListRow
                key={name}
                leading={<IconCircle icon={icon} />}
                title={t(`alerts.origin.${name}`)}
                subtitle={place.label}
                isChecked={selectedLabel === place.label}
                onPress={() => onSelect(place)}
              />
            ),
        )}
      </GroupedList>
    </>
  );
}
