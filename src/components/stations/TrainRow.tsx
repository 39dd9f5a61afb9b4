import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn, FadeOut, LinearTransition } from 'react-native-reanimated';
import { Divider } from '@/components/common/Divider';
import { spacing } from '@/constants/theme';
import { useFiredTrainAlert, useTrainAlert } from '@/hooks/alerts/useTrainAlert';
import { usePlatformArrivals } from '@/hooks/stations/useArrivals';
import type { ListedTrain } from '@/services/departures/trainAdvice';
import { ArrivalTime } from './ArrivalTime';
import { TrainAlertButton } from './TrainAlertButton';
import { TrainDetails } from './TrainDetails';

const COLUMN_WIDTH = 100;

interface TrainRowProps extends ListedTrain {
  isFirst: boolean;
}

/** Its props omit `fetchedAt`, so a poll that confirms the train's time does not re-render it. */
export const TrainRow = memo(function TrainRow({ isFirst, ...train }: TrainRowProps) {
  const { fontScale } = useWindowDimensions();
  const firedAlert = useFiredTrainAlert(train);
  const alert = useTrainAlert(train) ?? firedAlert;

  return (
    <Animated.View entering={FadeIn} exiting={FadeOut} layout={LinearTransition}>
      <View style={styles.row}>
        <View style={styles.columns}>
          <View style={styles.time}>
            <TrainTime {...train} isFirst={isFirst} />
          </View>
          <View style={[styles.details, { flexBasis: COLUMN_WIDTH * fontScale }]}>
            <TrainDetails train={train} alert={alert} />
          </View>
        </View>
        <TrainAlertButton train={train} hasAlert={alert !== undefined} />
      </View>
      <Divider startInset={spacing.lg} />
    </Animated.View>
  );
});

function TrainTime({ stationId, directionId, trainId, isFirst }: TrainRowProps) {
  const { arrivals, isLive } = usePlatformArrivals({ stationId, directionId });
  const arrival = arrivals.find((candidate) => candidate.trainId === trainId);
  if (!arrival) return null;
  return <ArrivalTime arrival={arrival} isLive={isLive} size={isFirst ? 'large' : 'medium'} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
    paddingVertical: spacing.xs,
  },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  time: { minWidth: COLUMN_WIDTH },
  details: { flexGrow: 1, flexShrink: 1 },
});
