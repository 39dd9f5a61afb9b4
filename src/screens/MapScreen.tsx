import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CircleButton } from '@/components/common/CircleButton';
import { NetworkDiagram } from '@/components/map/diagram/NetworkDiagram';
import { MapFooter } from '@/components/map/MapFooter';
import { MapModeToggle, type MapMode } from '@/components/map/MapModeToggle';
import { MapNotices } from '@/components/map/MapNotices';
import { NetworkMap } from '@/components/map/NetworkMap';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { useSnapshotPolling } from '@/hooks/feed/useSnapshot';
import { useBottomInset } from '@/hooks/useBottomInset';
import type { PressTarget } from '@/services/map/pressTarget';

const NETWORK_VIEWS = { map: NetworkMap, diagram: NetworkDiagram };

export function MapScreen() {
  useSnapshotPolling('positions');
  useSnapshotPolling('status');
  const { t } = useTranslation();
  const navigation = useNavigation();
  const headerTop = useSafeAreaInsets().top + spacing.sm;
  const footerBottom = useBottomInset() + spacing.md;
  const [headerHeight, setHeaderHeight] = useState(MIN_TOUCH_SIZE + spacing.xs);
  const [footerHeight, setFooterHeight] = useState(MIN_TOUCH_SIZE);
  const [mode, setMode] = useState<MapMode>('map');
  const [selectedTrainId, setSelectedTrainId] = useState<string | null>(null);
  const NetworkView = NETWORK_VIEWS[mode];

  function handlePress(target: PressTarget | null) {
    if (target?.kind === 'station') {
      navigation.navigate('StationDetail', { stationId: target.stationId });
    } else {
      setSelectedTrainId(target?.trainId ?? null);
    }
  }

  return (
    <View style={styles.screen}>
      <View
        style={[styles.overlay, { top: headerTop }]}
        onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
      >
        <View style={styles.toolbar}>
          <View style={styles.spacer} />
          <MapModeToggle value={mode} onChange={setMode} />
          <CircleButton
            icon="list"
            label={t('map.trainList.open')}
            onPress={() => navigation.navigate('TrainList')}
          />
        </View>
        <MapNotices />
      </View>
      <NetworkView
        topInset={headerTop + headerHeight}
        bottomInset={footerBottom + footerHeight}
        selectedTrainId={selectedTrainId}
        onPress={handlePress}
      />
      <View
        style={[styles.overlay, { bottom: footerBottom }]}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <MapFooter selectedTrainId={selectedTrainId} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: {
    position: 'absolute',
    zIndex: 1,
    left: spacing.md,
    right: spacing.md,
    pointerEvents: 'box-none',
  },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  // Balances the list button, and gives way to large text.
  spacer: { flex: 1, maxWidth: MIN_TOUCH_SIZE },
});
