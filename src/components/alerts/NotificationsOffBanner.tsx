import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Banner } from '@/components/common/Banner';

export function NotificationsOffBanner() {
  const { t } = useTranslation();
  return (
    <Banner
      icon="notifications-off"
      title={t('alerts.permission.title')}
      message={t('alerts.permission.message')}
      action={{ label: t('common.openSettings'), onPress: () => void Linking.openSettings() }}
    />
  );
}
