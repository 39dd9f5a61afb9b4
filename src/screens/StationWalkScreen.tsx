import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/common/AppText';
import { BackButton } from '@/components/common/DetailHeader';
import { PillButton } from '@/components/common/PillButton';
import { FloatingPanel } from '@/components/map/FloatingPanel';
import { RouteMap } from '@/components/map/RouteMap';
import { WalkDetails } from '@/components/map/WalkDetails';
import { spacing } from '@/constants/theme';
import { useOrigin } from '@/hooks/origin/useOrigin';
import { useStationWalk } from '@/hooks/origin/useWalks';
import type { ScreenProps } from '@/navigation/routes';
import { getStationName } from '@/utils/labels';

const ESTIMATED_PANEL_HEIGHT = 220;

function getMissingWalkReason(hasOrigin: boolean, isPending: boolean) {
  if (!hasOrigin) return 'noOrigin';
  return isPending ? 'pending' : 'tooFar';
}

export function StationWalkScreen({ route, navigation }: ScreenProps<'StationWalk'>) {
  const { stationId } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const origin = useOrigin();
  const { walk, isPending } = useStationWalk(origin, stationId);
  const [panelHeight, setPanelHeight] = useState(ESTIMATED_PANEL_HEIGHT);
  const panelBottom = Math.max(insets.bottom, spacing.md);

  return (
    <View style={styles.screen}>
      <RouteMap
        rides={[]}
        walkPolylines={walk ? [walk.polyline] : []}
        from={origin}
        to={null}
        bottomInset={panelBottom + panelHeight}
      />
      <View style={[styles.backButton, { top: insets.top + spacing.sm }]}>
        <BackButton />
      </View>
      <View
        style={[styles.footer, { bottom: panelBottom }]}
        onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
      >
        <FloatingPanel style={styles.panel}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <AppText role="heading" variant="subtitle">
              {t('map.walk.title', { station: getStationName(stationId) })}
            </AppText>
            {origin && walk ? (
              <WalkDetails origin={origin} walk={walk} />
            ) : (
              <AppText color="secondaryText">
                {t(`map.walk.${getMissingWalkReason(origin !== null, isPending)}`)}
              </AppText>
            )}
            <PillButton
              variant="secondary"
              label={t('map.walk.changeOrigin')}
              onPress={() => navigation.navigate('AddressSearch')}
            />
          </ScrollView>
        </FloatingPanel>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  backButton: { position: 'absolute', left: spacing.lg },
  footer: { position: 'absolute', left: spacing.md, right: spacing.md, maxHeight: '55%' },
  panel: { flexShrink: 1 },
  content: { gap: spacing.md, padding: spacing.lg },
});
