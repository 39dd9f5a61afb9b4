import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import type { TimedWalk } from '@/services/trip/tripPlan';
import { WalkChip } from './LegChips';
import { OptionCard } from './OptionCard';
import { calculateClockSeconds, joinDetails } from './routeLabels';

interface WalkCardProps {
  walk: TimedWalk;
  isSelected: boolean;
  onPress: () => void;
}

export function WalkCard({ walk, isSelected, onPress }: WalkCardProps) {
  const { t } = useTranslation();
  const endMs = walk.startMs + walk.seconds * 1000;
  const details = joinDetails([
    t('trip.route.walkingFaster'),
    walk.isApproximate && t('trip.route.approximateWalk'),
  ]);
  return (
    <OptionCard
      startMs={walk.startMs}
      endMs={endMs}
      spokenDetails={details}
      isSelected={isSelected}
      onPress={onPress}
    >
      <WalkChip seconds={calculateClockSeconds(walk.startMs, endMs)} />
      <AppText variant="labelStrong" color="success">
        {details}
      </AppText>
    </OptionCard>
  );
}
