import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/theme';
import { CardSegment } from './Card';

interface CardListProps<Item> {
  items: Item[];
  /** Scrolls with the list. */
  header?: ReactNode;
  footer?: ReactElement | null;
  renderRow(item: Item): ReactNode;
  onEndReached?(): void;
  onRefresh(): Promise<unknown>;
}

/** A virtualised list that looks like one `RowCard`. */
export function CardList<Item extends { id: string }>({
  items,
  header,
  footer,
  renderRow,
  onEndReached,
  onRefresh,
}: CardListProps<Item>) {
  const pullToRefresh = usePullToRefresh(onRefresh);
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </CardSegment>
      )}
      ListHeaderComponent={
        <View style={header ? styles.header : styles.spacer}>{header}</View>
      }
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      // New rows arrive at the top, and must not be scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={layout.list}
      {...pullToRefresh}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    gap: spacing.md,
  },
  spacer: { height: spacing.lg },
});
