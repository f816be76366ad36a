import { useState } from 'react';

import type { TransactionView } from '../../../services/api';
import { TransactionRow } from './TransactionRow';

/** Returns a list's row renderer, which keeps at most one row expanded. */
export function useTransactionRenderer() {
  const [expandedId, setExpandedId] = useState<string | null>(null);

  return function renderTransaction(transaction: TransactionView) {
    const isExpanded = transaction.id === expandedId;
    return (
      <TransactionRow
        transaction={transaction}
        isExpanded={isExpanded}
        onToggle={() => setExpandedId(isExpanded ? null : transaction.id)}
      />
    );
  };
}
