import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '@/contexts/ThemeContext';

export function Divider({ startInset = 0 }: { startInset?: number }) {
  const { colors } = useAppTheme();
  return (
    <View
      style={{
        height: StyleSheet.hairlineWidth,
        marginStart: startInset,
        backgroundColor: colors.border,
      }}
    />
  );
}
