import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { spacing } from '@/constants/theme';
import { useDependencies } from '@/contexts/DependenciesContext';
import { refreshStreets, useStreetsStore } from '@/stores/streetsStore';

/** The first download's progress or failure. Renders nothing once a dataset is loaded. */
export function StreetsDownloadStatus() {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { streets, refreshStatus, downloadProgress } = useStreetsStore();
  if (streets) return null;

  if (refreshStatus === 'failed') {
    return (
      <Banner
        icon="cloud-offline"
        title={t('common.streets.failed')}
        message={t('common.streets.failedHint')}
        action={{ label: t('common.retry'), onPress: () => void refreshStreets(dependencies) }}
      />
    );
  }
  return (
    <Card accessible style={styles.card}>
      <View style={styles.titleLine}>
        <AppText variant="bodyStrong" style={styles.title}>
          {t('common.streets.downloading')}
        </AppText>
        <AppText color="secondaryText">
          {t('common.streets.percent', { percent: Math.round(downloadProgress * 100) })}
        </AppText>
      </View>
      <ProgressBar progress={downloadProgress} />
      <AppText variant="label" color="secondaryText">
        {t('common.streets.downloadingHint')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg },
  titleLine: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
});
