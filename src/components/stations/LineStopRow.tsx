import { getLine, getStation } from '@bora/core';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { LineBadge } from '@/components/common/LineBadge';
import { Touchable } from '@/components/common/Touchable';
import { network } from '@/constants/network';
import { corners, spacing, type Theme } from '@/constants/theme';
import { useStyleSheet } from '@/hooks/useStyleSheet';
import { getLineDirections, getLineStationIds } from '@/services/stations/lineDirections';
import { getDirectionIcon } from './LineHeader';
import { NextTrain } from './NextTrain';

interface LineStopRowProps {
  lineId: string;
  stationId: string;
}

/** One station on a line's vertical track, with the next train down and up that track. */
export function LineStopRow({ lineId, stationId }: LineStopRowProps) {
  const navigation = useNavigation();
  const styles = useStyleSheet(buildStyles);
  const station = getStation(network, stationId);
  const { colour } = getLine(network, lineId);
  const stationIds = getLineStationIds(lineId);
  const isFirst = stationIds.at(0) === stationId;
  const isLast = stationIds.at(-1) === stationId;

  return (
    <Touchable
      onPress={() => navigation.navigate('StationDetail', { stationId })}
      style={[styles.row, isLast && styles.lastRow]}
    >
      <View style={styles.track}>
        <View style={[styles.segment, !isFirst && { backgroundColor: colour }]} />
        <View style={[styles.stop, { borderColor: colour }]} />
        <View style={[styles.segment, !isLast && { backgroundColor: colour }]} />
      </View>
      <View style={styles.content}>
        <View style={styles.title}>
          <AppText variant="bodyStrong" style={styles.name}>
            {station.name}
          </AppText>
          {station.lineIds.map((id) => id !== lineId && <LineBadge key={id} lineId={id} />)}
        </View>
        <View style={styles.trains}>
          {getLineDirections(lineId).map(
            ({ id: directionId }, directionIndex) =>
              !station.isTerminalFor.includes(directionId) && (
                <View key={directionId} style={styles.train}>
                  <NextTrain stationId={stationId} directionId={directionId} size="compact" />
                  <Icon
                    name={getDirectionIcon(directionIndex)}
                    size={13}
                    color="secondaryText"
                    style={styles.arrow}
                  />
                </View>
              ),
          )}
        </View>
      </View>
    </Touchable>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      gap: spacing.md,
      paddingStart: spacing.lg,
      backgroundColor: colors.surface,
    },
    lastRow: { ...corners.card, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
    track: { width: 30, alignItems: 'center' },
    segment: { flex: 1, width: 5 },
    stop: { ...corners.pill, width: 16, height: 16, marginVertical: -1, borderWidth: 4 },
    content: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
      paddingVertical: spacing.sm,
      paddingEnd: spacing.lg,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.border,
    },
    title: {
      minHeight: 38,
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
    },
    name: { flexShrink: 1 },
    trains: { flexGrow: 1, flexShrink: 1 },
    train: { minHeight: 19, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    arrow: { alignSelf: 'flex-start', marginTop: 3 },
  });
