import { NETWORK_TIME_ZONE } from '@bora/core';
import { IANAZone } from 'luxon';

/** The `Date` header has whole seconds and arrives late, so a smaller change is noise. */
const SKEW_TOLERANCE_MS = 3000;
const DAYLIGHT_SAVING_SEARCH_MS = 2 * 60 * 60 * 1000;
const HORA_PATTERN = /^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)$/;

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
 * Returns a parser of `hora` (yyyyMMddHHmmss, Lisbon time, no offset) to epoch ms, or to NaN when
 * invalid. In the repeated autumn hour it takes the reading nearest to `operatorNowMs`.
 */
export function createHoraParser(operatorNowMs: number) {
  const zone = IANAZone.create(NETWORK_TIME_ZONE);
  const earlierOffsetMs = zone.offset(operatorNowMs - DAYLIGHT_SAVING_SEARCH_MS) * 60_000;
  const laterOffsetMs = zone.offset(operatorNowMs + DAYLIGHT_SAVING_SEARCH_MS) * 60_000;

  return function parseHora(hora: string): number {
    if (!HORA_PATTERN.test(hora)) return NaN;
    const localMs = Date.parse(hora.replace(HORA_PATTERN, '$1-$2-$3T$4:$5:$6Z'));
    const firstMs = localMs - earlierOffsetMs;
    const secondMs = localMs - laterOffsetMs;
    return Math.abs(firstMs - operatorNowMs) <= Math.abs(secondMs - operatorNowMs)
      ? firstMs
      : secondMs;
  };
}
