import { View } from 'react-native';

export function ApproachStrip(props: { stationId: string; directionId: string }) {
  return <View key={props.stationId} style={{ height: 44 }} />;
}
