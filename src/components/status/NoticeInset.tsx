import type { Notice } from '@bora/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { corners, spacing, TONE_COLORS } from '@/constants/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { usePastTime } from '@/hooks/usePastTime';
import type { LineStatus } from '@/services/status/lineStatus';
import { formatNoticeHeadline, getNoticeTone } from '@/services/status/noticeLabels';
import { NoticeText } from './NoticeText';

interface NoticeInsetProps {
  status: LineStatus;
  notice: Notice;
}

export function NoticeInset({ status, notice }: NoticeInsetProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const startTime = usePastTime(notice.startsAt);
  const { content, fill } = TONE_COLORS[getNoticeTone(status)];

  return (
    <View style={[styles.inset, { backgroundColor: colors[fill] }]}>
      <AppText variant="labelStrong" color={content}>
        {formatNoticeHeadline(t, status)}
      </AppText>
      <NoticeText notice={notice} />
      <AppText variant="caption" color="secondaryText">
        {t('status.since', { time: startTime })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { ...corners.inset, gap: spacing.xs, padding: spacing.md },
});
