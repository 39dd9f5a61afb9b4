import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CircleButton } from '@/components/common/CircleButton';
import { spacing } from '@/constants/theme';
import { useNetworkCamera } from '@/hooks/map/useNetworkCamera';
import { useTrainFeatures } from '@/hooks/map/useTrainFeatures';
import { useOrigin } from '@/hooks/origin/useOrigin';
import { buildRoutePins } from '@/services/map/routePins';
import { getNetworkGeometry } from '@/services/map/trackGeometry';
import { MapCanvas } from './MapCanvas';
import { MissingLocationNotice } from './MissingLocationNotice';
import type { NetworkViewProps } from './networkViewProps';

/** The geographic view of the Map tab. */
export function NetworkMap({ topInset, bottomInset, selectedTrainId, onPress }: NetworkViewProps) {
  const { t } = useTranslation();
  const origin = useOrigin();
  const trainFeatures = useTrainFeatures();
  const { key, bounds, isAwaitingOrigin, cancelOriginRequest, showNetwork, showOrigin } =
    useNetworkCamera();
  const padding = {
    top: topInset + spacing.sm,
    bottom: bottomInset + spacing.xxxl,
    left: spacing.xxl,
    right: spacing.xxl,
  };

  return (
    <>
      <MapCanvas
        label={t('map.networkLabel')}
        geometry={getNetworkGeometry()}
        pins={buildRoutePins({ from: origin, to: null }, origin)}
        trainFeatures={trainFeatures}
        selectedTrainId={selectedTrainId}
        camera={{ key, bounds, padding }}
        bottomInset={bottomInset}
        onPress={(target) => {
          if (isAwaitingOrigin) cancelOriginRequest();
          onPress(target);
        }}
      />
      <View style={[styles.controls, { bottom: bottomInset + spacing.xl }]}>
        <View style={styles.notice}>{isAwaitingOrigin && <MissingLocationNotice />}</View>
        <View style={styles.buttons}>
          <CircleButton icon="scan-outline" label={t('map.fitNetwork')} onPress={showNetwork} />
          <CircleButton
            icon={origin ? 'navigate' : 'navigate-outline'}
            color="accent"
            label={t(`map.locate.${origin?.mode ?? 'gps'}`)}
            onPress={showOrigin}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  notice: { flex: 1, marginBottom: spacing.xl, pointerEvents: 'box-none' },
  buttons: { gap: spacing.sm },
});
