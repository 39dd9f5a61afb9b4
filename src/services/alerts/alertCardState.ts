import { createConditionsLookup, isAlertActive, type AlertFeed, type LineState } from '@bora/core';
import { network } from '@/constants/network';
import { isTomorrow, isWithinCountdownRange } from '@/utils/relativeTime';
import { getTrainStop, type StoredAlert } from './storedAlert';
import { findLiveTrain } from './trainStop';

const COUNTDOWN_HEADLINES = ['leaveIn', 'leaveInAbout', 'trainIn'] as const;

type CardHeadline =
  | (typeof COUNTDOWN_HEADLINES)[number]
  | 'leaveAt'
  | 'leaveAtAbout'
  | 'leaveTomorrow'
  | 'trainAt'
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

function getWaitingHeadline(alert: StoredAlert, conditions: CardConditions): CardHeadline {
  const leaveAtMs = Date.parse(alert.leaveAt);
  const isEstimate = alert.trainId === null;
  if (conditions.isFeedLive && isWithinCountdownRange(leaveAtMs, conditions.nowMs)) {
    return isEstimate ? 'leaveInAbout' : 'leaveIn';
  }
  if (isTomorrow(leaveAtMs, conditions.nowMs)) return 'leaveTomorrow';
  return isEstimate ? 'leaveAtAbout' : 'leaveAt';
}

function getDueHeadline(lineState: LineState, isTrainMoving: boolean): CardHeadline {
  if (lineState === 'closed') return 'lineClosed';
  return isTrainMoving ? 'trainIn' : 'trainAt';
}

/** Null when the alert has no card: it is cancelled or missed, or its train has gone. */
export function getAlertCardState(
  alert: StoredAlert,
  conditions: CardConditions,
): AlertCardState | null {
  if (alert.isCancelPending || alert.state === 'missed') return null;

  const { feed, isFeedLive, nowMs } = conditions;
  const stop = getTrainStop(alert);
  const platformConditions = createConditionsLookup(network, feed, nowMs)(stop);
  const lineState = platformConditions?.lineState ?? 'normal';
  const leaveAtMs = Date.parse(alert.leaveAt);

  if (isAlertActive(alert) && nowMs < leaveAtMs) {
    return {
      phase: 'waiting',
      startMs: Date.parse(alert.createdAt),
      endMs: leaveAtMs,
      headline: getWaitingHeadline(alert, conditions),
      arrivalMs: stop.arrivalMs,
      lineState,
    };
  }

  // The relay stops following the train when the alert fires, so the snapshot takes over.
  const liveTrain = findLiveTrain(stop, platformConditions);
  const { arrivalMs } = liveTrain ?? stop;
  if (arrivalMs < nowMs) return null;

  const isTrainMoving = isFeedLive && liveTrain !== undefined && !liveTrain.isHeld;
  const headline = getDueHeadline(lineState, isTrainMoving);
  return { phase: 'due', startMs: leaveAtMs, endMs: arrivalMs, headline, arrivalMs, lineState };
}
