import { HOUR_MS } from '@bora/core';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { TimeField } from '@/components/common/TimeField';
import type { TrainChoice } from '@/services/alerts/trainChoice';
import { getNowMs } from '@/services/relay/serverClock';

const HALF_HOUR_MS = HOUR_MS / 2;

type LaterTrainChoice = Exclude<TrainChoice, { kind: 'departure' }>;

interface LaterTrainPickerProps {
  choice: LaterTrainChoice;
  /** The train that `choice` currently gives. The time field starts on the half hour after it. */
  arrivalMs: number | undefined;
  onChange: (choice: LaterTrainChoice) => void;
}

export function LaterTrainPicker({ choice, arrivalMs, onChange }: LaterTrainPickerProps) {
  const { t } = useTranslation();

  function selectKind(kind: LaterTrainChoice['kind']) {
    if (kind === choice.kind) return;
    const timeMs = Math.ceil((arrivalMs ?? getNowMs() + HOUR_MS) / HALF_HOUR_MS) * HALF_HOUR_MS;
    onChange(kind === 'time' ? { kind, timeMs } : { kind });
  }

  return (
    <>
      <SegmentedControl
        label={t('alerts.setup.trainChoice')}
        options={[
          { value: 'nextReachable', label: t('alerts.setup.nextReachable') },
          { value: 'time', label: t('alerts.setup.chooseTime') },
        ]}
        value={choice.kind}
        onChange={selectKind}
      />
      {choice.kind === 'time' && (
        <Card>
          <TimeField
            label={t('alerts.setup.trainTime')}
            valueMs={choice.timeMs}
            onChange={(timeMs) => onChange({ kind: 'time', timeMs })}
          />
        </Card>
      )}
    </>
  );
}
