import { formatClockTime } from '@bora/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { AppText } from '@/components/common/AppText';
import { corners, MAX_FONT_SCALE, spacing, typography, type Theme } from '@/constants/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useStyleSheet } from '@/hooks/useStyleSheet';

const NODE_SIZE = 16;
const STOP_DOT_SIZE = 4;
const TIME_COLUMN_WIDTH = 42;

interface TimelineRowProps {
  timeMs: number;
  title: string;
  /** The track to the next row: a line's colour for a ride, dots when omitted. */
  trackColor?: string;
  /** What happens until the next row. The last row has none, and so no track. */
  children?: ReactNode;
}

export function TimelineRow({ timeMs, title, trackColor, children }: TimelineRowProps) {
  const { t } = useTranslation();
  const styles = useStyleSheet(buildStyles);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const nodeOffset = (typography.bodyStrong.lineHeight * fontScale - NODE_SIZE) / 2;
  const isLargeText = useIsLargeText();
  const time = formatClockTime(timeMs);
  const timeLabel = (
    <AppText
      aria-hidden
      variant="label"
      color="secondaryText"
      style={[styles.time, { minWidth: TIME_COLUMN_WIDTH * fontScale }]}
    >
      {time}
    </AppText>
  );

  return (
    <View style={styles.row}>
      {!isLargeText && timeLabel}
      <View aria-hidden style={{ top: nodeOffset }}>
        {children ? <Track color={trackColor} /> : null}
        <View style={styles.node} />
      </View>
      <View style={styles.content}>
        {isLargeText && timeLabel}
        <AppText variant="bodyStrong" aria-label={`${title}, ${t('common.atTime', { time })}`}>
          {title}
        </AppText>
        {children ? <View style={styles.details}>{children}</View> : null}
      </View>
    </View>
  );
}

/** A station that a ride passes; its dot is drawn on the track beside it. */
export function TimelineStop({ name }: { name: string }) {
  const styles = useStyleSheet(buildStyles);
  return (
    <View style={styles.stop}>
      <View style={styles.stopDot} />
      <AppText variant="label">{name}</AppText>
    </View>
  );
}

function Track({ color }: { color?: string }) {
  const { colors } = useAppTheme();
  const styles = useStyleSheet(buildStyles);
  return (
    <View style={styles.track}>
      {color ? (
        <View style={[styles.rideTrack, { backgroundColor: color }]} />
      ) : (
        <Svg width="100%" height="100%">
          <Line
            x1="50%"
            x2="50%"
            y1={0}
            y2="100%"
            stroke={colors.secondaryText}
            strokeOpacity={0.6}
            strokeWidth={3.5}
            strokeDasharray={[0.1, 7]}
            strokeLinecap="round"
          />
        </Svg>
      )}
    </View>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md },
    time: { lineHeight: typography.bodyStrong.lineHeight, fontVariant: ['tabular-nums'] },
    node: {
      ...corners.pill,
      width: NODE_SIZE,
      height: NODE_SIZE,
      borderWidth: 3,
      borderColor: colors.text,
      backgroundColor: colors.surface,
    },
    track: {
      position: 'absolute',
      top: NODE_SIZE / 2,
      width: NODE_SIZE,
      height: '100%',
      alignItems: 'center',
    },
    rideTrack: { flex: 1, width: 8 },
    content: { flex: 1 },
    details: { paddingTop: 2, paddingBottom: spacing.md },
    stop: { justifyContent: 'center', paddingVertical: spacing.xs },
    stopDot: {
      ...corners.pill,
      position: 'absolute',
      start: -(spacing.md + (NODE_SIZE + STOP_DOT_SIZE) / 2),
      width: STOP_DOT_SIZE,
      height: STOP_DOT_SIZE,
      backgroundColor: colors.surface,
    },
  });
