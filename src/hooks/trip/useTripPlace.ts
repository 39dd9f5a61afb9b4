import { useTranslation } from 'react-i18next';
import { useOrigin } from '@/hooks/origin/useOrigin';
import type { Place } from '@/services/places/place';
import { useTripStore } from '@/stores/tripStore';
import { getOriginLabel } from '@/utils/labels';

/** The place in a field of the trip; null while it is empty or the origin is unknown. */
export function useTripPlace(field: 'from' | 'to'): Place | null {
  const { t } = useTranslation();
  const origin = useOrigin();
  const endpoint = useTripStore((trip) => trip[field]);
  if (endpoint !== 'origin') return endpoint;
  if (!origin) return null;
  const { lat, lon, mode } = origin;
  return { label: getOriginLabel(t, origin), lat, lon, isDevicePosition: mode === 'gps' };
}
