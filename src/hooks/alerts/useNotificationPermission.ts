import { useEffect, useState } from 'react';
import { useDependencies } from '@/contexts/DependenciesContext';
import type { NotificationPermission } from '@/services/notifications/pushDependencies';
import { useDeviceStore } from '@/stores/deviceStore';

/** Each return to the app re-reads the permission, which system settings may have changed. */
export function useNotificationPermission() {
  const { notificationSource } = useDependencies();
  const isForeground = useDeviceStore((device) => device.isForeground);
  const [permission, setPermission] = useState<NotificationPermission>();
  const [hasPrompted, setHasPrompted] = useState(false);

  useEffect(() => {
    if (isForeground) void notificationSource.getPermission().then(setPermission);
  }, [notificationSource, isForeground]);

  async function requestPermission(): Promise<boolean> {
    const result = await notificationSource.requestPermission();
    setPermission(result);
    setHasPrompted(true);
    return result === 'granted';
  }

  const isMissing = permission !== undefined && permission !== 'granted';
  // Android allows a second prompt, so a first refusal reads as `undetermined` again.
  const isDenied = permission === 'denied' || (isMissing && hasPrompted);
  return { isMissing, isDenied, requestPermission };
}
