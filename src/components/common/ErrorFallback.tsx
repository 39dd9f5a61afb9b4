import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { EmptyState } from './EmptyState';
import { Page } from './Page';
import { PillButton } from './PillButton';

export function ErrorFallback({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Page>
      <View style={styles.content}>
        <EmptyState
          icon="construct"
          tone="warning"
          title={t('common.unexpectedError.title')}
          message={t('common.unexpectedError.message')}
        >
          <PillButton label={t('common.retry')} onPress={() => resetErrorBoundary()} />
        </EmptyState>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center', padding: spacing.lg },
});
