import { formatClockTime, getDirection, isAlertActive } from '@bora/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { LineBadge } from '@/components/common/LineBadge';
import { Touchable } from '@/components/common/Touchable';
import { network } from '@/constants/network';
import { spacing } from '@/constants/theme';
import { useAlertNavigation } from '@/hooks/alerts/useAlertNavigation';
import { useTripDestination } from '@/hooks/alerts/useTripDestination';
import { useClockValue } from '@/hooks/useClockValue';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { isTomorrow } from '@/utils/relativeTime';
import { getAlertStatus, isAlertEnabled, type StoredAlert } from '@/services/alerts/storedAlert';
import { getStationName, getTerminusName } from '@/utils/labels';
import { AlertStatusLabel } from './AlertStatusLabel';

function getTitleKey(alert: StoredAlert, nowMs: number) {
  if (!isAlertEnabled(alert)) return 'endedAlert';
  return isTomorrow(Date.parse(alert.leaveAt), nowMs) ? 'leaveTomorrow' : 'leaveAt';
}

interface AlertRowProps {
  alert: StoredAlert;
  onCancel: (alertId: string) => void;
}

export function AlertRow({ alert, onCancel }: AlertRowProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { openNextTrain } = useAlertNavigation(alert);
  const destination = useTripDestination(alert.routeId);
  const titleKey = useClockValue((nowMs) => getTitleKey(alert, nowMs));
  const time = formatClockTime(Date.parse(alert.leaveAt));
  const hasEnded = !isAlertActive(alert);

  return (
    <View style={[styles.row, isLargeText && styles.stacked]}>
      <LineBadge lineId={getDirection(network, alert.directionId).lineId} />
      <View style={isLargeText ? styles.stackedContent : styles.content}>
        <View accessible>
          <AppText variant="bodyStrong">{t(`alerts.list.${titleKey}`, { time })}</AppText>
          <AppText variant="label" color="secondaryText">
            {t('alerts.journey', {
              station: getStationName(alert.stationId),
              destination: getTerminusName(alert.directionId),
            })}
          </AppText>
          {destination !== undefined && (
            <AppText variant="label" color="secondaryText">
              {t('alerts.tripTo', { destination })}
            </AppText>
          )}
          <AlertStatusLabel status={getAlertStatus(alert)} />
        </View>
        {hasEnded && (
          <Touchable
            aria-label={t('alerts.list.setAgain')}
            onPress={openNextTrain}
            style={styles.setAgainButton}
          >
            <AppText variant="bodyStrong" color="accent">
              {t('alerts.list.setAgain')}
            </AppText>
          </Touchable>
        )}
      </View>
      {!alert.isCancelPending && (
        <Touchable
          aria-label={t(hasEnded ? 'alerts.dismissAlertAt' : 'alerts.cancelAlertAt', { time })}
          onPress={() => onCancel(alert.id)}
          style={styles.cancelButton}
        >
          {hasEnded ? (
            <Icon name="close" color="secondaryText" />
          ) : (
            <AppText color="error">{t('common.cancel')}</AppText>
          )}
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  stacked: { flexDirection: 'column' },
  stackedContent: { alignSelf: 'stretch' },
  content: { flex: 1 },
  setAgainButton: { alignSelf: 'flex-start', marginBottom: -spacing.sm },
  cancelButton: { alignItems: 'flex-end', marginTop: -spacing.md },
});
