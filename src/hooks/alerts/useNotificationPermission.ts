import { useEffect, useState } from 'react';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useDeviceStore } from '@/stores/deviceStore';

/** Each return to the app re-reads the permission, which system settings may have changed. */
export function useNotificationPermission() {
  const { notificationSource } = useDependencies();
  const isForeground = useDeviceStore((device) => device.isForeground);
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    if (!isForeground) return;
    void notificationSource.getPermission().then((permission) => {
      // Android allows a second prompt, so a first refusal reads as `undetermined` again.
      if (permission !== 'undetermined') setIsDenied(permission === 'denied');
    });
  }, [notificationSource, isForeground]);

  async function requestPermission(): Promise<boolean> {
    const isGranted = (await notificationSource.requestPermission()) === 'granted';
    setIsDenied(!isGranted);
    return isGranted;
  }

  return { isDenied, requestPermission };
}
