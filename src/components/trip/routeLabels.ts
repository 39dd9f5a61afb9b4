import { formatClockTime, type Route, type RouteSummary } from '@bora/core';
import type { TFunction } from 'i18next';
import type { DepartureStatus } from '@/services/trip/departureStatus';
import { formatLineTitle, formatSpokenDuration, getLineName, getStationName } from '@/utils/labels';

export const DETAIL_SEPARATOR = ' · ';

export function joinDetails(details: (string | false | undefined)[]): string {
  return details.filter(Boolean).join(DETAIL_SEPARATOR);
}

/** The difference between the two times as a clock shows them, so "08:04 – 08:34" reads 30 min. */
export function calculateClockSeconds(startMs: number, endMs: number): number {
  return Math.max(1, Math.floor(endMs / 60_000) - Math.floor(startMs / 60_000)) * 60;
}

export function formatDepartureStatus(
  t: TFunction,
  status: DepartureStatus,
  formatSeconds: (seconds: number) => string,
): string {
  switch (status.kind) {
    case 'leaveIn':
      return t('trip.departure.leaveIn', { duration: formatSeconds(status.seconds) });
    case 'leaveAt':
    case 'trainAt':
      return t(`trip.departure.${status.kind}.${status.day}`, {
        time: formatClockTime(status.timeMs),
      });
    default:
      return t(`trip.departure.${status.kind}`);
  }
}

/** "Live · 1 transfer" */
export function formatRouteDetails(t: TFunction, summary: RouteSummary): string {
  const { rides, accessLeg, egressLeg, hasScheduledTrain } = summary;
  const transferCount = rides.length - 1;
  return joinDetails([
    t(hasScheduledTrain ? 'trip.route.scheduled' : 'trip.route.live'),
    transferCount === 0
      ? t('trip.route.direct')
      : t('trip.route.transfers', { count: transferCount }),
    (accessLeg.walk.isApproximate || egressLeg.walk.isApproximate) &&
      t('trip.route.approximateWalk'),
  ]);
}

/** "Last train · Red line delays"; empty for a route with nothing to warn of. */
export function formatRouteWarnings(t: TFunction, { rides }: RouteSummary): string {
  return joinDetails([
    rides.some((ride) => ride.isHeld) && t('trip.route.held'),
    rides.some((ride) => ride.isLastTrain) && t('trip.route.lastTrain'),
    ...rides.map(
      ({ isDisrupted, lineId }) =>
        isDisrupted && t('common.lineHeadlines.disrupted', { name: getLineName(t, lineId) }),
    ),
  ]);
}

export function formatSpokenLegs(t: TFunction, { legs }: Route): string {
  const descriptions = legs.flatMap((leg) => {
    if (leg.type === 'ride') {
      return t('trip.route.spokenRide', {
        line: formatLineTitle(t, leg.lineId),
        from: getStationName(leg.fromId),
        to: getStationName(leg.toId),
      });
    }
    const isWalk = leg.type === 'walk' && leg.seconds > 0;
    return isWalk ? t('trip.route.walk', { duration: formatSpokenDuration(t, leg.seconds) }) : [];
  });
  return descriptions.join(', ');
}
