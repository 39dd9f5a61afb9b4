import { formatClockTime } from '@bora/core';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { useClockValue } from '@/hooks/useClockValue';
import { getFiredAlertAdvice, type StoredAlert } from '@/services/alerts/storedAlert';
import { formatAdvice } from '@/services/departures/departureLabels';
import { getListedTrainAdvice, type ListedTrain } from '@/services/departures/trainAdvice';
import { isShortTurn } from '@/services/departures/visibleArrivals';
import { formatDuration, formatSpokenDuration, getStationName } from '@/utils/labels';

interface TrainDetailsProps {
  train: ListedTrain;
  alert: StoredAlert | undefined;
}

/** The lines of text beside a train's countdown. */
export function TrainDetails({ train, alert }: TrainDetailsProps) {
  const { t } = useTranslation();
  return (
    <>
      {isShortTurn(train) && (
        <AppText variant="labelStrong" color="warning">
          {t('stations.train.endsAt', { destination: getStationName(train.destinationId) })}
        </AppText>
      )}
      {alert ? <AlertLabel train={train} alert={alert} /> : <AdviceLabel train={train} />}
      {train.isLive && <ArrivalCaption train={train} />}
    </>
  );
}

function AlertLabel({ train, alert }: { train: ListedTrain; alert: StoredAlert }) {
  const { t } = useTranslation();
  const text = useClockValue((nowMs) => {
    const leaveAtMs = Date.parse(alert.leaveAt);
    if (nowMs < leaveAtMs)
      return t('stations.train.alertSet', { time: formatClockTime(leaveAtMs) });

    // Once the train is out of reach from the origin, the rider is taken to be on the way.
    const advice = getFiredAlertAdvice(alert, train.arrivalMs, nowMs);
    const hasAdvice = train.isLive && train.heldSeconds === null && advice.kind !== 'unreachable';
    return hasAdvice ? formatAdvice(t, advice).text : t('stations.train.alertFired');
  });

  return (
    <AppText variant="labelStrong" color="success">
      {text}
    </AppText>
  );
}

function AdviceLabel({ train }: { train: ListedTrain }) {
  const { t } = useTranslation();
  const label = useClockValue((nowMs) => {
    const advice = getListedTrainAdvice(train, nowMs);
    return advice && { ...formatAdvice(t, advice), isReachable: advice.kind !== 'unreachable' };
  });
  if (!label) return null;

  return (
    <AppText
      aria-label={label.spokenText}
      variant={label.isReachable ? 'labelStrong' : 'label'}
      color={label.isReachable ? 'success' : 'secondaryText'}
    >
      {label.text}
    </AppText>
  );
}

/** A held train has no reliable clock time. */
function ArrivalCaption({ train }: { train: ListedTrain }) {
  const { t } = useTranslation();
  const { heldSeconds, arrivalMs, walkSeconds } = train;
  if (heldSeconds === null) {
    return (
      <AppText variant={walkSeconds === null ? 'label' : 'caption'} color="secondaryText">
        {t('common.atTime', { time: formatClockTime(arrivalMs) })}
      </AppText>
    );
  }

  const spokenDuration = formatSpokenDuration(t, heldSeconds);
  return (
    <AppText
      aria-label={t('stations.train.heldDistance', { duration: spokenDuration })}
      variant="label"
      color="secondaryText"
    >
      {t('stations.train.heldDistance', { duration: formatDuration(t, heldSeconds) })}
    </AppText>
  );
}
