import { DEFAULT_BUFFER_SECONDS, isAlertActive, MAX_ACTIVE_ALERT_COUNT } from '@bora/core';
import { useState } from 'react';
import { useAlertPlan } from '@/hooks/alerts/useAlertPlan';
import { useAlertSubmission } from '@/hooks/alerts/useAlertSubmission';
import type { AlertSetupParams } from '@/navigation/routes';
import type { StoredAlert } from '@/services/alerts/storedAlert';
import type { TrainChoice } from '@/services/alerts/trainChoice';
import { useAlertsStore } from '@/stores/alertsStore';
import { AlertFormButton } from './AlertFormButton';
import { AlertFormNotice } from './AlertFormNotice';
import { AlertJourney } from './AlertJourney';
import { AlertLimitNotice } from './AlertLimitNotice';
import { AlertPlanCard } from './AlertPlanCard';
import { BufferPicker } from './BufferPicker';
import { LaterTrainPicker } from './LaterTrainPicker';
import { WalkOriginRow } from './WalkOriginRow';

interface AlertFormProps {
  params: AlertSetupParams;
  onCreated: (alert: StoredAlert) => void;
}

export function AlertForm({ params, onCreated }: AlertFormProps) {
  const [choice, setChoice] = useState<TrainChoice>(
    params.departure ? { kind: 'departure', ...params.departure } : { kind: 'nextReachable' },
  );
  const [bufferSeconds, setBufferSeconds] = useState(DEFAULT_BUFFER_SECONDS);
  const plan = useAlertPlan(params, choice, bufferSeconds);
  const submission = useAlertSubmission(params, onCreated);
  const activeAlerts = useAlertsStore(({ alerts }) => alerts).filter(isAlertActive);
  const schedule = 'leaveAtMs' in plan ? plan : undefined;
  const journey = <AlertJourney {...params} destinationId={schedule?.destinationId} />;

  function changeChoice(newChoice: TrainChoice) {
    submission.clearFailure();
    setChoice(newChoice);
  }

  // The store holds a new alert a moment before `onCreated` replaces this form.
  if (activeAlerts.length >= MAX_ACTIVE_ALERT_COUNT && !submission.isSending) {
    return (
      <>
        {journey}
        <AlertLimitNotice activeAlerts={activeAlerts} />
      </>
    );
  }

  const hasOrigin = plan.kind !== 'noOrigin';
  return (
    <>
      {journey}
      {hasOrigin && choice.kind !== 'departure' && (
        <LaterTrainPicker choice={choice} arrivalMs={schedule?.arrivalMs} onChange={changeChoice} />
      )}
      <AlertPlanCard plan={plan} />
      {hasOrigin && <WalkOriginRow params={params} plan={plan} />}
      {hasOrigin && <BufferPicker bufferSeconds={bufferSeconds} onChange={setBufferSeconds} />}
      <AlertFormNotice plan={plan} submission={submission} />
      <AlertFormButton
        params={params}
        plan={plan}
        submission={submission}
        onChoiceChange={changeChoice}
      />
    </>
  );
}
