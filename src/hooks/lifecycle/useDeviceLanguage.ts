import { useLocales } from 'expo-localization';
import { useEffect } from 'react';
import { i18n, selectLanguage } from '@/locales/i18n';

/** Android changes the system language without restarting the app. */
export function useDeviceLanguage(): void {
  const language = selectLanguage(useLocales());

  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [language]);
}
