import { getDirection } from '@bora/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { LineBadge } from '@/components/common/LineBadge';
import { network } from '@/constants/network';
import { spacing } from '@/constants/theme';
import { useTripDestination } from '@/hooks/alerts/useTripDestination';
import { getStationName } from '@/utils/labels';

interface AlertJourneyProps {
  stationId: string;
  directionId: string;
  /** The train's last station; defaults to the direction's terminus. */
  destinationId?: string;
  routeId?: string | null;
}

export function AlertJourney({
  stationId,
  directionId,
  destinationId,
  routeId,
}: AlertJourneyProps) {
  const { t } = useTranslation();
  const { lineId, terminusStationId } = getDirection(network, directionId);
  const tripDestination = useTripDestination(routeId);

  return (
    <View style={styles.journey}>
      <LineBadge lineId={lineId} />
      <View style={styles.texts}>
        <AppText>
          {t('alerts.journey', {
            station: getStationName(stationId),
            destination: getStationName(destinationId ?? terminusStationId),
          })}
        </AppText>
        {tripDestination !== undefined && (
          <AppText variant="label" color="secondaryText">
            {t('alerts.setup.trip', { destination: tripDestination })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  journey: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});
