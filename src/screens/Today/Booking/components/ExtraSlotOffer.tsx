import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/common/Button';
import { Notice } from '../../../../components/common/Notice';
import {
  type SlotView,
  useCreateExtraSlotMutation,
} from '../../../../services/api';
import { getErrorMessage } from '../../../../shared/i18n/errorMessages';

interface ExtraSlotOfferProps {
  doctorId: string;
  date: string;
  onCreated(slot: SlotView): void;
}

/** Takes the place of the slot grid on a full day. */
export function ExtraSlotOffer({
  doctorId,
  date,
  onCreated,
}: ExtraSlotOfferProps) {
  const { t } = useTranslation();
  const [createExtraSlot, { isLoading, error }] = useCreateExtraSlotMutation();

  async function addSlot() {
    const { data: slot } = await createExtraSlot({
      extraSlotRequest: { doctorId, date },
    });
    if (slot) {
      onCreated(slot);
    }
  }

  return (
    <>
      <Notice tone="warning" message={t('booking.noSlots')} />
      <Notice message={error && getErrorMessage(error)} />
      <Button
        label={t('booking.addExtraSlot')}
        variant="secondary"
        icon="plus"
        isBusy={isLoading}
        onPress={addSlot}
      />
    </>
  );
}
