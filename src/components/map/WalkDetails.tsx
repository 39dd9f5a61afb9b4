import { estimateDescentSeconds, getStation, type Origin, type WalkEstimate } from '@bora/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import type { IconName } from '@/components/common/Icon';
import { IconCircle } from '@/components/common/IconCircle';
import { network } from '@/constants/network';
import { spacing } from '@/constants/theme';
import { formatWalkDistance } from '@/services/map/walkDistance';
import { formatDuration, formatWalkDuration } from '@/utils/labels';

export function WalkDetails({ origin, walk }: { origin: Origin; walk: WalkEstimate }) {
  const { t } = useTranslation();
  const descentSeconds = estimateDescentSeconds(getStation(network, walk.stationId));

  return (
    <>
      <WalkDetailRow
        icon="walk"
        title={t('map.walk.toPlatform', { duration: formatWalkDuration(t, walk) })}
        detail={t('map.walk.summary', {
          distance: formatWalkDistance(t, walk.polyline),
          origin: origin.mode === 'gps' ? t('map.walk.myLocation') : origin.label,
        })}
      />
      {walk.isApproximate ? (
        <WalkDetailRow
          icon="resize"
          title={t('map.walk.straightLine')}
          detail={t('map.walk.noStreetPath')}
        />
      ) : (
        <WalkDetailRow
          icon="enter"
          title={
            walk.entranceName
              ? t('map.walk.entrance', { street: walk.entranceName })
              : t('map.walk.unnamedEntrance')
          }
          detail={t('map.walk.descent', { duration: formatDuration(t, descentSeconds) })}
        />
      )}
    </>
  );
}

function WalkDetailRow({ icon, title, detail }: { icon: IconName; title: string; detail: string }) {
  return (
    <View accessible style={styles.row}>
      <IconCircle icon={icon} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="label" color="secondaryText">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
