import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/constants/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useBottomInset } from '@/hooks/useBottomInset';

/** A screen's root: it starts below the status bar and ends above the keyboard. */
export function Page({ children }: PropsWithChildren) {
  const { colors } = useAppTheme();
  const { top } = useSafeAreaInsets();
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { paddingTop: top, backgroundColor: colors.page }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/** A page's scrolling content, which ends clear of the tab bar or the home indicator. */
export function PageScrollView(props: ScrollViewProps) {
  const bottomInset = useBottomInset();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.xl }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
