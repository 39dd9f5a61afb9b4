import { formatClockTime, type LeaveAdvice } from '@bora/core';
import type { TFunction } from 'i18next';
import { floorToMinute, formatLeadDuration, formatSpokenDuration } from '@/utils/labels';
import type { NoTrainsReason } from './noTrainsReason';

interface AdviceLabel {
  text: string;
  spokenText: string;
}

export function formatAdvice(t: TFunction, advice: LeaveAdvice): AdviceLabel {
  if (advice.kind !== 'leaveLater') {
    const text = t(`stations.advice.${advice.kind}`);
    return { text, spokenText: text };
  }

  const duration = formatLeadDuration(t, advice.seconds);
  const spokenDuration = formatSpokenDuration(t, floorToMinute(advice.seconds));
  return {
    text: t('stations.advice.leaveLater', { duration }),
    spokenText: t('stations.advice.leaveLater', { duration: spokenDuration }),
  };
}

export function formatNoTrainsReason(t: TFunction, reason: NoTrainsReason): string {
  return reason.kind === 'beforeFirstTrain'
    ? t('stations.noTrains.beforeFirstTrain', { time: formatClockTime(reason.firstTrainMs) })
    : t(`stations.noTrains.${reason.kind}`);
}
