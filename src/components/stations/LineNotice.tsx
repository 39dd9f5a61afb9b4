import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { LINE_STATE_ICONS } from '@/components/common/LineBadge';
import { Touchable } from '@/components/common/Touchable';
import { NoticeText } from '@/components/status/NoticeText';
import { corners, spacing, TONE_COLORS } from '@/constants/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useSnapshot } from '@/hooks/feed/useSnapshot';
import { usePastTime } from '@/hooks/usePastTime';
import { getLineStatus, type LineStatus } from '@/services/status/lineStatus';
import { formatNoticeHeadline, getNoticeTone } from '@/services/status/noticeLabels';

const NOTICE_ICONS = {
  ...LINE_STATE_ICONS,
  normal: { name: 'information-circle', color: 'accent' },
} as const;

/** A headline that expands to the operator's text. The night closure, with no notice, has none. */
export function LineNotice({ lineId }: { lineId: string }) {
  const status = useSnapshot('status', (snapshot) => getLineStatus(snapshot, lineId));
  const isVisible = status && (status.notices.length > 0 || status.state === 'disrupted');
  return isVisible ? <NoticeDisclosure status={status} /> : null;
}

function NoticeDisclosure({ status }: { status: LineStatus }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { state = 'normal', notices } = status;
  const [isExpanded, setIsExpanded] = useState(state === 'closed');
  const startTime = usePastTime(notices[0]?.startsAt);
  const headline = formatNoticeHeadline(t, status);
  const suffix = startTime ? t('stations.noticeSince', { time: startTime }) : '';
  const hasText = notices.length > 0;

  return (
    <Touchable
      aria-expanded={isExpanded}
      disabled={!hasText}
      onPress={() => setIsExpanded(!isExpanded)}
      style={[styles.notice, { backgroundColor: colors[TONE_COLORS[getNoticeTone(status)].fill] }]}
    >
      <View style={styles.headlineRow}>
        <Icon {...NOTICE_ICONS[state]} size={18} />
        <AppText variant="label" style={styles.headline}>
          <AppText variant="labelStrong">{headline}</AppText>
          {suffix}
        </AppText>
        {hasText && (
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="secondaryText" />
        )}
      </View>
      {isExpanded && notices.map((notice) => <NoticeText key={notice.id} notice={notice} />)}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: { ...corners.card, gap: spacing.xs, padding: spacing.md, paddingStart: spacing.lg },
  headlineRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  headline: { flex: 1 },
});
