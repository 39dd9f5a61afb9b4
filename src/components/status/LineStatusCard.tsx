import { getLine, type LineState } from '@bora/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Icon } from '@/components/common/Icon';
import { LINE_STATE_ICONS } from '@/components/common/LineBadge';
import { Skeleton } from '@/components/common/Skeleton';
import { network } from '@/constants/network';
import { corners, spacing } from '@/constants/theme';
import { useFeedState } from '@/hooks/feed/useFeedState';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { getLineDirections } from '@/services/stations/lineDirections';
import type { LineStatus } from '@/services/status/lineStatus';
import { formatLineTitle, getTerminusName } from '@/utils/labels';
import { LineServiceRow } from './LineServiceRow';
import { NoticeInset } from './NoticeInset';

export const LineStatusCard = memo(function LineStatusCard({ status }: { status: LineStatus }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const line = getLine(network, status.lineId);
  const terminusNames = getLineDirections(line.id).map(({ id }) => getTerminusName(id));

  return (
    <Card style={styles.card}>
      <View accessible style={isLargeText ? styles.stackedHeader : styles.header}>
        <View aria-hidden style={[styles.tile, { backgroundColor: line.colour }]}>
          <AppText variant="bodyStrong" style={{ color: line.textColour }}>
            {line.shortName}
          </AppText>
        </View>
        <View style={!isLargeText && styles.titles}>
          <View style={styles.titleLine}>
            <AppText variant="bodyStrong">{formatLineTitle(t, line.id)}</AppText>
            <LineStateLabel state={status.state} />
          </View>
          <AppText variant="label" color="secondaryText">
            {terminusNames.reverse().join(' – ')}
          </AppText>
        </View>
      </View>
      {status.notices.map((notice) => (
        <NoticeInset key={notice.id} status={status} notice={notice} />
      ))}
      <Divider />
      <LineServiceRow lineId={line.id} lineState={status.state} />
    </Card>
  );
});

/** Greyed unless the state is live. */
function LineStateLabel({ state }: { state: LineState | undefined }) {
  const { t } = useTranslation();
  const feedState = useFeedState('status');
  if (!state && feedState === 'pending') return <Skeleton width={72} />;

  const color = state && feedState === 'live' ? LINE_STATE_ICONS[state].color : 'secondaryText';
  return (
    <View style={styles.state}>
      <Icon name={state ? LINE_STATE_ICONS[state].name : 'help-circle'} size={17} color={color} />
      <AppText variant="labelStrong" color={color}>
        {state ? t(`common.lineStates.${state}`) : t('status.unknownState')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedHeader: { gap: spacing.sm },
  tile: {
    ...corners.inset,
    minWidth: 42,
    minHeight: 42,
    padding: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  titles: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  state: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
