import { formatClockTime, getDirection, getLine } from '@bora/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { network } from '@/constants/network';
import { corners, spacing } from '@/constants/theme';
import { useAlertCardState } from '@/hooks/alerts/useAlertCardState';
import { useAlertNavigation } from '@/hooks/alerts/useAlertNavigation';
import { useTripDestination } from '@/hooks/alerts/useTripDestination';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { StoredAlert } from '@/services/alerts/storedAlert';
import { useDeviceStore } from '@/stores/deviceStore';
import { getLineName } from '@/utils/labels';
import { AlertCardSummary } from './AlertCardSummary';

const PHASE_ICONS = { waiting: 'notifications', due: 'walk' } as const;

interface ActiveAlertCardProps {
  alert: StoredAlert;
  onCancel: (alertId: string) => void;
}

export function ActiveAlertCard({ alert, onCancel }: ActiveAlertCardProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const state = useAlertCardState(alert);
  const isOnline = useDeviceStore((device) => device.isOnline);
  const { openAlert, openJourney, openNextTrain } = useAlertNavigation(alert);
  const destination = useTripDestination(alert.routeId);
  if (!state) return null;

  const { lineId } = getDirection(network, alert.directionId);
  const { colour, textColour } = getLine(network, lineId);
  const textStyle = { color: textColour };
  const isDue = state.phase === 'due';
  const time = formatClockTime(Date.parse(alert.leaveAt));

  return (
    <View style={[styles.card, { backgroundColor: colour }]}>
      <View style={styles.header}>
        <Icon
          name={state.headline === 'lineClosed' ? 'remove-circle' : PHASE_ICONS[state.phase]}
          size={16}
          style={textStyle}
        />
        <AppText variant="labelStrong" style={[styles.headline, textStyle]}>
          {t(`alerts.card.${state.headline}`)}
        </AppText>
        <Touchable
          aria-label={t(isDue ? 'alerts.dismissAlertAt' : 'alerts.cancelAlertAt', { time })}
          onPress={() => onCancel(alert.id)}
          style={styles.cancelButton}
        >
          {isDue || isLargeText ? (
            <Icon name="close" style={textStyle} />
          ) : (
            <AppText variant="labelStrong" style={textStyle}>
              {t('common.cancel')}
            </AppText>
          )}
        </Touchable>
      </View>
      <AlertCardSummary
        alert={alert}
        state={state}
        color={textColour}
        onPress={isDue || alert.routeId ? openJourney : openAlert}
      />
      {destination !== undefined && (
        <CardNote icon="flag" color={textColour} text={t('alerts.tripTo', { destination })} />
      )}
      {state.lineState !== 'normal' && (
        <CardNote
          icon="warning"
          color={textColour}
          text={t(`common.lineHeadlines.${state.lineState}`, { name: getLineName(t, lineId) })}
        />
      )}
      {!isDue && !isOnline && (
        <CardNote icon="warning" color={textColour} text={t('alerts.card.offline')} />
      )}
      {isDue && (
        <Touchable
          aria-label={t('alerts.nextTrain')}
          onPress={openNextTrain}
          style={[styles.nextTrainButton, { backgroundColor: textColour }]}
        >
          <AppText variant="bodyStrong" style={{ color: colour }}>
            {t('alerts.nextTrain')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

function CardNote({ icon, text, color }: { icon: IconName; text: string; color: string }) {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={16} style={{ color }} />
      <AppText variant="label" style={[styles.text, { color }]}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...corners.panel, padding: spacing.lg, paddingTop: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  headline: { flex: 1, paddingVertical: spacing.sm },
  text: { flex: 1 },
  cancelButton: { alignItems: 'flex-end' },
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.md },
  nextTrainButton: { ...corners.pill, alignItems: 'center', marginTop: spacing.lg },
});
