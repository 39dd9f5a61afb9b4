import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { useLocationRequest } from '@/hooks/origin/useLocationRequest';
import { openLocationSettings } from '@/services/location/locationSettings';
import { useLocationStore } from '@/stores/locationStore';
import { useSettingsStore } from '@/stores/settingsStore';

export function DeviceLocationRow({ onGranted }: { onGranted?: () => void }) {
  const { t } = useTranslation();
  const isSelected = useSettingsStore((settings) => settings.originMode === 'gps');
  const status = useLocationStore((location) => location.status);
  const requestLocation = useLocationRequest();
  const isBlocked = status === 'denied' || status === 'servicesOff';

  async function handlePress() {
    const access = await requestLocation();
    if (access === 'granted') onGranted?.();
    else if (isBlocked) await openLocationSettings(access);
  }

  return (
    <ListRow
      leading={<IconTile icon="navigate" color="blue" />}
      title={t('settings.origin.deviceLocation')}
      value={isBlocked || status === 'undetermined' ? t('settings.origin.off') : undefined}
      isChecked={isSelected}
      onPress={() => void handlePress()}
    />
  );
}
