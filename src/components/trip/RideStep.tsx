import { getDirection, getLine, type RideLeg } from '@bora/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { LineBadge } from '@/components/common/LineBadge';
import { Touchable } from '@/components/common/Touchable';
import { network } from '@/constants/network';
import { spacing } from '@/constants/theme';
import { isShortTurn } from '@/services/departures/visibleArrivals';
import {
  formatDuration,
  formatLineTitle,
  formatSpokenDuration,
  getStationName,
} from '@/utils/labels';
import { joinDetails } from './routeLabels';
import { TimelineRow, TimelineStop } from './TimelineRow';

export function RideStep({ ride }: { ride: RideLeg }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { terminusStationId } = getDirection(network, ride.directionId);
  const passedStationIds = ride.stationIds.slice(1, -1);
  const isExpandable = passedStationIds.length > 0;
  const towards = t('trip.detail.towards', { name: getStationName(terminusStationId) });
  const stopCount = t('trip.detail.stops', { count: ride.stationIds.length - 1 });
  const warnings = joinDetails([
    ride.source === 'scheduled' && t('trip.route.scheduled'),
    ride.isHeld && t('trip.route.held'),
    ride.isLastTrain && t('trip.route.lastTrain'),
    isShortTurn(ride) && t('trip.detail.shortTurn', { name: getStationName(ride.destinationId) }),
  ]);

  return (
    <TimelineRow
      timeMs={ride.startMs}
      title={getStationName(ride.fromId)}
      trackColor={getLine(network, ride.lineId).colour}
    >
      <Touchable
        aria-label={[
          formatLineTitle(t, ride.lineId),
          towards,
          stopCount,
          formatSpokenDuration(t, ride.seconds),
        ].join(', ')}
        aria-expanded={isExpandable ? isExpanded : undefined}
        disabled={!isExpandable}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <View style={styles.line}>
          <LineBadge lineId={ride.lineId} />
          <AppText variant="label" style={styles.text}>
            {towards}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText variant="label" color="secondaryText" style={styles.text}>
            {joinDetails([stopCount, formatDuration(t, ride.seconds)])}
          </AppText>
          {isExpandable && (
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="accent" size={14} />
          )}
        </View>
      </Touchable>
      {warnings !== '' && (
        <AppText variant="label" color="warning">
          {warnings}
        </AppText>
      )}
      {isExpanded &&
        passedStationIds.map((id) => <TimelineStop key={id} name={getStationName(id)} />)}
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 3 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
