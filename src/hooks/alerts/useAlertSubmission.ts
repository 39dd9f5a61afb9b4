import { useState } from 'react';
import { useDependencies } from '@/contexts/DependenciesContext';
import type { AlertSetupParams } from '@/navigation/routes';
import type { AlertFailure } from '@/services/alerts/alertFailure';
import type { AlertSchedule } from '@/services/alerts/alertPlan';
import type { StoredAlert } from '@/services/alerts/storedAlert';
import { playErrorHaptic, playSuccessHaptic } from '@/services/haptics/hapticsService';
import { submitAlert, type AlertDraft } from '@/stores/alertSubmission';
import { useNotificationPermission } from './useNotificationPermission';

interface AlertSubmission {
  isSending: boolean;
  isPermissionDenied: boolean;
  failure: AlertFailure | null;
  submitSchedule: (schedule: AlertSchedule) => void;
  clearFailure: () => void;
}

function buildDraft(params: AlertSetupParams, schedule: AlertSchedule): AlertDraft {
  return {
    stationId: params.stationId,
    directionId: params.directionId,
    walkOrigin: params.walkOrigin,
    routeId: params.routeId ?? null,
    trainId: schedule.trainId,
    leaveAt: new Date(schedule.leaveAtMs).toISOString(),
    walkSeconds: schedule.walkSeconds,
    isWalkApproximate: schedule.isWalkApproximate,
    bufferSeconds: schedule.bufferSeconds,
  };
}

export function useAlertSubmission(
  params: AlertSetupParams,
  onCreated: (alert: StoredAlert) => void,
): AlertSubmission {
  const dependencies = useDependencies();
  const { isDenied, requestPermission } = useNotificationPermission();
  const [isSending, setIsSending] = useState(false);
  const [failure, setFailure] = useState<AlertFailure | null>(null);

  async function sendDraft(draft: AlertDraft) {
    if (!(await requestPermission())) return playErrorHaptic();

    const result = await submitAlert(dependencies, draft);
    if (result.status === 'created') {
      playSuccessHaptic();
      onCreated(result.alert);
    } else {
      playErrorHaptic();
      setFailure(result.failure);
    }
  }

  function submitSchedule(schedule: AlertSchedule) {
    setFailure(null);
    setIsSending(true);
    sendDraft(buildDraft(params, schedule))
      .catch(() => setFailure('pushUnavailable'))
      .finally(() => setIsSending(false));
  }

  const clearFailure = () => setFailure(null);
  return { isSending, isPermissionDenied: isDenied, failure, submitSchedule, clearFailure };
}
