import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFooter,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { createContext, useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corners, SHEET_SPRING, spacing, type Theme } from '@/constants/theme';
import { useStyleSheet } from '@/hooks/useStyleSheet';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SheetGrabber } from './SheetGrabber';
import { Touchable } from './Touchable';

interface ModalSheetProps {
  title: string;
  /** Content closes the sheet with `useBottomSheet().close()`. */
  children: ReactNode;
  /** Stays above the home indicator while `children` scroll. */
  footer?: ReactNode;
  /** Keeps the sheet open while it waits for a result that the rider must see. */
  isBusy?: boolean;
}

/** The footer and backdrop components take no props of ours, and would remount as closures. */
const SheetContext = createContext({ footerView: null as ReactNode, isBusy: false });

/** The root of a screen in the navigator's sheet group. It fits its content and scrolls if taller. */
export function ModalSheet({ title, children, footer, isBusy = false }: ModalSheetProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const styles = useStyleSheet(buildStyles);
  const [footerHeight, setFooterHeight] = useState(0);
  usePreventRemove(isBusy, () => undefined);

  const footerView = (
    <View
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}
    >
      {footer}
    </View>
  );
  return (
    <SheetContext value={{ footerView, isBusy }}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose={!isBusy}
        topInset={insets.top + spacing.sm}
        animationConfigs={SHEET_SPRING}
        backdropComponent={SheetBackdrop}
        footerComponent={SheetFooter}
        backgroundComponent={SheetBackground}
        handleComponent={SheetGrabber}
        onClose={() => navigation.isFocused() && navigation.goBack()}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: footerHeight }]}>
            <SheetHeader title={title} isBusy={isBusy} />
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </SheetContext>
  );
}

/** Replaces the default, which screen readers announce as an adjustable control. */
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyleSheet(buildStyles);
  return <View style={[style, styles.background]} />;
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { isBusy } = useContext(SheetContext);
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      pressBehavior={isBusy ? 'collapse' : 'close'}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.45}
    />
  );
}

function SheetFooter(props: BottomSheetFooterProps) {
  return <BottomSheetFooter {...props}>{useContext(SheetContext).footerView}</BottomSheetFooter>;
}

function SheetHeader({ title, isBusy }: { title: string; isBusy: boolean }) {
  const { t } = useTranslation();
  const sheet = useBottomSheet();
  const styles = useStyleSheet(buildStyles);
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="subtitle" style={styles.title}>
        {title}
      </AppText>
      <Touchable aria-label={t('common.close')} disabled={isBusy} onPress={() => sheet.close()}>
        <View style={styles.closeCircle}>
          <Icon name="close" size={18} />
        </View>
      </Touchable>
    </View>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    background: { ...corners.sheet, backgroundColor: colors.page, pointerEvents: 'none' },
    content: { gap: spacing.md, paddingHorizontal: spacing.lg },
    footer: {
      gap: spacing.md,
      paddingTop: spacing.md,
      paddingHorizontal: spacing.lg,
      backgroundColor: colors.page,
    },
    header: { flexDirection: 'row', alignItems: 'center', marginBottom: -spacing.sm },
    title: { flex: 1 },
    closeCircle: {
      ...corners.pill,
      width: 32,
      height: 32,
      alignSelf: 'flex-end',
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.control,
    },
  });
