import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { column, space } from '../../theme/metrics';

interface Props<Item> {
  items: readonly Item[];
  keyOf(item: Item): string;
  kindOf?(item: Item): string;
  render(item: Item): ReactElement;
  /** Above the header, from edge to edge. */
  banner?: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
}

/** A long list of cards, laid out like a `Page`. */
export function CardList<Item>({ items, keyOf, kindOf, render, banner, header, footer }: Props<Item>) {
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={({ item }) => <View style={styles.block}>{render(item)}</View>}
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
