import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useStationListItems } from '@/hooks/stations/useStationListItems';
import { useBottomInset } from '@/hooks/useBottomInset';
import { getStationListItemKey, type StationListItem } from '@/services/stations/stationListItems';
import { StationListRow } from './StationListRow';

/** By default FlashList would scroll a new favourite, alert or banner out of view. */
const NO_SCROLL_ANCHORING = { disabled: true };

interface StationListProps {
  query: string;
  header: ReactElement;
}

export function StationList({ query, header }: StationListProps) {
  const items = useStationListItems(query);
  const bottomInset = useBottomInset();
  const listRef = useRef<FlashListRef<StationListItem>>(null);
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getStationListItemKey}
      getItemType={getItemType}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.xl }]}
    />
  );
}

function getItemType(item: StationListItem) {
  return item.kind;
}

function renderItem({ item }: ListRenderItemInfo<StationListItem>) {
  return (
    <View
      style={[item.kind !== 'lineStop' && styles.item, item.kind === 'heading' && styles.heading]}
    >
      <StationListRow item={item} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  item: { paddingTop: 10 },
  heading: { paddingTop: spacing.lg },
});
