import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFooter,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corners, SHEET_SPRING, spacing, type Theme } from '@/constants/theme';
import { useStyleSheet } from '@/hooks/useStyleSheet';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ModalSheetProps {
  title: string;
  /** Content closes the sheet with `useBottomSheet().close()`. */
  children: ReactNode;
  /** Stays above the home indicator while `children` scroll. */
  footer?: ReactNode;
}

/** `footerComponent` takes no props of ours, and would remount if it were a closure. */
const FooterContext = createContext<ReactNode>(null);

/** The root of a screen in the navigator's sheet group. It fits its content and scrolls if taller. */
export function ModalSheet({ title, children, footer }: ModalSheetProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const styles = useStyleSheet(buildStyles);
  const [footerHeight, setFooterHeight] = useState(0);

  const footerView = (
    <View
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}
    >
      {footer}
    </View>
  );
  return (
    <FooterContext value={footerView}>
      <BottomSheet
        accessible={false}
        enablePanDownToClose
        topInset={insets.top + spacing.sm}
        animationConfigs={SHEET_SPRING}
        backdropComponent={SheetBackdrop}
        footerComponent={SheetFooter}
        backgroundStyle={styles.background}
        handleStyle={styles.handle}
        handleIndicatorStyle={styles.handleIndicator}
        onClose={() => navigation.isFocused() && navigation.goBack()}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: footerHeight }]}>
            <SheetHeader title={title} />
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </FooterContext>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.45}
    />
  );
}

function SheetFooter(props: BottomSheetFooterProps) {
  return <BottomSheetFooter {...props}>{useContext(FooterContext)}</BottomSheetFooter>;
}

function SheetHeader({ title }: { title: string }) {
  const { t } = useTranslation();
  const sheet = useBottomSheet();
  const styles = useStyleSheet(buildStyles);
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="subtitle" style={styles.title}>
        {title}
      </AppText>
      <Touchable aria-label={t('common.close')} onPress={() => sheet.close()}>
        <View style={styles.closeCircle}>
          <Icon name="close" size={18} />
        </View>
      </Touchable>
    </View>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    background: { ...corners.sheet, backgroundColor: colors.page },
    handle: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
    handleIndicator: { width: 36, height: 5, opacity: 0.45, backgroundColor: colors.secondaryText },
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
