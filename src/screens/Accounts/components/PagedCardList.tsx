import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '../../../components/common/Button';
import { CardSegment } from '../../../components/common/Card';
import { QueryView } from '../../../components/common/QueryView';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { colors, spacing } from '../../../styles/theme';

interface PagedCardListProps<Item> {
  query: {
    currentData?: { pages: { items: Item[] }[] };
    error?: unknown;
    isFetching: boolean;
    hasNextPage: boolean;
    fetchNextPage(): unknown;
    refetch(): Promise<unknown>;
  };
  emptyState: ReactElement;
  renderItem(item: Item): ReactElement;
}

/** An infinite query's rows. Reaching the end loads the next page. */
export function PagedCardList<Item extends { id: string }>({
  query,
  emptyState,
  renderItem,
}: PagedCardListProps<Item>) {
  const { t } = useTranslation();
  const pullToRefresh = usePullToRefresh(query.refetch);
  const footer = query.isFetching ? (
    <ActivityIndicator color={colors.primary} style={styles.indicator} />
  ) : (
    <Button
      label={t('billing.ledger.loadMore')}
      variant="text"
      onPress={query.fetchNextPage}
    />
  );

  return (
    <QueryView query={query}>
      {({ pages }) => {
        const items = pages.flatMap(page => page.items);
        return items.length === 0 ? (
          emptyState
        ) : (
          <FlashList
            data={items}
            keyExtractor={item => item.id}
            renderItem={({ item, index }) => (
              <CardSegment
                isFirst={index === 0}
                isLast={index === items.length - 1}
              >
                {renderItem(item)}
              </CardSegment>
            )}
            onEndReached={() => query.hasNextPage && query.fetchNextPage()}
            ListFooterComponent={query.hasNextPage ? footer : null}
            maintainVisibleContentPosition={{ autoscrollToTopThreshold: 0 }}
            contentContainerStyle={styles.content}
            {...pullToRefresh}
          />
        );
      }}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.md },
  indicator: { padding: spacing.lg },
});
