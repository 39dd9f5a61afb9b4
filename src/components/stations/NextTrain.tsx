import type { PlatformIds } from '@bora/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { usePlatformArrivals } from '@/hooks/stations/useArrivals';
import { useNoTrainsReason } from '@/hooks/stations/useServiceHours';
import { formatNoTrainsReason } from '@/services/departures/departureLabels';
import { isShortTurn } from '@/services/departures/visibleArrivals';
import { getStationName, getTerminusName } from '@/utils/labels';
import { ArrivalTime, type TimeSize } from './ArrivalTime';
import { Skeleton } from '@/components/common/Skeleton';

interface NextTrainProps extends PlatformIds {
  size: TimeSize;
}

/** The wait for one platform's next train, or the reason that there is none. */
export function NextTrain(props: NextTrainProps) {
  return (
    <View style={styles.column}>
      <NextTrainLabel {...props} />
    </View>
  );
}

function NextTrainLabel({ size, ...platform }: NextTrainProps) {
  const { t } = useTranslation();
  const { arrivals, isLive } = usePlatformArrivals(platform);
  const [arrival] = arrivals;
  if (!arrival) return <NoTrainsLabel {...platform} />;

  return (
    <>
      <ArrivalTime arrival={arrival} isLive={isLive} size={size} />
      {isShortTurn(arrival) && (
        <AppText variant="caption" color="warning" style={styles.text}>
          {t('stations.train.endsAt', { destination: getStationName(arrival.destinationId) })}
        </AppText>
      )}
    </>
  );
}

function NoTrainsLabel(platform: PlatformIds) {
  const { t } = useTranslation();
  const reason = useNoTrainsReason(platform);
  const text = formatNoTrainsReason(t, reason);
  const destination = getTerminusName(platform.directionId);

  return (
    <View accessible aria-label={t('stations.train.spoken', { destination, time: text })}>
      {reason.kind === 'loading' ? (
        <Skeleton width={44} height={14} />
      ) : (
        <AppText variant="label" color="secondaryText" style={styles.text}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end' },
  text: { textAlign: 'right' },
});
