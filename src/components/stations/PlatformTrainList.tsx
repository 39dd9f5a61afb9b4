import { getArrivalTimeMs, type PlatformIds } from '@bora/core';
import { LayoutAnimationConfig } from 'react-native-reanimated';
import { usePlatformArrivals } from '@/hooks/stations/useArrivals';
import { NoTrainsRow } from './NoTrainsRow';
import { TrainRow } from './TrainRow';

interface PlatformTrainListProps extends PlatformIds {
  walkSeconds: number | null;
}

export function PlatformTrainList({ walkSeconds, ...platform }: PlatformTrainListProps) {
  const { arrivals, isLive } = usePlatformArrivals(platform);
  if (arrivals.length === 0) return <NoTrainsRow {...platform} />;

  return (
    <LayoutAnimationConfig skipEntering>
      {arrivals.map((arrival, arrivalIndex) => (
        <TrainRow
          key={arrival.trainId}
          {...platform}
          trainId={arrival.trainId}
          destinationId={arrival.destinationId}
          arrivalMs={getArrivalTimeMs(arrival)}
          heldSeconds={arrival.isHeld ? arrival.etaSeconds : null}
          walkSeconds={walkSeconds}
          isLive={isLive}
          isFirst={arrivalIndex === 0}
        />
      ))}
    </LayoutAnimationConfig>
  );
}
