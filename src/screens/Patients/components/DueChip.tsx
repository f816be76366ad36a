import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/common/Chip';
import { useToday } from '../../../hooks/useServerClock';
import { countDaysBetween } from '../../../shared/utils/dates';

export function DueChip({ dueOn }: { dueOn: string }) {
  const { t } = useTranslation();
  const dayCount = countDaysBetween(useToday(), dueOn);
  if (dayCount < 0) {
    return (
      <Chip
        tone="error"
        label={t('records.recall.overdue', { count: -dayCount })}
      />
    );
  }
  const nearLabels = [t('records.recall.dueToday'), t('common.tomorrow')];
  return (
    <Chip
      tone="warning"
      label={
        nearLabels[dayCount] ?? t('records.recall.dueIn', { count: dayCount })
      }
    />
  );
}
