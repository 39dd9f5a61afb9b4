import { getLeaveAdvice, type RouteSummary } from '@bora/core';
import { isTomorrow } from '@/utils/relativeTime';

export type DepartureStatus =
  | { kind: 'leaveIn'; seconds: number }
  | { kind: 'leaveNow' }
  /** `trainAt` is for a rider who starts at the station or should already be walking. */
  | { kind: 'leaveAt' | 'trainAt'; timeMs: number; day: 'today' | 'tomorrow' }
  | { kind: 'departed' };

/** Counts down only to a real, moving train while `isLive`; anything else gets a clock time. */
export function getDepartureStatus(
  summary: RouteSummary,
  isLive: boolean,
  nowMs: number,
): DepartureStatus {
  const { firstRide, leadTime, leaveAtMs } = summary;
  if (firstRide.startMs < nowMs) return { kind: 'departed' };

  const getDay = (timeMs: number) => (isTomorrow(timeMs, nowMs) ? 'tomorrow' : 'today');
  const advice = getLeaveAdvice(firstRide.startMs, leadTime, nowMs);
  if (advice.kind === 'unreachable' || leadTime.walkSeconds === 0) {
    return { kind: 'trainAt', timeMs: firstRide.startMs, day: getDay(firstRide.startMs) };
  }
  if (!isLive || firstRide.source === 'scheduled' || firstRide.isHeld) {
    return { kind: 'leaveAt', timeMs: leaveAtMs, day: getDay(leaveAtMs) };
  }
  return advice.kind === 'leaveNow' ? advice : { kind: 'leaveIn', seconds: advice.seconds };
}
