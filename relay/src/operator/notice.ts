import { createHash } from 'node:crypto';
import { NETWORK_TIME_ZONE, normalizeText, type LineState, type Notice } from '@bora/core';
import { DateTime } from 'luxon';

const NOTICE_ID_LENGTH = 16;
/** Matches "desde as 17:05" and "desde as 17h05" after `normalizeText`. */
const START_TIME_PATTERN = /\bdesde as? ([01]?\d|2[0-3])[ h]([0-5]\d)/;
/** A start time this little in the future is today's, rounded up, rather than yesterday's. */
const START_TIME_TOLERANCE_MS = 10 * 60_000;

/** The operator's notices have no title. These are in Portuguese, like the text. */
const TITLE_BY_STATE: Record<LineState, string> = {
  normal: 'Aviso',
  disrupted: 'Circulação condicionada',
  closed: 'Circulação interrompida',
};
const STRIKE_TITLE = 'Greve';

/** The latest occurrence of the clock time that the text names, else `nowMs`. */
function parseStartTimeMs(normalizedText: string, nowMs: number): number {
  const match = START_TIME_PATTERN.exec(normalizedText);
  if (!match) return nowMs;

  const startTime = DateTime.fromMillis(nowMs + START_TIME_TOLERANCE_MS, {
    zone: NETWORK_TIME_ZONE,
  })
    .set({ hour: Number(match[1]), minute: Number(match[2]) })
    .startOf('minute');
  const isYesterday = startTime.toMillis() > nowMs + START_TIME_TOLERANCE_MS;
  return (isYesterday ? startTime.minus({ days: 1 }) : startTime).toMillis();
}

export function createNotice(
  lineId: string,
  state: LineState,
  text: string,
  nowMs: number,
): Notice {
  const normalizedText = normalizeText(text);
  return {
    id: createHash('sha256').update(`${lineId}\n${text}`).digest('hex').slice(0, NOTICE_ID_LENGTH),
    lineIds: [lineId],
    title: /\bgreve\b/.test(normalizedText) ? STRIKE_TITLE : TITLE_BY_STATE[state],
    body: text,
    startsAt: new Date(parseStartTimeMs(normalizedText, nowMs)).toISOString(),
    endsAt: null,
  };
}
