import { getLine, type StatusSnapshot } from '@bora/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { network } from '@/constants/network';
import { corners, spacing, type Theme } from '@/constants/theme';
import { useSnapshot } from '@/hooks/feed/useSnapshot';
import { useStyleSheet } from '@/hooks/useStyleSheet';
import { formatLineTitle, getLineName } from '@/utils/labels';
import { AppText } from './AppText';
import { Icon } from './Icon';

export const LINE_STATE_ICONS = {
  normal: { name: 'checkmark-circle', color: 'success' },
  disrupted: { name: 'warning', color: 'warning' },
  closed: { name: 'remove-circle', color: 'error' },
} as const;

/** Null for a normal line, and for the night closure, when every line closes with no notice. */
function selectMarkedState({ lines }: StatusSnapshot, lineId: string) {
  const line = lines.find(({ id }) => id === lineId);
  if (!line || line.state === 'normal') return null;
  const isNightClosure =
    line.noticeIds.length === 0 && lines.every(({ state }) => state === 'closed');
  return isNightClosure ? null : line.state;
}

/** The line's colour and two letters, with a mark while the line is disrupted or closed. */
export function LineBadge({ lineId }: { lineId: string }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(buildStyles);
  const { colour, textColour, shortName } = getLine(network, lineId);
  const lineState = useSnapshot('status', (status) => selectMarkedState(status, lineId));
  const label = lineState
    ? t(`common.lineHeadlines.${lineState}`, { name: getLineName(t, lineId) })
    : formatLineTitle(t, lineId);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.badge, { backgroundColor: colour }]}
    >
      <AppText variant="captionStrong" style={{ color: textColour }}>
        {shortName}
      </AppText>
      {lineState && (
        <View style={styles.mark}>
          <Icon {...LINE_STATE_ICONS[lineState]} size={11} />
        </View>
      )}
    </View>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    badge: {
      ...corners.pill,
      minWidth: 30,
      minHeight: 22,
      paddingHorizontal: spacing.xs,
      alignItems: 'center',
      justifyContent: 'center',
    },
    mark: {
      ...corners.pill,
      position: 'absolute',
      top: -7,
      end: -6,
      width: 15,
      height: 15,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.surface,
    },
  });
