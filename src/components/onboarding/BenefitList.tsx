import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { IconCircle } from '@/components/common/IconCircle';
import { spacing } from '@/constants/theme';

const BENEFITS = [
  { key: 'liveTimes', icon: 'timer-outline' },
  { key: 'alerts', icon: 'notifications-outline' },
  { key: 'privacy', icon: 'lock-closed-outline' },
] as const;

export function BenefitList() {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ key, icon }) => (
        <View key={key} accessible style={styles.row}>
          <IconCircle icon={icon} size={40} />
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{t(`onboarding.benefits.${key}.title`)}</AppText>
            <AppText variant="label" color="secondaryText">
              {t(`onboarding.benefits.${key}.detail`)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
