import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { openLocationSettings } from '@/services/location/locationSettings';
import { useLocationStore } from '@/stores/locationStore';

/** Renders nothing unless the location is denied, off, imprecise or not arriving. */
export function LocationProblemBanner() {
  const { t } = useTranslation();
  const status = useLocationStore((location) => location.status);
  if (status === 'ready' || status === 'locating' || status === 'undetermined') return null;

  const settingsAction =
    status === 'unavailable'
      ? undefined
      : {
          label: t('common.openSettings'),
          onPress: () => void openLocationSettings(status),
        };
  return (
    <Banner
      icon="navigate-circle"
      title={t(`common.location.${status}.title`)}
      message={t(`common.location.${status}.message`)}
      action={settingsAction}
    />
  );
}
