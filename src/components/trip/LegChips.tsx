import { getLine, type Leg, type RideLeg } from '@bora/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { network } from '@/constants/network';
import { corners, spacing, type Theme } from '@/constants/theme';
import { useStyleSheet } from '@/hooks/useStyleSheet';
import { formatDuration, roundToMinutes } from '@/utils/labels';

/** On a narrower screen a ride drops its unit, so that a route with a transfer fits one row. */
const MIN_WIDTH_FOR_UNITS = 360;

/** A route's walks and rides in one wrapping row. */
export function LegChips({ legs }: { legs: Leg[] }) {
  const styles = useStyleSheet(buildStyles);
  const visibleLegs = legs.filter(
    ({ type, seconds }) => type === 'ride' || (type === 'walk' && seconds > 0),
  );
  return (
    <View style={styles.row}>
      {visibleLegs.map((leg, legIndex) => (
        <View key={`${leg.type} ${leg.fromId}`} style={styles.step}>
          {legIndex > 0 && <Icon name="chevron-forward" color="secondaryText" size={12} />}
          {leg.type === 'ride' ? <RideChip ride={leg} /> : <WalkChip seconds={leg.seconds} />}
        </View>
      ))}
    </View>
  );
}

export function WalkChip({ seconds }: { seconds: number }) {
  const styles = useStyleSheet(buildStyles);
  return (
    <View style={styles.chip}>
      <Icon name="walk" size={15} />
      <AppText variant="label">{roundToMinutes(seconds)}</AppText>
    </View>
  );
}

function RideChip({ ride }: { ride: RideLeg }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(buildStyles);
  const { colour, textColour, shortName } = getLine(network, ride.lineId);
  const hasUnit = useWindowDimensions().width >= MIN_WIDTH_FOR_UNITS;
  const textStyle = { color: textColour };
  return (
    <View style={[styles.chip, { backgroundColor: colour }]}>
      <AppText variant="labelStrong" style={textStyle}>
        {shortName}
      </AppText>
      <AppText variant="caption" style={textStyle}>
        {hasUnit ? formatDuration(t, ride.seconds) : roundToMinutes(ride.seconds)}
      </AppText>
      {ride.isDisrupted && <Icon name="warning" size={12} style={textStyle} />}
    </View>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 2, rowGap: spacing.xs },
    step: { flexDirection: 'row', alignItems: 'center', gap: 2 },
    chip: {
      ...corners.pill,
      alignSelf: 'flex-start',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 3,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      backgroundColor: colors.control,
    },
  });
