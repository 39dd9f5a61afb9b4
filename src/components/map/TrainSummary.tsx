import { getLine, type TrainPosition } from '@bora/core';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { network } from '@/constants/network';
import { corners, spacing } from '@/constants/theme';
import { useClockValue } from '@/hooks/useClockValue';
import {
  formatNextStop,
  formatSpokenTrain,
  formatTrainDestination,
  getTrainTime,
} from '@/services/map/trainSummary';
import { formatLineTitle } from '@/utils/labels';

/** On a narrower window the text needs the icon's space. */
const MIN_ICON_WINDOW_WIDTH = 350;

const TIME_TEXT_PROPS = {
  countdown: { variant: 'countdownSm', color: 'text' },
  arriving: { variant: 'bodyStrong', color: 'success' },
  held: { variant: 'bodyStrong', color: 'warning' },
} as const;

interface TrainSummaryProps {
  position: TrainPosition;
  /** For a list whose heading names the line. */
  isLineOmitted?: boolean;
}

/** A train's line, direction and next station, which a press opens. */
export const TrainSummary = memo(function TrainSummary({
  position,
  isLineOmitted,
}: TrainSummaryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { colour, textColour } = getLine(network, position.lineId);
  const nextStop = useClockValue((nowMs) => formatNextStop(t, position, nowMs));
  const spokenLabel = useClockValue((nowMs) => formatSpokenTrain(t, position, nowMs));

  return (
    <Touchable
      aria-label={spokenLabel}
      accessibilityHint={t('map.showStation')}
      onPress={() => navigation.navigate('StationDetail', { stationId: position.toStationId })}
      style={styles.row}
    >
      {width / fontScale >= MIN_ICON_WINDOW_WIDTH && (
        <View style={[styles.circle, { backgroundColor: colour }]}>
          <Icon name="subway" size={22} style={{ color: textColour }} />
        </View>
      )}
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText variant="bodyStrong">
            {formatTrainDestination(t, position.destinationId)}
          </AppText>
          <AppText variant="label" color="secondaryText">
            {isLineOmitted ? nextStop : `${formatLineTitle(t, position.lineId)} · ${nextStop}`}
          </AppText>
        </View>
        <NextStopTime position={position} />
      </View>
    </Touchable>
  );
});

function NextStopTime({ position }: TrainSummaryProps) {
  const { t } = useTranslation();
  const time = useClockValue((nowMs) => getTrainTime(t, position, nowMs));
  return time && <AppText {...TIME_TEXT_PROPS[time.kind]}>{time.text}</AppText>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  circle: {
    ...corners.pill,
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  texts: { flexGrow: 1, flexBasis: 125 },
});
