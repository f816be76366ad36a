import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CardSegment } from '../../../components/common/Card';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { spacing } from '../../../styles/theme';

interface CardListProps<Item> {
  items: Item[];
  renderRow(item: Item): ReactNode;
  onRefresh(): Promise<unknown>;
}

/** A virtualised list that looks like one `RowCard`. */
export function CardList<Item extends { id: string }>({
  items,
  renderRow,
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
      // New rows arrive at the top, and must not be scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...pullToRefresh}
    />
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.lg } });
