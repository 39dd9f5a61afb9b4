import { formatClockTime } from '@bora/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { useReachableTrain } from '@/hooks/stations/useReachableTrain';
import { useRiderWalk } from '@/hooks/stations/useRiderWalk';
import { useClockValue } from '@/hooks/useClockValue';
import { formatAdvice } from '@/services/departures/departureLabels';
import { getTrainAdvice } from '@/services/departures/trainAdvice';
import { getStationName } from '@/utils/labels';
import { StationCard } from './StationCard';

interface ReachableTrainLabelProps {
  stationId: string;
  walkSeconds: number;
}

interface LeaveLabelProps {
  arrivalMs: number;
  destinationId: string;
  walkSeconds: number;
}

export function FavoriteCard({ stationId }: { stationId: string }) {
  const { kind, walk } = useRiderWalk(stationId);
  return (
    <StationCard stationId={stationId} walk={walk}>
      {kind === 'current' && (
        <ReachableTrainLabel stationId={stationId} walkSeconds={walk.seconds} />
      )}
    </StationCard>
  );
}

function ReachableTrainLabel({ stationId, walkSeconds }: ReachableTrainLabelProps) {
  const train = useReachableTrain(stationId, walkSeconds);
  if (!train) return null;
  const { arrivalMs, destinationId } = train;
  return (
    <LeaveLabel arrivalMs={arrivalMs} destinationId={destinationId} walkSeconds={walkSeconds} />
  );
}

const LeaveLabel = memo(function LeaveLabel(props: LeaveLabelProps) {
  const { arrivalMs, destinationId, walkSeconds } = props;
  const { t } = useTranslation();
  const { text, spokenText } = useClockValue((nowMs) =>
    formatAdvice(t, getTrainAdvice(arrivalMs, walkSeconds, nowMs)),
  );
  const train = { time: formatClockTime(arrivalMs), destination: getStationName(destinationId) };

  return (
    <AppText
      aria-label={t('stations.advice.forTrain', { advice: spokenText, ...train })}
      variant="labelStrong"
      color="success"
    >
      {t('stations.advice.forTrain', { advice: text, ...train })}
    </AppText>
  );
});
