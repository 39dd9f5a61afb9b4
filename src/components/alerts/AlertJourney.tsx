import { getDirection } from '@bora/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { LineBadge } from '@/components/common/LineBadge';
import { network } from '@/constants/network';
import { spacing } from '@/constants/theme';
import { getStationName } from '@/utils/labels';

interface AlertJourneyProps {
  stationId: string;
  directionId: string;
  /** The train's last station; defaults to the direction's terminus. */
  destinationId?: string;
}

export function AlertJourney({ stationId, directionId, destinationId }: AlertJourneyProps) {
  const { t } = useTranslation();
  const { lineId, terminusStationId } = getDirection(network, directionId);
  return (
    <View style={styles.journey}>
      <LineBadge lineId={lineId} />
      <AppText style={styles.text}>
        {t('alerts.journey', {
          station: getStationName(stationId),
          destination: getStationName(destinationId ?? terminusStationId),
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  journey: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
