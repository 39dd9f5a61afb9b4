import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { LineBadge } from '@/components/common/LineBadge';
import { corners, spacing, type Theme } from '@/constants/theme';
import { useStyleSheet } from '@/hooks/useStyleSheet';
import { getLineDirections } from '@/services/stations/lineDirections';
import { formatLineTitle, getTerminusName } from '@/utils/labels';

/** A line's stations are listed in the order of its first direction. */
export function getDirectionIcon(directionIndex: number): IconName {
  return directionIndex === 0 ? 'arrow-down' : 'arrow-up';
}

/** The top of a line's station list, with the terminus that each arrow points to. */
export function LineHeader({ lineId }: { lineId: string }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(buildStyles);
  return (
    <View style={styles.header}>
      <LineBadge lineId={lineId} />
      <AppText role="heading" variant="heading">
        {formatLineTitle(t, lineId)}
      </AppText>
      <View aria-hidden style={styles.legend}>
        {getLineDirections(lineId).map(({ id: directionId }, directionIndex) => (
          <View key={directionId} style={styles.legendRow}>
            <AppText variant="caption" color="secondaryText">
              {getTerminusName(directionId)}
            </AppText>
            <Icon name={getDirectionIcon(directionIndex)} size={13} color="secondaryText" />
          </View>
        ))}
      </View>
    </View>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    header: {
      ...corners.card,
      borderBottomLeftRadius: 0,
      borderBottomRightRadius: 0,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      backgroundColor: colors.surface,
    },
    legend: { flexGrow: 1, alignItems: 'flex-end' },
    legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  });
