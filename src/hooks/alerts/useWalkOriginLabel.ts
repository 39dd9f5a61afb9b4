import { useTranslation } from 'react-i18next';
import { useOrigin } from '@/hooks/origin/useOrigin';
import type { Place } from '@/services/places/place';
import { getOriginLabel } from '@/utils/labels';

/** The name of `walkOrigin`, else of the rider's origin; undefined when there is neither. */
export function useWalkOriginLabel(walkOrigin: Place | undefined): string | undefined {
  const { t } = useTranslation();
  const riderOrigin = useOrigin();
  return walkOrigin?.label ?? (riderOrigin ? getOriginLabel(t, riderOrigin) : undefined);
}
