import { getDirection, getLine, getStation, type Origin, type WalkEstimate } from '@bora/core';
import type { TFunction } from 'i18next';
import { network } from '@/constants/network';

export function getStationName(stationId: string): string {
  return getStation(network, stationId).name;
}

export function getTerminusName(directionId: string): string {
  return getStationName(getDirection(network, directionId).terminusStationId);
}

/** "Green". A line that the locale does not list keeps the operator's name. */
export function getLineName(t: TFunction, lineId: string): string {
  const lineNames: Record<string, string> = t('common.lineNames', { returnObjects: true });
  return lineNames[lineId] ?? getLine(network, lineId).name;
}

/** "Green line" */
export function formatLineTitle(t: TFunction, lineId: string): string {
  return t('common.lineTitle', { name: getLineName(t, lineId) });
}

export function getOriginLabel(t: TFunction, origin: Origin): string {
  return origin.mode === 'gps' ? t('common.myLocation') : origin.label;
}

/** Rounds to the nearest minute; any positive duration is at least 1. */
export function roundToMinutes(seconds: number): number {
  return seconds > 0 ? Math.max(1, Math.round(seconds / 60)) : 0;
}

/** For advice: "Leave in 2 min" must never promise more time than there is. */
export function floorToMinute(seconds: number): number {
  return seconds - (seconds % 60);
}

/** "7 min" or "1 h 05 min" */
export function formatDuration(t: TFunction, seconds: number): string {
  const minutes = roundToMinutes(seconds);
  if (minutes < 60) return t('common.duration.minutes', { minutes });
  return t('common.duration.hoursAndMinutes', {
    hours: Math.floor(minutes / 60),
    minutes: String(minutes % 60).padStart(2, '0'),
  });
}

/** The time left before leaving: "4 min", rounded down, or "55 s". */
export function formatLeadDuration(t: TFunction, seconds: number): string {
  if (seconds < 60) return t('stations.advice.seconds', { seconds });
  return formatDuration(t, floorToMinute(seconds));
}

/** "2 minutes", for screen readers. It changes once a minute, so it is not announced each tick. */
export function formatSpokenDuration(t: TFunction, seconds: number): string {
  if (seconds < 60) return t('common.duration.underOneMinute');
  return t('common.duration.spokenMinutes', { count: roundToMinutes(seconds) });
}

/** "7 min" or "approx. 7 min" */
export function formatWalkDuration(
  t: TFunction,
  walk: Pick<WalkEstimate, 'seconds' | 'isApproximate'>,
): string {
  const duration = formatDuration(t, walk.seconds);
  return walk.isApproximate ? t('common.duration.approximate', { duration }) : duration;
}
