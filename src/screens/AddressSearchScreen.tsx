import { useTranslation } from 'react-i18next';
import { GroupedList } from '@/components/common/GroupedList';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { DeviceLocationRow } from '@/components/places/DeviceLocationRow';
import { PlaceSearchPage } from '@/components/places/PlaceSearchPage';
import type { ScreenProps } from '@/navigation/routes';
import type { Place } from '@/services/places/place';
import { selectAddressOrigin, useOriginStore } from '@/stores/originStore';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';

export function AddressSearchScreen({ navigation }: ScreenProps<'AddressSearch'>) {
  const { t } = useTranslation();
  const addressOrigin = useOriginStore((origin) => origin.addressOrigin);
  const originMode = useSettingsStore((settings) => settings.originMode);
  const isOnboarded = useSettingsStore((settings) => settings.isOnboarded);

  function closeScreen() {
    if (isOnboarded) navigation.goBack();
    else updateSettings({ isOnboarded: true });
  }

  function selectAddress(place: Place) {
    selectAddressOrigin(place);
    closeScreen();
  }

  return (
    <PlaceSearchPage
      title={t('settings.origin.title')}
      fieldLabel={t('settings.origin.fieldLabel')}
      onSelect={selectAddress}
    >
      <GroupedList footnote={t('settings.origin.privacyNote')}>
        <DeviceLocationRow onGranted={closeScreen} />
        {addressOrigin && (
          <ListRow
            leading={<IconTile icon="home" color="indigo" />}
            title={addressOrigin.label}
            isChecked={originMode === 'address'}
            onPress={() => selectAddress(addressOrigin)}
          />
        )}
      </GroupedList>
    </PlaceSearchPage>
  );
}
