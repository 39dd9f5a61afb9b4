import { getBoardableDirections, type WalkEstimate } from '@bora/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { LineBadge } from '@/components/common/LineBadge';
import { Touchable } from '@/components/common/Touchable';
import { network } from '@/constants/network';
import { spacing } from '@/constants/theme';
import {
  formatSpokenDuration,
  formatWalkDuration,
  getStationName,
  getTerminusName,
} from '@/utils/labels';
import { NextTrain } from './NextTrain';

interface StationCardProps {
  stationId: string;
  walk: WalkEstimate | null;
  /** Shown between the station's name and its directions. */
  children?: ReactNode;
}

/** It sets no accessibility label, so that the system joins those of its children. */
export function StationCard({ stationId, walk, children }: StationCardProps) {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('StationDetail', { stationId })}>
      <Card style={styles.card}>
        <View style={styles.titleLine}>
          <AppText variant="heading" style={styles.name}>
            {getStationName(stationId)}
          </AppText>
          {walk && <WalkDuration walk={walk} />}
        </View>
        {children}
        {getBoardableDirections(network, stationId).map(({ id: directionId, lineId }) => (
          <View key={directionId} style={styles.directionRow}>
            <View style={styles.direction}>
              <LineBadge lineId={lineId} />
              <AppText aria-hidden style={styles.name}>
                {getTerminusName(directionId)}
              </AppText>
            </View>
            <NextTrain stationId={stationId} directionId={directionId} size="small" />
          </View>
        ))}
      </Card>
    </Touchable>
  );
}

function WalkDuration({ walk }: { walk: WalkEstimate }) {
  const { t } = useTranslation();
  return (
    <View style={styles.walk}>
      <Icon name="walk" size={15} color="secondaryText" />
      <AppText
        aria-label={t('stations.walk.spoken', { duration: formatSpokenDuration(t, walk.seconds) })}
        variant="label"
        color="secondaryText"
      >
        {formatWalkDuration(t, walk)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
  walk: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  directionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  direction: {
    minHeight: 26,
    alignSelf: 'flex-start',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
