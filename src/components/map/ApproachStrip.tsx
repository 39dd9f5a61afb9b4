import { getDirection, getLine } from '@bora/core';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { network } from '@/constants/network';
import { corners, spacing } from '@/constants/theme';
import { useSnapshotPolling } from '@/hooks/feed/useSnapshot';
import { selectApproachWindow } from '@/services/map/approachWindow';
import { getStationName } from '@/utils/labels';
import { ApproachTrains, APPROACH_TRAIN_SIZE, TARGET_RING_SIZE } from './ApproachTrains';

const DOT_SIZE = 8;

interface ApproachStripProps {
  stationId: string;
  directionId: string;
}

/**
 * The last stations before `stationId`, with the trains on their way, for a line-coloured
 * background. Screen readers skip it, because the departures beside it say the same.
 */
export function ApproachStrip({ stationId, directionId }: ApproachStripProps) {
  useSnapshotPolling('positions');
  const { width, fontScale } = useWindowDimensions();
  const direction = getDirection(network, directionId);
  const { colour, textColour } = getLine(network, direction.lineId);
  const approach = selectApproachWindow(direction, stationId, width / fontScale);
  const lastIndex = approach.stationIds.length - 1;

  return (
    <View aria-hidden style={styles.strip}>
      <View style={styles.track}>
        <View
          style={[
            styles.rail,
            approach.targetIndex === lastIndex && styles.endingRail,
            { backgroundColor: textColour },
          ]}
        />
        {approach.stationIds.map((id) => (
          <View
            key={id}
            style={[
              id === stationId ? styles.ring : styles.dot,
              { borderColor: textColour, backgroundColor: colour },
            ]}
          />
        ))}
        <ApproachTrains direction={direction} approach={approach} />
      </View>
      <View style={styles.names}>
        {approach.stationIds.map((id, index) => (
          <AppText
            key={id}
            variant={id === stationId ? 'captionStrong' : 'caption'}
            numberOfLines={2}
            style={[
              styles.name,
              index === 0 && styles.firstName,
              index === lastIndex && styles.lastName,
              { color: textColour },
            ]}
          >
            {getStationName(id)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

/** Negative margins give a mark no width, so that its centre lies exactly on the track's scale. */
function createMarkStyle(size: number, borderWidth: number) {
  return { ...corners.pill, width: size, height: size, marginHorizontal: -size / 2, borderWidth };
}

const styles = StyleSheet.create({
  strip: { gap: 2 },
  track: {
    height: APPROACH_TRAIN_SIZE.height,
    marginHorizontal: spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  rail: {
    ...corners.pill,
    position: 'absolute',
    left: -spacing.xl,
    right: -spacing.xl,
    height: 3,
    opacity: 0.4,
  },
  endingRail: { right: 0 },
  dot: createMarkStyle(DOT_SIZE, DOT_SIZE / 2),
  ring: createMarkStyle(TARGET_RING_SIZE, 3),
  names: { flexDirection: 'row' },
  name: { flex: 5, fontSize: 11, lineHeight: 13, textAlign: 'center' },
  firstName: { flex: 4, textAlign: 'left' },
  lastName: { flex: 4, textAlign: 'right' },
});
