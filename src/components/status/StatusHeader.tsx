import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { CircleButton } from '@/components/common/CircleButton';
import { TabHeader } from '@/components/common/TabHeader';
import { useFeedState } from '@/hooks/feed/useFeedState';
import { useSnapshot } from '@/hooks/feed/useSnapshot';
import { usePastTime } from '@/hooks/usePastTime';
import type { StatusSummary } from '@/services/status/lineStatus';

interface SummaryLabelProps {
  summary: StatusSummary;
  isRefreshing: boolean;
}

interface StatusHeaderProps extends SummaryLabelProps {
  onRefresh: () => void;
}

/** Its button is the alternative to the pull gesture. */
export function StatusHeader({ summary, isRefreshing, onRefresh }: StatusHeaderProps) {
  const { t } = useTranslation();
  return (
    <View>
      <TabHeader
        title={t('common.tabs.Status')}
        trailing={
          <CircleButton
            icon="refresh"
            color="accent"
            label={t('status.refresh')}
            aria-busy={isRefreshing}
            onPress={onRefresh}
          />
        }
      />
      <SummaryLabel summary={summary} isRefreshing={isRefreshing} />
    </View>
  );
}

function SummaryLabel({ summary, isRefreshing }: SummaryLabelProps) {
  const { t } = useTranslation();
  const feedState = useFeedState('status');
  const time = usePastTime(useSnapshot('status', (snapshot) => snapshot.updatedAt));

  function formatText(): string {
    if (isRefreshing || feedState === 'pending') return t('status.refreshing');
    if (time === null) return t('status.summary.unknown');
    const text = feedState === 'live' ? formatSummary(t, summary) : t('status.summary.stale');
    return t('status.updated', { summary: text, time });
  }

  return (
    <AppText variant="label" color="secondaryText">
      {formatText()}
    </AppText>
  );
}

function formatSummary(t: TFunction, summary: StatusSummary): string {
  return 'lineCount' in summary
    ? t(`status.summary.${summary.kind}`, { count: summary.lineCount })
    : t(`status.summary.${summary.kind}`);
}
