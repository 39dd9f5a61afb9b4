import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  value?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Makes the row a radio button. */
  isChecked?: boolean;
  role?: 'button' | 'link';
  onPress?: () => void;
}

export function ListRow(props: ListRowProps) {
  const { title, titleColor, subtitle, value, leading, trailing } = props;
  const { hasChevron, isChecked, role, onPress } = props;

  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText color={titleColor} style={styles.text}>
            {title}
          </AppText>
          {value !== undefined && (
            <AppText color="secondaryText" style={styles.text}>
              {value}
            </AppText>
          )}
        </View>
        {subtitle !== undefined && (
          <AppText variant="label" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      {isChecked && <Icon name="checkmark" color="accent" size={22} />}
      {hasChevron && <Icon name="chevron-forward" color="secondaryText" size={16} />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isChecked === undefined ? role : 'radio'}
      aria-checked={isChecked}
      aria-label={[title, value, subtitle].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
