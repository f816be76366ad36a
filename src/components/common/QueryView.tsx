import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../shared/i18n/errorMessages';
import { spacing } from '../../styles/theme';
import { EmptyState } from './EmptyState';
import { ListSkeleton } from './Skeleton';

interface QueryViewProps<Data> {
  query: {
    currentData?: Data;
    error?: unknown;
    isFetching: boolean;
    refetch(): unknown;
  };
  /** Defaults to a padded list skeleton. */
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Data stays on screen through a refetch, also one that fails. */
export function QueryView<Data>({
  query,
  skeleton,
  children,
}: QueryViewProps<Data>) {
  const { t } = useTranslation();
  if (query.currentData !== undefined) {
    return children(query.currentData);
  }
  if (query.error && !query.isFetching) {
    return (
      <EmptyState
        illustration="disconnected"
        title={t('common.loadFailed')}
        message={getErrorMessage(query.error)}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  }
  return (
    skeleton ?? (
      <View style={styles.skeleton}>
        <ListSkeleton />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, padding: spacing.lg, overflow: 'hidden' },
});
