import type { PushGateway, PushPayload } from '@bora/core';

/** `undetermined` can still be requested; `denied` changes only in system settings. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface NotificationSource {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Also reports the press that launched the app. Returns the function that stops the watch. */
  watchPresses(onPress: (payload: PushPayload) => void): () => void;
}

export interface PushDependencies {
  pushGateway: Pick<PushGateway, 'register'>;
  notificationSource: NotificationSource;
}
