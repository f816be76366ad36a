import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/common/Button';
import { CardSegment } from '../../../../components/common/Card';
import { Notice } from '../../../../components/common/Notice';
import { Section } from '../../../../components/common/Section';
import { usePullToRefresh } from '../../../../hooks/usePullToRefresh';
import type { AuditEntryView } from '../../../../services/api';
import { getErrorMessage } from '../../../../shared/i18n/errorMessages';
import { formatInstant } from '../../../../shared/utils/dates';
import { spacing } from '../../../../styles/theme';
import { AuditEntryRow } from './AuditEntryRow';

interface AuditEntryListProps {
  entries: AuditEntryView[];
  hasNextPage: boolean;
  isFetching: boolean;
  error: unknown;
  onLoadMore(): void;
  onRefresh(): Promise<unknown>;
}

function formatDay(entry: AuditEntryView | undefined): string | undefined {
  return entry && formatInstant(entry.at, 'EEE, d MMM yyyy');
}

export function AuditEntryList({
  entries,
  hasNextPage,
  isFetching,
  error,
  onLoadMore,
  onRefresh,
}: AuditEntryListProps) {
  const { t } = useTranslation();
  const pullToRefresh = usePullToRefresh(onRefresh);

  function renderItem({
    item: entry,
    index,
  }: ListRenderItemInfo<AuditEntryView>) {
    const day = formatDay(entry);
    const isFirst = day !== formatDay(entries[index - 1]);
    return (
      <>
        {day && isFirst && (
          <View style={styles.day}>
            <Section title={day} />
          </View>
        )}
        <CardSegment
          isFirst={isFirst}
          isLast={day !== formatDay(entries[index + 1])}
        >
          <AuditEntryRow entry={entry} />
        </CardSegment>
      </>
    );
  }

  return (
    <FlashList
      data={entries}
      renderItem={renderItem}
      keyExtractor={entry => entry.id}
      maintainVisibleContentPosition={{ disabled: true }}
      // After a failure, only the button tries again.
      onEndReached={
        hasNextPage && !isFetching && !error ? () => onLoadMore() : undefined
      }
      ListFooterComponent={
        <View style={styles.footer}>
          <Notice
            message={error && !isFetching ? getErrorMessage(error) : undefined}
          />
          {hasNextPage && (
            <Button
              label={t('records.audit.loadMore')}
              variant="text"
              isBusy={isFetching}
              onPress={onLoadMore}
            />
          )}
        </View>
      }
      contentContainerStyle={styles.content}
      {...pullToRefresh}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  day: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  footer: { paddingVertical: spacing.md, gap: spacing.sm },
});
