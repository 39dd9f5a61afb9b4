import type { TFunction } from 'i18next';
import type { Tone } from '@/constants/theme';
import { getLineName } from '@/utils/labels';
import type { LineStatus } from './lineStatus';

const NOTICE_TONES = { normal: 'info', disrupted: 'warning', closed: 'error' } as const;

export function getNoticeTone({ state = 'normal' }: LineStatus): Tone {
  return NOTICE_TONES[state];
}

/** The operator writes notices in Portuguese only, so the headline comes from the line's state. */
export function formatNoticeHeadline(
  t: TFunction,
  { lineId, state = 'normal' }: LineStatus,
): string {
  const name = getLineName(t, lineId);
  return state === 'normal'
    ? t('stations.lineNotice', { name })
    : t(`common.lineHeadlines.${state}`, { name });
}
