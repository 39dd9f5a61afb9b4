import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';

interface GroupedListProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function GroupedList({ title, footnote, children }: GroupedListProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText role="heading" variant="caption" color="secondaryText" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card>
        {rows.map((row, rowIndex) => (
          <Fragment key={row.key}>
            {rowIndex > 0 && <Divider startInset={spacing.lg} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote !== undefined && (
        <AppText variant="caption" color="secondaryText" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  title: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    textTransform: 'uppercase',
    letterSpacing: 0.5,
  },
  footnote: { marginHorizontal: spacing.lg },
});
