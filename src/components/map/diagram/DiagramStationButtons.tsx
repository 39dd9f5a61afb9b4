import { getStation } from '@bora/core';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { network } from '@/constants/network';
import type { DiagramGeometry } from '@/services/map/diagram/diagramGeometry';
import { formatLineTitle } from '@/utils/labels';

const ACTIVATE_ACTIONS = [{ name: 'activate' }];

/**
 * One screen reader element per label. Labels are closer together than a touch target, so
 * ordinary taps go to the diagram, which picks the nearest station.
 */
export const DiagramStationButtons = memo(function DiagramStationButtons({
  stations,
}: Pick<DiagramGeometry, 'stations'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return stations.map(({ id: stationId, name, labelBox: { x, y, width, height } }) => {
    const lineTitles = getStation(network, stationId).lineIds.map((id) => formatLineTitle(t, id));
    const openStation = () => navigation.navigate('StationDetail', { stationId });
    return (
      <View
        key={stationId}
        accessible
        role="button"
        aria-label={[name, ...lineTitles].join(', ')}
        // TalkBack sends the action, and VoiceOver the tap.
        accessibilityActions={ACTIVATE_ACTIONS}
        onAccessibilityAction={openStation}
        onAccessibilityTap={openStation}
        style={[styles.button, { left: x, top: y, width, height }]}
      />
    );
  });
});

const styles = StyleSheet.create({ button: { position: 'absolute' } });
