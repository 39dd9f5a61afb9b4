import { useTranslation } from 'react-i18next';
import { useClockValue } from '@/hooks/useClockValue';
import { formatPastTime } from '@/utils/pastTime';

/** The clock time of `isoTime`, with its day once that is no longer today. */
export function usePastTime(isoTime: string | null | undefined): string | null {
  const { t } = useTranslation();
  return useClockValue((nowMs) => (isoTime ? formatPastTime(t, Date.parse(isoTime), nowMs) : null));
}
