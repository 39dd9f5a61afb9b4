import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { AppText } from './AppText';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function TabHeader({ title, subtitle, trailing }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titleLine}>
        <AppText role="heading" variant="largeTitle">
          {title}
        </AppText>
        {trailing}
      </View>
      {subtitle !== undefined && (
        <AppText variant="label" color="secondaryText">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs },
  titleLine: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
