import { StyleSheet, View } from 'react-native';
import { tileColors } from '@/constants/theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  color: keyof typeof tileColors;
}

export function IconTile({ icon, color }: IconTileProps) {
  return (
    <View style={[styles.tile, { backgroundColor: tileColors[color] }]}>
      <Icon name={icon} color="onFill" size={17} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 28,
    height: 28,
    borderRadius: 7,
    borderCurve: 'continuous',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
