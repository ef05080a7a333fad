import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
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
  /** How far beyond the viewport rows are rendered, in points. */
  drawDistance?: number;
}

/** A virtualized list of cards, with the same padding as `Page`. */
export function CardList<Item>({
  items,
  getKey,
  getItemType,
  renderItem,
  banner,
  header,
  footer,
  drawDistance = 250,
}: Props<Item>) {
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      getItemType={getItemType}
      renderItem={({ item }) => <View style={styles.block}>{renderItem(item)}</View>}
      drawDistance={drawDistance}
      ListHeaderComponent={
        <>
          {banner}
          {header && <View style={styles.block}>{header}</View>}
        </>
      }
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
