import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { GroupedList } from '@/components/common/GroupedList';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { DeviceLocationRow } from '@/components/places/DeviceLocationRow';
import { LocationProblemBanner } from '@/components/places/LocationProblemBanner';
import { StreetsDownloadStatus } from '@/components/places/StreetsDownloadStatus';
import { useOriginStore } from '@/stores/originStore';
import { useSettingsStore } from '@/stores/settingsStore';

export function OriginSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const originMode = useSettingsStore((settings) => settings.originMode);
  const walkingPace = useSettingsStore((settings) => settings.walkingPace);
  const addressLabel = useOriginStore((origin) => origin.addressOrigin?.label);

  return (
    <>
      <GroupedList title={t('settings.origin.title')}>
        <DeviceLocationRow />
        <ListRow
          leading={<IconTile icon="home" color="indigo" />}
          title={t('settings.origin.typedAddress')}
          subtitle={addressLabel}
          value={addressLabel === undefined ? t('settings.origin.notSet') : undefined}
          isChecked={originMode === 'address'}
          hasChevron={originMode !== 'address'}
          onPress={() => navigation.navigate('AddressSearch')}
        />
        <ListRow
          leading={<IconTile icon="walk" color="teal" />}
          title={t('settings.pace.title')}
          value={t(`settings.pace.${walkingPace}`)}
          hasChevron
          onPress={() => navigation.navigate('WalkingPace')}
        />
      </GroupedList>
      {originMode === 'gps' && <LocationProblemBanner />}
      <StreetsDownloadStatus />
    </>
  );
}
