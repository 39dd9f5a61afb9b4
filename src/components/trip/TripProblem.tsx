import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { PillButton } from '@/components/common/PillButton';
import { useTripPlace } from '@/hooks/trip/useTripPlace';
import { createStationPlace } from '@/services/places/place';
import { findNearestStation } from '@/services/walks/walkService';
import { updateTrip } from '@/stores/tripStore';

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
  const place = useTripPlace(field);
  const isOutOfRange = problem === 'startOutOfRange' || problem === 'destinationOutOfRange';
  const nearestStation = isOutOfRange && place ? findNearestStation(place) : undefined;

  return (
    <EmptyState
      icon={icon}
      title={t(`trip.problems.${problem}.title`)}
      message={t(`trip.problems.${problem}.message`)}
    >
      {nearestStation && (
        <PillButton
          label={t('trip.problems.useNearest', { station: nearestStation.name })}
          onPress={() => updateTrip({ [field]: createStationPlace(nearestStation) })}
        />
      )}
      <PillButton
        variant={nearestStation ? 'plain' : 'secondary'}
        label={t(`trip.fields.${field}.choose`)}
        onPress={() => navigation.navigate('TripPlaceSearch', { field })}
      />
    </EmptyState>
  );
}
