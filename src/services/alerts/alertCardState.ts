import {
  createConditionsLookup,
  isAlertActive,
  type AlertFeed,
  type LineState,
  type PlatformConditions,
} from '@bora/core';
import { network } from '@/constants/network';
import { isTomorrow, isWithinCountdownRange } from '@/utils/relativeTime';
import { getFiredAlertAdvice, getTrainStop, type StoredAlert } from './storedAlert';
import { findLiveTrain } from './trainStop';

const COUNTDOWN_HEADLINES = ['leaveIn', 'leaveInAbout', 'leaveNow', 'trainIn'] as const;

type CardHeadline =
  | (typeof COUNTDOWN_HEADLINES)[number]
  | 'leaveAt'
  | 'leaveAtAbout'
  | 'leaveTomorrow'
  | 'trainAt'
  | 'trainHeld'
  | 'trainUnlisted'
  | 'lineClosed';

export interface AlertCardState {
  /** `waiting` runs from the alert's creation to the leave time, and `due` from then to the train. */
  phase: 'waiting' | 'due';
  startMs: number;
  endMs: number;
  /** Introduces `endMs`. */
  headline: CardHeadline;
  arrivalMs: number;
  lineState: LineState;
}

interface CardConditions {
  feed: AlertFeed;
  isFeedLive: boolean;
  nowMs: number;
}

export function isCountdownShown({ headline }: AlertCardState): boolean {
  return COUNTDOWN_HEADLINES.some((countdownHeadline) => countdownHeadline === headline);
}

function getWaitingHeadline(
  alert: StoredAlert,
  platform: PlatformConditions | null,
  { isFeedLive, nowMs }: CardConditions,
): CardHeadline {
  const leaveAtMs = Date.parse(alert.leaveAt);
  const isEstimate = alert.trainId === null;
  if (isFeedLive && isWithinCountdownRange(leaveAtMs, nowMs)) {
    if (platform?.lineState === 'closed') return 'lineClosed';
    if (findLiveTrain(getTrainStop(alert), platform)?.isHeld) return 'trainHeld';
    return isEstimate ? 'leaveInAbout' : 'leaveIn';
  }
  if (isTomorrow(leaveAtMs, nowMs)) return 'leaveTomorrow';
  return isEstimate ? 'leaveAtAbout' : 'leaveAt';
}

function getDueHeadline(
  alert: StoredAlert,
  platform: PlatformConditions | null,
  { isFeedLive, nowMs }: CardConditions,
): CardHeadline {
  if (platform?.lineState === 'closed') return 'lineClosed';
  if (!isFeedLive || !platform?.trains.length) return 'trainAt';

  const train = findLiveTrain(getTrainStop(alert), platform);
  if (!train) return alert.trainId === null ? 'trainAt' : 'trainUnlisted';
  if (train.isHeld) return 'trainAt';
  return getFiredAlertAdvice(alert, train.arrivalMs, nowMs).kind === 'leaveNow'
    ? 'leaveNow'
    : 'trainIn';
}

/** Null when the alert has no card: it is cancelled or missed, or its train has departed. */
export function getAlertCardState(
  alert: StoredAlert,
  conditions: CardConditions,
): AlertCardState | null {
  if (alert.isCancelPending || alert.state === 'missed') return null;

  const { feed, nowMs } = conditions;
  const stop = getTrainStop(alert);
  const platform = createConditionsLookup(network, feed, nowMs)(stop);
  const lineState = platform?.lineState ?? 'normal';
  const leaveAtMs = Date.parse(alert.leaveAt);

  if (isAlertActive(alert) && nowMs < leaveAtMs) {
    const headline = getWaitingHeadline(alert, platform, conditions);
    return {
      phase: 'waiting',
      startMs: Date.parse(alert.createdAt),
      endMs: headline === 'lineClosed' ? stop.arrivalMs : leaveAtMs,
      headline,
      arrivalMs: stop.arrivalMs,
      // The line's state now says nothing about an alert that is hours away.
      lineState: isWithinCountdownRange(leaveAtMs, nowMs) ? lineState : 'normal',
    };
  }

  // The relay stops following the train when the alert fires, so the snapshot takes over.
  const { arrivalMs } = findLiveTrain(stop, platform) ?? stop;
  if (arrivalMs < nowMs) return null;

  const headline = getDueHeadline(alert, platform, conditions);
  return { phase: 'due', startMs: leaveAtMs, endMs: arrivalMs, headline, arrivalMs, lineState };
}
