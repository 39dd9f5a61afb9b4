import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { PillButton } from '@/components/common/PillButton';
import { TranslucentPanel } from '@/components/common/TranslucentPanel';
import { BenefitList } from '@/components/onboarding/BenefitList';
import { LineArtwork } from '@/components/onboarding/LineArtwork';
import { corners, shadows, spacing } from '@/constants/theme';
import { useLocationRequest } from '@/hooks/origin/useLocationRequest';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { ScreenProps } from '@/navigation/routes';
import { updateSettings } from '@/stores/settingsStore';
import appIcon from '../../assets/icon.png';

function completeOnboarding() {
  updateSettings({ isOnboarded: true });
}

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  const requestLocation = useLocationRequest();
  const [isLocationRefused, setIsLocationRefused] = useState(false);

  async function handleLocationPress() {
    if ((await requestLocation()) === 'granted') completeOnboarding();
    else setIsLocationRefused(true);
  }

  const safeMargins = {
    marginTop: insets.top + spacing.sm,
    marginBottom: Math.max(insets.bottom, spacing.lg),
  };
  return (
    <View style={styles.screen}>
      <LineArtwork />
      <TranslucentPanel style={[styles.panel, safeMargins]}>
        <ScrollView contentContainerStyle={styles.content}>
          <Image
            aria-hidden
            source={appIcon}
            style={[styles.icon, isLargeText && styles.startIcon]}
          />
          <AppText role="heading" variant="title" style={styles.title}>
            {t('onboarding.title')}
          </AppText>
          {isLocationRefused ? (
            <Banner
              tone="info"
              icon="navigate-circle"
              title={t('onboarding.refused.title')}
              message={t('onboarding.refused.message')}
            />
          ) : (
            <BenefitList />
          )}
          <PillButton
            variant="plain"
            label={t('onboarding.skip')}
            onPress={completeOnboarding}
            style={styles.skipButton}
          />
        </ScrollView>
        <View style={styles.actions}>
          {!isLocationRefused && (
            <PillButton
              icon="navigate"
              label={t('onboarding.useLocation')}
              onPress={() => void handleLocationPress()}
            />
          )}
          <PillButton
            variant={isLocationRefused ? 'primary' : 'plain'}
            label={t('onboarding.useAddress')}
            onPress={() => navigation.navigate('AddressSearch')}
          />
        </View>
      </TranslucentPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end' },
  panel: { ...corners.sheet, ...shadows.floating, flexShrink: 1, marginHorizontal: spacing.lg },
  content: { gap: spacing.lg, padding: spacing.xl, paddingBottom: spacing.md },
  icon: { width: 72, height: 72, borderRadius: 17, alignSelf: 'center' },
  startIcon: { alignSelf: 'flex-start' },
  title: { textAlign: 'center', marginBottom: spacing.xs },
  actions: {
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  skipButton: { position: 'absolute', top: spacing.sm, end: spacing.xs },
});
