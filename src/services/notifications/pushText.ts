import { getPushTextArguments, getPushTextKeys, type PushPayload } from '@bora/core';
import { network } from '@/constants/network';
import { i18n } from '@/locales/i18n';

/** The same text that the system builds from the native strings while the app is closed. */
export function formatPushText(payload: PushPayload): { title: string; body: string } {
  const { titleKey, bodyKey } = getPushTextKeys(payload.kind);
  const [time, terminus, station] = getPushTextArguments(network, payload);
  return {
    title: i18n.t(`notifications.${titleKey}`),
    body: i18n.t(`notifications.${bodyKey}`, { time, terminus, station }),
  };
}
