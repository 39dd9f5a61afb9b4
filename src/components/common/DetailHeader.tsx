import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { CircleButton } from './CircleButton';

interface DetailHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function DetailHeader({ title, trailing }: DetailHeaderProps) {
  return (
    <View style={styles.header}>
      <BackButton />
      <AppText role="heading" variant="subtitle" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

export function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <CircleButton
      icon="chevron-back"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, textAlign: 'center' },
  trailing: { minWidth: MIN_TOUCH_SIZE },
});
