import type { PressTarget } from '@/services/map/pressTarget';

/** Shared by the two views of the Map tab. */
export interface NetworkViewProps {
  /** The heights that controls cover. */
  topInset: number;
  bottomInset: number;
  selectedTrainId: string | null;
  onPress: (target: PressTarget | null) => void;
}
