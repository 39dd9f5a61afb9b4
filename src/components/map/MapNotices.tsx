import { formatClockTime, getNetworkServiceWindow } from '@bora/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FeedBanner } from '@/components/common/FeedBanner';
import { LINE_STATE_ICONS } from '@/components/common/LineBadge';
import { network } from '@/constants/network';
import { corners, shadows, spacing } from '@/constants/theme';
import { useFeedState } from '@/hooks/feed/useFeedState';
import { useLineState } from '@/hooks/feed/useLineState';
import { useSnapshot } from '@/hooks/feed/useSnapshot';
import { useClockValue } from '@/hooks/useClockValue';
import { getLineName } from '@/utils/labels';
import { MapChip } from './MapChip';

/** Says why there are no trains, or which lines are affected. */
export function MapNotices() {
  const { t } = useTranslation();
  switch (useFeedState('positions')) {
    case 'live':
      return (
        <View style={styles.chips}>
          <ServiceChips />
        </View>
      );
    case 'pending':
      return (
        <View style={[styles.chips, styles.loading]}>
          <MapChip icon="subway-outline" label={t('map.noTrains.loading')} />
        </View>
      );
    default:
      return (
        <View style={styles.banner}>
          <FeedBanner snapshotName="positions" />
        </View>
      );
  }
}

function ServiceChips() {
  const { t } = useTranslation();
  const hasTrains = useSnapshot('positions', ({ positions }) => positions.length > 0);
  const openingTimeMs = useClockValue((nowMs) => {
    if (hasTrains) return null;
    const { firstTrainMs } = getNetworkServiceWindow(network, nowMs);
    return nowMs < firstTrainMs ? firstTrainMs : null;
  });

  if (openingTimeMs !== null) {
    const time = formatClockTime(openingTimeMs);
    return <MapChip icon="moon" label={t('map.noTrains.metroClosed', { time })} />;
  }
  return (
    <>
      {!hasTrains && <MapChip icon="subway-outline" label={t('map.noTrains.unavailable')} />}
      {network.lines.map((line) => (
        <LineStateChip key={line.id} lineId={line.id} />
      ))}
    </>
  );
}

function LineStateChip({ lineId }: { lineId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useLineState(lineId);
  if (state !== 'disrupted' && state !== 'closed') return null;

  return (
    <MapChip
      icon={LINE_STATE_ICONS[state].name}
      iconColor={LINE_STATE_ICONS[state].color}
      label={t(`common.lineHeadlines.${state}`, { name: getLineName(t, lineId) })}
      hint={t('map.showStatus')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Status' })}
    />
  );
}

const styles = StyleSheet.create({
  banner: { ...corners.card, ...shadows.floating, marginTop: spacing.sm },
  // Shown only for a moment, so it takes no space that the diagram would move to make.
  loading: { position: 'absolute', top: '100%', width: '100%' },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
