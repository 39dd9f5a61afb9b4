import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { PillButton } from '@/components/common/PillButton';

/** Each problem's icon, and the field whose change may solve it. */
const PROBLEMS = {
  noStart: { icon: 'navigate', field: 'from' },
  startOutOfRange: { icon: 'walk', field: 'from' },
  destinationOutOfRange: { icon: 'walk', field: 'to' },
  samePlace: { icon: 'flag', field: 'to' },
  noRoute: { icon: 'trail-sign', field: 'to' },
} as const;

export function TripProblem({ problem }: { problem: keyof typeof PROBLEMS }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, field } = PROBLEMS[problem];
  return (
    <EmptyState
      icon={icon}
      title={t(`trip.problems.${problem}.title`)}
      message={t(`trip.problems.${problem}.message`)}
    >
      <PillButton
        variant="secondary"
        label={t(`trip.fields.${field}.choose`)}
        onPress={() => navigation.navigate('TripPlaceSearch', { field })}
      />
    </EmptyState>
  );
}
