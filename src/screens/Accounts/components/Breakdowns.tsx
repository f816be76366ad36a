import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { RowCard } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import type { MethodTotals, PersonTotals } from '../../../services/api';
import { formatPaise } from '../../../shared/utils/money';
import { METHOD_ICONS } from '../transactionDisplay';

interface TotalsRowProps {
  title: string;
  leading: ReactNode;
  totals: MethodTotals | PersonTotals;
}

function TotalsRow({ title, leading, totals }: TotalsRowProps) {
  const { t } = useTranslation();
  const paymentText = t('billing.breakdown.paymentCount', {
    count: totals.paymentCount,
  });
  const refundText = t('billing.breakdown.refunded', {
    amount: formatPaise(totals.refundPaise),
  });
  return (
    <ListRow
      title={title}
      subtitle={
        totals.refundPaise > 0 ? `${paymentText}\n${refundText}` : paymentText
      }
      leading={leading}
      trailing={
        <AppText variant="title" isTabular>
          {formatPaise(totals.netPaise)}
        </AppText>
      }
    />
  );
}

export function MethodBreakdown({ rows }: { rows: MethodTotals[] }) {
  const { t } = useTranslation();
  return (
    <Section title={t('billing.breakdown.byMethod')}>
      <RowCard>
        {rows.map(row => (
          <TotalsRow
            key={row.method}
            title={t(`billing.methods.${row.method}`)}
            leading={<Avatar icon={METHOD_ICONS[row.method]} />}
            totals={row}
          />
        ))}
      </RowCard>
    </Section>
  );
}

interface PersonBreakdownProps {
  title: string;
  rows: PersonTotals[];
}

export function PersonBreakdown({ title, rows }: PersonBreakdownProps) {
  const { t } = useTranslation();
  if (rows.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <RowCard>
        {rows.map(row => (
          <TotalsRow
            key={row.id}
            title={row.name || t('billing.breakdown.unnamed')}
            leading={<Avatar name={row.name} />}
            totals={row}
          />
        ))}
      </RowCard>
    </Section>
  );
}
