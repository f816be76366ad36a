import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { RowCard } from '../../../components/common/Card';
import type { IconName } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { Sheet } from '../../../components/common/Sheet';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { RecallView } from '../../../services/api';
import { joinDetails } from '../../../shared/utils/text';
import type { Tone } from '../../../styles/theme';
import { useRecallActions } from '../useRecallActions';
import { useDescribeRecall } from '../useRecordLabels';

interface RecallSheetProps {
  recall: RecallView;
  /** Absent on the record itself. */
  onOpenRecord?(): void;
  onChange?(): void;
  onClose(): void;
}

interface SheetAction {
  title: string;
  hint?: string;
  icon: IconName;
  tone?: Tone;
  run(): void;
}

export function RecallSheet({
  recall,
  onOpenRecord,
  onChange,
  onClose,
}: RecallSheetProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const describeRecall = useDescribeRecall();
  const actions = useRecallActions(recall, onChange);

  function renderAction({ title, hint, icon, tone, run }: SheetAction) {
    return (
      <ListRow
        title={title}
        subtitle={isOffline ? t('common.offline.actionUnavailable') : hint}
        leading={<Avatar icon={icon} tone={isOffline ? 'neutral' : tone} />}
        trailing={null}
        isDisabled={isOffline}
        onPress={() => {
          onClose();
          run();
        }}
      />
    );
  }

  return (
    <Sheet
      title={recall.patient.name}
      subtitle={joinDetails(
        t('records.recall.dueBack'),
        describeRecall(recall),
      )}
      leading={<Avatar name={recall.patient.name} />}
      onClose={onClose}
    >
      {recall.note ? <AppText>{recall.note}</AppText> : null}
      <RowCard>
        {recall.status === 'due' &&
          renderAction({
            title: t('records.recall.called'),
            hint: t('records.recall.calledHint'),
            icon: 'phone-check-outline',
            run: actions.markCalled,
          })}
        {renderAction({
          title: t('records.recall.booked'),
          hint: actions.canBook ? t('records.recall.bookedHint') : undefined,
          icon: 'calendar-check-outline',
          run: actions.markBooked,
        })}
        {onOpenRecord &&
          renderAction({
            title: t('appointments.sheet.openRecord'),
            icon: 'account-details-outline',
            run: onOpenRecord,
          })}
        {renderAction({
          title: t('records.recall.dismiss'),
          hint: t('records.recall.dismissHint'),
          icon: 'calendar-remove-outline',
          tone: 'error',
          run: actions.dismissRecall,
        })}
      </RowCard>
    </Sheet>
  );
}
