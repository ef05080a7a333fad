import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { column, space } from '../../theme/metrics';

interface Props<Item> {
  items: readonly Item[];
  getKey(item: Item): string;
  getItemType?(item: Item): string;
  renderItem(item: Item): ReactElement;
  /** Above the header, from edge to edge. */
  banner?: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
}

/** The header is the first item, because FlashList adds a `ListHeaderComponent`'s height to its draw distance. */
const HEADER_ITEM = Symbol('header');

/** How far beyond the viewport rows are rendered, in points. New `items` render only what is visible. */
const DRAW_DISTANCE = { initial: 0, scrolled: 250 };

/** Offscreen rows that stay mounted. The header is evicted last, so any value above 0 preserves its state. */
const RECYCLE_POOL_SIZE = 2;

/** A virtualized list of cards, with the same padding as `Page`. */
export function CardList<Item>({
  items,
  getKey,
  getItemType,
  renderItem,
  banner,
  header,
  footer,
}: Props<Item>) {
  const data = useMemo<(Item | typeof HEADER_ITEM)[]>(() => [HEADER_ITEM, ...items], [items]);
  const [scrolledItems, setScrolledItems] = useState<readonly Item[] | null>(null);
  const headerElement = (
    <>
      {banner}
      {header && <View style={styles.block}>{header}</View>}
    </>
  );
  return (
    <FlashList
      data={data}
      keyExtractor={(item) => (item === HEADER_ITEM ? 'header' : getKey(item))}
      getItemType={(item) => (item === HEADER_ITEM ? 'header' : getItemType?.(item))}
      renderItem={({ item }) =>
        item === HEADER_ITEM ? headerElement : <View style={styles.block}>{renderItem(item)}</View>
      }
      drawDistance={scrolledItems === items ? DRAW_DISTANCE.scrolled : DRAW_DISTANCE.initial}
      onScroll={() => setScrolledItems(items)}
      maxItemsInRecyclePool={RECYCLE_POOL_SIZE}
      ListFooterComponent={<View style={[styles.block, styles.last]}>{footer}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
    />
  );
}

const styles = StyleSheet.create({
  block: { ...column, paddingHorizontal: space.l, paddingTop: space.m, gap: space.m },
  last: { paddingBottom: space.m },
});
