import { useAlertSync } from './useAlertSync';
import { useNotificationNavigation } from './useNotificationNavigation';

export function useAlertLifecycle(): void {
  useAlertSync();
  useNotificationNavigation();
}
