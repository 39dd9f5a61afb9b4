import { getUtcOffsetMs } from '@bora/core';

/** The `Date` header has whole seconds and arrives late, so a smaller change is noise. */
const SKEW_TOLERANCE_MS = 3000;
const DAYLIGHT_SAVING_SEARCH_MS = 2 * 60 * 60 * 1000;
const HORA_PATTERN = /^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)$/;

/** The instant that a row's ETAs count from, on the relay's clock. */
export interface RowTime {
  observedMs: number;
  /** `observedMs` in ISO 8601. */
  observedAt: string;
}

/** Returns a function that estimates how far the operator's clock is ahead of the relay's. */
export function createClockSkewEstimator() {
  let skewMs = 0;
  let previousOperatorTimeMs: number | null = null;

  return function estimateClockSkewMs(operatorTimeMs: number | null, nowMs: number): number {
    // A repeated `Date` is a replayed reply, whose rows must age rather than count as skew.
    if (operatorTimeMs === null || operatorTimeMs === previousOperatorTimeMs) return skewMs;
    previousOperatorTimeMs = operatorTimeMs;

    const measuredSkewMs = Math.ceil((operatorTimeMs - nowMs) / 1000) * 1000;
    if (Math.abs(measuredSkewMs - skewMs) >= SKEW_TOLERANCE_MS) {
      skewMs = Math.abs(measuredSkewMs) < SKEW_TOLERANCE_MS ? 0 : measuredSkewMs;
    }
    return skewMs;
  };
}

/**
 * Returns a parser of one reply's `hora` values (yyyyMMddHHmmss, Lisbon time, no offset). In the
 * repeated autumn hour it takes the reading nearest to `nowMs`.
 */
export function createHoraParser(nowMs: number, clockSkewMs: number) {
  const earlierOffsetMs = getUtcOffsetMs(nowMs + clockSkewMs - DAYLIGHT_SAVING_SEARCH_MS);
  const laterOffsetMs = getUtcOffsetMs(nowMs + clockSkewMs + DAYLIGHT_SAVING_SEARCH_MS);
  // A reply's 111 rows share about ten values.
  const rowTimeByHora = new Map<string, RowTime | undefined>();

  function convertHora(hora: string): RowTime | undefined {
    const localMs = Date.parse(hora.replace(HORA_PATTERN, '$1-$2-$3T$4:$5:$6Z')) - clockSkewMs;
    if (!HORA_PATTERN.test(hora) || Number.isNaN(localMs)) return undefined;

    const firstMs = localMs - earlierOffsetMs;
    const secondMs = localMs - laterOffsetMs;
    const observedMs = Math.abs(firstMs - nowMs) <= Math.abs(secondMs - nowMs) ? firstMs : secondMs;
    return { observedMs, observedAt: new Date(observedMs).toISOString() };
  }

  return function parseHora(hora: string): RowTime | undefined {
    if (!rowTimeByHora.has(hora)) rowTimeByHora.set(hora, convertHora(hora));
    return rowTimeByHora.get(hora);
  };
}
