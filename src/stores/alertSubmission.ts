import type { AlertRequest } from '@bora/core';
import { classifyRelayError, type AlertFailure } from '@/services/alerts/alertFailure';
import { createAlertId, postAlert } from '@/services/alerts/alertService';
import type { StoredAlert } from '@/services/alerts/storedAlert';
import type { PushDependencies } from '@/services/notifications/pushDependencies';
import type { RelayClient } from '@/services/relay/relayClient';
import { getNowMs } from '@/services/relay/serverClock';
import { removeUnconfirmedRequest, saveAlert, saveUnconfirmedRequest } from './alertsStore';
import { useSettingsStore } from './settingsStore';

export type AlertDraft = Omit<StoredAlert, 'id' | 'state' | 'createdAt' | 'isCancelPending'>;

type SubmissionResult =
  { status: 'created'; alert: StoredAlert } | { status: 'failed'; failure: AlertFailure };

interface SubmissionDependencies extends Pick<PushDependencies, 'pushGateway'> {
  relayClient: RelayClient;
}

/** Lists each field, because the rest of the draft must never leave the phone. */
function buildAlertRequest(draft: AlertDraft, pushToken: string): AlertRequest {
  return {
    id: createAlertId(),
    installId: useSettingsStore.getState().installId,
    stationId: draft.stationId,
    directionId: draft.directionId,
    trainId: draft.trainId,
    leaveAt: draft.leaveAt,
    walkSeconds: draft.walkSeconds,
    bufferSeconds: draft.bufferSeconds,
    pushToken,
  };
}

/** Stores the alert on the phone only after the relay has accepted it. */
export async function submitAlert(
  { relayClient, pushGateway }: SubmissionDependencies,
  draft: AlertDraft,
): Promise<SubmissionResult> {
  const pushToken = await pushGateway.register().catch(() => null);
  if (pushToken === null) return { status: 'failed', failure: 'pushUnavailable' };

  const sentAtMs = getNowMs();
  if (Date.parse(draft.leaveAt) < sentAtMs) return { status: 'failed', failure: 'unreachable' };

  const request = buildAlertRequest(draft, pushToken);
  // Saved first, so that the relay's copy is rolled back even if the app is killed meanwhile.
  saveUnconfirmedRequest({ alertId: request.id, sentAtMs, isInFlight: true });
  try {
    const { id, state } = await postAlert(relayClient, request);
    if (request.installId !== useSettingsStore.getState().installId) {
      throw new Error('installId was deleted while the request was in flight');
    }
    const alert = { ...draft, id, state, createdAt: new Date(sentAtMs).toISOString() };
    saveAlert(alert);
    removeUnconfirmedRequest(id);
    return { status: 'created', alert };
  } catch (error) {
    const failure = classifyRelayError(error);
    if (failure === 'relayUnavailable') {
      saveUnconfirmedRequest({ alertId: request.id, sentAtMs, isInFlight: false });
    } else {
      removeUnconfirmedRequest(request.id);
    }
    return { status: 'failed', failure };
  }
}
