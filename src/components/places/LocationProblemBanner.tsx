import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { openLocationSettings } from '@/services/location/locationSettings';
import { selectLocationProblem, useLocationStore } from '@/stores/locationStore';

/** Renders nothing unless the location is denied, off, imprecise or not arriving. */
export function LocationProblemBanner() {
  const { t } = useTranslation();
  const problem = useLocationStore(selectLocationProblem);
  if (!problem) return null;

  const action =
    problem === 'unavailable'
      ? undefined
      : { label: t('common.openSettings'), onPress: () => void openLocationSettings(problem) };
  return (
    <Banner
      icon="navigate-circle"
      title={t(`common.location.${problem}.title`)}
      message={t(`common.location.${problem}.message`)}
      action={action}
    />
  );
}
