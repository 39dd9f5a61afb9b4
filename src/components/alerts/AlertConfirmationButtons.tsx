import { isAlertActive } from '@bora/core';
import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { PillButton } from '@/components/common/PillButton';
import { Touchable } from '@/components/common/Touchable';
import { spacing } from '@/constants/theme';
import type { StoredAlert } from '@/services/alerts/storedAlert';
import { cancelAlert } from '@/stores/alertsStore';

export function AlertConfirmationButtons({ alert }: { alert: StoredAlert }) {
  const { t } = useTranslation();
  const sheet = useBottomSheet();

  function handleCancelPress() {
    cancelAlert(alert.id);
    sheet.close();
  }

  return (
    <View>
      <PillButton label={t('common.done')} onPress={() => sheet.close()} />
      {isAlertActive(alert) && (
        <Touchable
          aria-label={t('alerts.cancelAlert')}
          onPress={handleCancelPress}
          style={styles.cancelButton}
        >
          <AppText variant="bodyStrong" color="error">
            {t('alerts.cancelAlert')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cancelButton: { alignItems: 'center', marginTop: spacing.xs },
});
