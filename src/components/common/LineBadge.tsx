import { getLine } from '@bora/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { network } from '@/constants/network';
import { corners, spacing, type Theme } from '@/constants/theme';
import { useLineState } from '@/hooks/feed/useLineState';
import { useStyleSheet } from '@/hooks/useStyleSheet';
import { formatLineTitle, getLineName } from '@/utils/labels';
import { AppText } from './AppText';
import { Icon } from './Icon';

export const LINE_STATE_ICONS = {
  normal: { name: 'checkmark-circle', color: 'success' },
  disrupted: { name: 'warning', color: 'warning' },
  closed: { name: 'remove-circle', color: 'error' },
} as const;

/** The line's colour and two letters, with a mark while the line is disrupted or closed. */
export function LineBadge({ lineId }: { lineId: string }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(buildStyles);
  const { colour, textColour, shortName } = getLine(network, lineId);
  const lineState = useLineState(lineId);
  const isAffected = lineState === 'disrupted' || lineState === 'closed';
  const label = isAffected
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
      {isAffected && (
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
