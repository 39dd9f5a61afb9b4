import BottomSheet, {
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetGrabber } from '@/components/common/SheetGrabber';
import { TranslucentPanel } from '@/components/common/TranslucentPanel';
import { corners, SHEET_SPRING, spacing, type Theme } from '@/constants/theme';
import { useStyleSheet } from '@/hooks/useStyleSheet';

const COLLAPSED_HEIGHT_RATIO = 0.35;
const EXPANDED_HEIGHT_RATIO = 0.92;
const DEFAULT_SNAP_INDEX = 1;

interface MapSheetProps {
  /** The share of the screen that the sheet covers at first. */
  defaultHeightRatio: number;
  /** The height that a tab bar or a footer covers. */
  bottomInset: number;
  /** Receives the height of the sheet, above which the map frames its content. */
  renderMap: (sheetHeight: number) => ReactNode;
  /** A change returns the sheet to its default height, so that new content is in view. */
  contentKey?: unknown;
  children: ReactNode;
}

/** A full-screen map under a glass sheet that snaps to three heights. */
export function MapSheet(props: MapSheetProps) {
  const { defaultHeightRatio, bottomInset, renderMap, contentKey, children } = props;
  const sheetRef = useRef<BottomSheet>(null);
  const styles = useStyleSheet(buildStyles);
  const { height } = useSafeAreaFrame();
  const { top } = useSafeAreaInsets();
  const [isCollapsed, setIsCollapsed] = useState(false);
  // A hidden screen can measure 0, which makes the sheet lose its snap point.
  const [isHidden, setIsHidden] = useState(false);
  const collapsedHeight = height * COLLAPSED_HEIGHT_RATIO;
  const defaultHeight = height * defaultHeightRatio;
  const expandedHeight = Math.min(height * EXPANDED_HEIGHT_RATIO, height - top);
  const snapPoints = useMemo(
    () => [collapsedHeight, defaultHeight, expandedHeight],
    [collapsedHeight, defaultHeight, expandedHeight],
  );

  useEffect(() => sheetRef.current?.snapToIndex(DEFAULT_SNAP_INDEX), [contentKey]);

  return (
    <View
      style={styles.screen}
      onLayout={({ nativeEvent }) => setIsHidden(nativeEvent.layout.height === 0)}
    >
      {renderMap(isCollapsed ? collapsedHeight : defaultHeight)}
      <BottomSheet
        key={String(isHidden)}
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enableDynamicSizing={false}
        index={DEFAULT_SNAP_INDEX}
        snapPoints={snapPoints}
        animationConfigs={SHEET_SPRING}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onChange={(snapIndex) => setIsCollapsed(snapIndex === 0)}
      >
        <BottomSheetScrollView>
          <View style={[styles.content, { paddingBottom: bottomInset + spacing.lg }]}>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyleSheet(buildStyles);
  return <TranslucentPanel style={[style, styles.background]} />;
}

/** Also a button, so that the sheet can be resized without dragging. */
function SheetHandle() {
  const { t } = useTranslation();
  const sheet = useBottomSheet();

  function toggleHeight() {
    if (Math.round(sheet.animatedIndex.get()) === DEFAULT_SNAP_INDEX) sheet.expand();
    else sheet.snapToIndex(DEFAULT_SNAP_INDEX);
  }

  return (
    <Pressable
      role="button"
      aria-label={t('trip.resizePanel')}
      hitSlop={spacing.md}
      onPress={toggleHeight}
    >
      <SheetGrabber />
    </Pressable>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
    background: { ...corners.sheet, borderWidth: 0, pointerEvents: 'none' },
    content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  });
