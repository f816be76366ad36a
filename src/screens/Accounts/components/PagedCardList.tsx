import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '../../../components/common/Button';
import { CardList } from '../../../components/common/CardList';
import { QueryView } from '../../../components/common/QueryView';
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
  renderRow(item: Item): ReactElement;
}

/** An infinite query's rows. Reaching the end loads the next page. */
export function PagedCardList<Item extends { id: string }>({
  query,
  emptyState,
  renderRow,
}: PagedCardListProps<Item>) {
  const { t } = useTranslation();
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
          <CardList
            items={items}
            renderRow={renderRow}
            footer={query.hasNextPage ? footer : null}
            onEndReached={() => query.hasNextPage && query.fetchNextPage()}
            onRefresh={query.refetch}
          />
        );
      }}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  indicator: { padding: spacing.lg },
});
