import {
  formatClockTime,
  getDirection,
  getLine,
  getServiceWindow,
  type PlatformIds,
} from '@bora/core';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Touchable } from '@/components/common/Touchable';
import { ApproachStrip } from '@/components/map/ApproachStrip';
import { network } from '@/constants/network';
import { spacing } from '@/constants/theme';
import { useLineState } from '@/hooks/feed/useLineState';
import { useClockValue } from '@/hooks/useClockValue';
import { formatLineTitle, getTerminusName } from '@/utils/labels';
import { PlatformTrainList } from './PlatformTrainList';

const AnimatedCard = Animated.createAnimatedComponent(Card);

interface DirectionCardProps extends PlatformIds {
  /** Null hides the advice on when to leave. */
  walkSeconds: number | null;
}

export const DirectionCard = memo(function DirectionCard(props: DirectionCardProps) {
  const { walkSeconds, ...platform } = props;
  const lineState = useLineState(getDirection(network, platform.directionId).lineId);
  return (
    <AnimatedCard layout={LinearTransition} style={styles.card}>
      <DirectionHeader {...platform} />
      <PlatformTrainList {...platform} walkSeconds={lineState === 'closed' ? null : walkSeconds} />
      <DirectionFooter {...platform} />
    </AnimatedCard>
  );
});

function DirectionHeader({ stationId, directionId }: PlatformIds) {
  const { t } = useTranslation();
  const line = getLine(network, getDirection(network, directionId).lineId);
  const textStyle = { color: line.textColour };
  return (
    <View style={[styles.header, { backgroundColor: line.colour }]}>
      <View style={styles.splitRow}>
        <AppText role="heading" variant="heading" style={textStyle}>
          {getTerminusName(directionId)}
        </AppText>
        <AppText variant="label" style={textStyle}>
          {formatLineTitle(t, line.id)}
        </AppText>
      </View>
      <ApproachStrip stationId={stationId} directionId={directionId} />
    </View>
  );
}

function DirectionFooter({ stationId, directionId }: PlatformIds) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastTrainMs = useClockValue(
    (nowMs) => getServiceWindow(network, stationId, directionId, nowMs).lastTrainMs,
  );

  return (
    <Animated.View layout={LinearTransition} style={[styles.splitRow, styles.footer]}>
      <AppText variant="label" color="secondaryText">
        {t('stations.lastTrain', { time: formatClockTime(lastTrainMs) })}
      </AppText>
      <Touchable
        aria-label={t('stations.laterTrainTo', { destination: getTerminusName(directionId) })}
        onPress={() => navigation.navigate('AlertSetup', { stationId, directionId })}
      >
        <AppText variant="bodyStrong" color="accent">
          {t('stations.laterTrain')}
        </AppText>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  header: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  splitRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  footer: { paddingHorizontal: spacing.lg },
});
