import { useNavigation } from '@react-navigation/native';
import { type ComponentProps, Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../../components/common/Avatar';
import { Button } from '../../../components/common/Button';
import { RowCard } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { QueryView } from '../../../components/common/QueryView';
import { Section } from '../../../components/common/Section';
import { ListSkeleton } from '../../../components/common/Skeleton';
import type { TransactionPage } from '../../../services/api';
import type { PeriodSelection } from '../../../shared/navigation/billing';
import { spacing } from '../../../styles/theme';
import { useTransactionRenderer } from './useTransactionRenderer';

const PREVIEW_ROW_COUNT = 4;

interface LedgerPreviewProps {
  selection: PeriodSelection;
  query: ComponentProps<typeof QueryView<TransactionPage>>['query'];
}

export function LedgerPreview({ selection, query }: LedgerPreviewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const renderTransaction = useTransactionRenderer();

  return (
    <Section
      title={t('billing.ledger.title')}
      action={
        <Button
          label={t('billing.ledger.seeAll')}
          variant="text"
          isCompact
          onPress={() => navigation.navigate('Ledger', selection)}
          style={styles.link}
        />
      }
    >
      <QueryView
        query={query}
        skeleton={<ListSkeleton rowCount={PREVIEW_ROW_COUNT} />}
      >
        {({ items }) => (
          <RowCard>
            {items.slice(0, PREVIEW_ROW_COUNT).map(transaction => (
              <Fragment key={transaction.id}>
                {renderTransaction(transaction)}
              </Fragment>
            ))}
            {items.length === 0 && (
              <ListRow
                title={t('billing.ledger.emptyTitle')}
                subtitle={t('billing.ledger.emptyMessage')}
                leading={<Avatar icon="receipt-text-outline" />}
              />
            )}
          </RowCard>
        )}
      </QueryView>
    </Section>
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: -spacing.md, marginRight: -spacing.lg },
});
