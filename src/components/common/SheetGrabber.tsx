import { StyleSheet, View } from 'react-native';
import { corners, spacing } from '@/constants/theme';
import { useAppTheme } from '@/contexts/ThemeContext';

export function SheetGrabber() {
  const { colors } = useAppTheme();
  return <View style={[styles.grabber, { backgroundColor: colors.secondaryText }]} />;
}

const styles = StyleSheet.create({
  grabber: {
    ...corners.pill,
    width: 36,
    height: 5,
    alignSelf: 'center',
    marginVertical: spacing.sm,
    opacity: 0.45,
  },
});
