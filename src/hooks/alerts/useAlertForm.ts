import { DEFAULT_BUFFER_SECONDS, isAlertActive, MAX_ACTIVE_ALERT_COUNT } from '@bora/core';
import { useState } from 'react';
import type { AlertSetupParams } from '@/navigation/routes';
import type { StoredAlert } from '@/services/alerts/storedAlert';
import type { TrainChoice } from '@/services/alerts/trainChoice';
import { useAlertsStore } from '@/stores/alertsStore';
import { useDeviceStore } from '@/stores/deviceStore';
import { useAlertPlan } from './useAlertPlan';
import { useAlertSubmission } from './useAlertSubmission';

export type AlertForm = ReturnType<typeof useAlertForm>;

/** The rider's choices on Alert setup, the plan that they give, and its submission. */
export function useAlertForm(params: AlertSetupParams, onCreated: (alert: StoredAlert) => void) {
  const [choice, setChoice] = useState<TrainChoice>(
    params.departure ? { kind: 'departure', ...params.departure } : { kind: 'nextReachable' },
  );
  const [bufferSeconds, setBufferSeconds] = useState(DEFAULT_BUFFER_SECONDS);
  const plan = useAlertPlan(params, choice, bufferSeconds);
  const submission = useAlertSubmission(params, onCreated);
  const isOnline = useDeviceStore((device) => device.isOnline);
  const activeCount = useAlertsStore(({ alerts }) => alerts.filter(isAlertActive).length);

  function changeChoice(newChoice: TrainChoice) {
    submission.clearFailure();
    setChoice(newChoice);
  }

  return {
    params,
    choice,
    changeChoice,
    bufferSeconds,
    setBufferSeconds,
    plan,
    submission,
    isOnline,
    // The store holds this form's own alert a moment before `onCreated` runs.
    isLimitReached: activeCount >= MAX_ACTIVE_ALERT_COUNT && !submission.isSending,
  };
}
