import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/common/Button';
import { Notice } from '../../../../components/common/Notice';
import { formatTime } from '../../../../shared/utils/dates';
import type { SlotSelection } from '../useSlotSelection';

/** Says that the chosen slot is no longer open, and offers the next one. */
export function SlotLossNotice({ selection }: { selection: SlotSelection }) {
  const { t } = useTranslation();
  const { slotLoss, nextSlot } = selection;
  if (slotLoss === null) {
    return null;
  }
  return (
    <>
      <Notice message={t(`errors.${slotLoss}`)} />
      {nextSlot && (
        <Button
          label={t('booking.useNextSlot', {
            time: formatTime(nextSlot.startsAt),
          })}
          variant="secondary"
          isCompact
          onPress={() => selection.pickSlot(nextSlot)}
        />
      )}
    </>
  );
}
