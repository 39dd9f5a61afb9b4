import { useTranslation } from 'react-i18next';
import { useDeviceStore } from '@/stores/deviceStore';
import { saveLocalData } from '@/stores/localData';
import { Banner } from './Banner';

/** Renders nothing unless a write to the phone's storage has failed. */
export function StorageBanner() {
  const { t } = useTranslation();
  const hasUnsavedData = useDeviceStore((device) => device.unsavedKeys.length > 0);
  if (!hasUnsavedData) return null;

  return (
    <Banner
      tone="error"
      icon="save"
      title={t('common.storageFull.title')}
      message={t('common.storageFull.message')}
      action={{ label: t('common.retry'), onPress: saveLocalData }}
    />
  );
}
