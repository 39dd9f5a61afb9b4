import { pushPayloadSchema, type PushPayload } from '@bora/core';
import { z } from 'zod';
import { simulatorUrl } from '../serverUrls';

const STORAGE_KEY = 'preview.notifications';

/** What a phone's system would remember. Any field can be overridden in `localStorage`. */
const previewStateSchema = z.object({
  permission: z.enum(['granted', 'undetermined', 'denied']).default('undetermined'),
  token: z.string().optional(),
  shownAlertIds: z.array(z.string()).default([]),
});
type PreviewState = z.infer<typeof previewStateSchema>;

export const pressListeners = new Set<(payload: PushPayload) => void>();

export function readPreviewState(): PreviewState {
  return previewStateSchema.parse(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'));
}

export function updatePreviewState(changes: Partial<PreviewState>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...readPreviewState(), ...changes }));
}

/** The oldest push that the dev relay delivered to this browser and that has not been shown. */
export async function takeNextPush(): Promise<PushPayload | undefined> {
  const { token } = readPreviewState();
  if (!token) return undefined;

  const response = await fetch(`${simulatorUrl}/pushes?token=${encodeURIComponent(token)}`);
  const payloads = z.array(pushPayloadSchema).parse(await response.json());
  const { shownAlertIds } = readPreviewState();
  const payload = payloads.find(({ alertId }) => !shownAlertIds.includes(alertId));
  if (payload) updatePreviewState({ shownAlertIds: [...shownAlertIds, payload.alertId] });
  return payload;
}
