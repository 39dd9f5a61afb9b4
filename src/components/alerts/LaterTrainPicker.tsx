import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { TimeField } from '@/components/common/TimeField';
import { createTimeChoice, type TrainChoice } from '@/services/alerts/trainChoice';
import { getNowMs } from '@/services/relay/serverClock';

type LaterTrainChoice = Exclude<TrainChoice, { kind: 'departure' }>;

interface LaterTrainPickerProps {
  choice: LaterTrainChoice;
  onChange: (choice: TrainChoice) => void;
}

export function LaterTrainPicker({ choice, onChange }: LaterTrainPickerProps) {
  const { t } = useTranslation();

  function selectKind(kind: LaterTrainChoice['kind']) {
    if (kind === choice.kind) return;
    onChange(kind === 'time' ? createTimeChoice(getNowMs()) : { kind });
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
