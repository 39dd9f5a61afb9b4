import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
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
}

/** The root of a screen in the navigator's sheet group. It fits its content and scrolls if taller. */
export function ModalSheet({ title, children }: ModalSheetProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const styles = useStyleSheet(buildStyles);

  return (
    <BottomSheet
      accessible={false}
      enablePanDownToClose
      topInset={insets.top + spacing.sm}
      animationConfigs={SHEET_SPRING}
      backdropComponent={SheetBackdrop}
      backgroundStyle={styles.background}
      handleStyle={styles.handle}
      handleIndicatorStyle={styles.handleIndicator}
      onClose={() => navigation.isFocused() && navigation.goBack()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View style={[styles.content, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
          <SheetHeader title={title} />
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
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
