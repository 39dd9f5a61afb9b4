import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { useLivePositions } from '@/hooks/map/useLivePositions';
import { FloatingPanel } from './FloatingPanel';
import { LineLegend } from './LineLegend';
import { TrainSummary } from './TrainSummary';

/** The selected train for as long as it is live, otherwise the legend. */
export function MapFooter({ selectedTrainId }: { selectedTrainId: string | null }) {
  const [position] = useLivePositions(({ trainId }) => trainId === selectedTrainId);
  if (!position) return <LineLegend />;
  return (
    <FloatingPanel style={styles.panel}>
      <TrainSummary position={position} />
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({ panel: { paddingVertical: spacing.xs } });
