import { useTranslation } from 'react-i18next';

import { AppText } from '../../../../components/common/AppText';
import { RowCard } from '../../../../components/common/Card';
import { ListRow } from '../../../../components/common/ListRow';
import { Notice } from '../../../../components/common/Notice';
import { Section } from '../../../../components/common/Section';
import type { BulkSlotResult } from '../../../../services/api';
import { formatDateTime, formatTime } from '../../../../shared/utils/dates';
import { buildCountValues } from '../slotDisplay';

/** What Publish leaves out: the slots that exist, and those that overlap another. */
export function SkippedSlots({ preview }: { preview: BulkSlotResult }) {
  const { t } = useTranslation();
  const { existingCount, existingBlockedCount, rejectedCount, rejectedSlots } =
    preview;
  const unlistedCount = rejectedCount - rejectedSlots.length;
  return (
    <>
      {existingCount > 0 && (
        <Notice
          tone="info"
          message={t('practice.bulk.existing', buildCountValues(existingCount))}
        />
      )}
      {existingBlockedCount > 0 && (
        <Notice
          tone="warning"
          message={t(
            'practice.bulk.existingBlocked',
            buildCountValues(existingBlockedCount),
          )}
        />
      )}
      {rejectedCount > 0 && (
        <Section
          title={t('practice.bulk.rejected', buildCountValues(rejectedCount))}
        >
          <Notice tone="warning" message={t('practice.bulk.rejectedReason')} />
          <RowCard>
            {rejectedSlots.map(({ doctorName, startsAt, endsAt }, index) => (
              <ListRow
                key={index}
                title={`${formatDateTime(startsAt)} – ${formatTime(endsAt)}`}
                subtitle={doctorName}
              />
            ))}
          </RowCard>
          {unlistedCount > 0 && (
            <AppText color="textSecondary" isCentered>
              {t('practice.bulk.rejectedMore', buildCountValues(unlistedCount))}
            </AppText>
          )}
        </Section>
      )}
    </>
  );
}
