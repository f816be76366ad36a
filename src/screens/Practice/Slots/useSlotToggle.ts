import { useState } from 'react';

import { useToast } from '../../../contexts/ToastContext';
import {
  type SlotView,
  useBlockSlotMutation,
  useUnblockSlotMutation,
} from '../../../services/api';
import { updateCachedSlot } from '../../../services/api/cache/practice';
import { getErrorMessage } from '../../../shared/i18n/errorMessages';
import { useAppDispatch } from '../../../shared/redux/hooks';

/** Blocks an open slot or reopens a blocked one. Several may be saving at once. */
export function useSlotToggle() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [blockSlot] = useBlockSlotMutation();
  const [unblockSlot] = useUnblockSlotMutation();
  const [savingSlotIds, setSavingSlotIds] = useState<string[]>([]);

  async function toggleSlot({ id: slotId, state }: SlotView) {
    setSavingSlotIds(ids => [...ids, slotId]);
    const { data, error } = await (state === 'open' ? blockSlot : unblockSlot)({
      slotId,
    });
    if (data) {
      dispatch(updateCachedSlot(data));
    } else {
      showToast({ kind: 'error', message: getErrorMessage(error) });
    }
    setSavingSlotIds(ids => ids.filter(id => id !== slotId));
  }

  return { toggleSlot, savingSlotIds };
}
