import { formatClockTime } from '@bora/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { corners } from '@/constants/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useClockValue } from '@/hooks/useClockValue';
import { getListedTrainAdvice, type ListedTrain } from '@/services/departures/trainAdvice';
import { getStationName } from '@/utils/labels';

const APPEARANCES = {
  set: { icon: 'notifications', content: 'onFill', fill: 'accentFill' },
  suggested: { icon: 'notifications-outline', content: 'accent', fill: 'accentTint' },
  plain: { icon: 'notifications-outline', content: 'secondaryText', fill: 'surface' },
} as const;

interface TrainAlertButtonProps {
  train: ListedTrain;
  hasAlert: boolean;
}

/** Always enabled: Alert setup explains why a train cannot have an alert. */
export function TrainAlertButton({ train, hasAlert }: TrainAlertButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const { stationId, directionId, trainId, arrivalMs, destinationId } = train;
  const unsetAppearance = useClockValue((nowMs) =>
    getListedTrainAdvice(train, nowMs)?.kind === 'leaveLater' ? 'suggested' : 'plain',
  );
  const { icon, content, fill } = APPEARANCES[hasAlert ? 'set' : unsetAppearance];

  return (
    <Touchable
      aria-label={t('stations.train.alertButton', {
        time: formatClockTime(arrivalMs),
        destination: getStationName(destinationId),
      })}
      aria-selected={hasAlert}
      onPress={() =>
        navigation.navigate('AlertSetup', {
          stationId,
          directionId,
          departure: { trainId, arrivalMs },
        })
      }
      style={styles.button}
    >
      <View style={[styles.circle, { backgroundColor: colors[fill] }]}>
        <Icon name={icon} color={content} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  circle: {
    ...corners.pill,
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
