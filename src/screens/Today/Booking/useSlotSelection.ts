import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import { useDoctors } from '../../../hooks/useDoctors';
import { useServerClock, useToday } from '../../../hooks/useServerClock';
import {
  isApiError,
  type SlotView,
  useListSlotsQuery,
} from '../../../services/api';
import { toEpochMs } from '../../../shared/utils/dates';

type SlotLoss = 'slot_taken' | 'slot_unavailable';

interface SlotChoice {
  slot: SlotView;
  /** Set when the server refused the slot. */
  refusal?: SlotLoss;
}

function findSlotLoss(slot: SlotView, nowMs: number): SlotLoss | null {
  if (slot.state === 'booked') {
    return 'slot_taken';
  }
  const isOver = toEpochMs(slot.bookableUntil) < nowMs;
  return slot.state === 'blocked' || isOver ? 'slot_unavailable' : null;
}

/**
 * The day, doctor and slot of a booking. Each defaults to the first one available.
 * A chosen slot that stops being open is reported as `slotLoss`, and never replaced silently.
 */
export function useSlotSelection(initial: {
  date?: string;
  doctorId?: string;
}) {
  const today = useToday();
  const doctors = useDoctors().filter(({ active }) => active);
  const [pickedDate, setPickedDate] = useState(initial.date);
  const [doctorId, setDoctorId] = useState(initial.doctorId);
  const [choice, setChoice] = useState<SlotChoice>();

  const date = pickedDate && pickedDate > today ? pickedDate : today;
  const doctor = doctors.find(({ id }) => id === doctorId) ?? doctors[0];
  const slotsQuery = useListSlotsQuery(
    doctor ? { doctorId: doctor.id, date } : skipToken,
  );
  const slots = slotsQuery.currentData?.items ?? [];
  const expiredCount = useServerClock(
    nowMs => slots.filter(slot => toEpochMs(slot.bookableUntil) < nowMs).length,
  );
  const refusedSlotId = choice?.refusal && choice.slot.id;
  const openSlots = slots
    .slice(expiredCount)
    .filter(({ id, state }) => state === 'open' && id !== refusedSlotId);

  // The default becomes the choice once it is fresh, so that its loss is reported too.
  if (choice === undefined && openSlots[0] && !slotsQuery.isFetching) {
    setChoice({ slot: openSlots[0] });
  }
  const chosenSlot = choice
    ? (slots.find(({ id }) => id === choice.slot.id) ?? choice.slot)
    : openSlots[0];
  const slotLoss = useServerClock(
    nowMs =>
      choice?.refusal ?? (chosenSlot ? findSlotLoss(chosenSlot, nowMs) : null),
  );
  const chosenStartMs = toEpochMs(chosenSlot?.startsAt ?? 0);

  return {
    date,
    isToday: date === today,
    doctors,
    doctor,
    slotsQuery,
    openSlots,
    slot: slotLoss === null ? chosenSlot : undefined,
    slotLoss,
    /** The slot to offer in place of a lost one. */
    nextSlot:
      openSlots.find(({ startsAt }) => toEpochMs(startsAt) > chosenStartMs) ??
      openSlots[0],
    pickSlot: (slot: SlotView) => setChoice({ slot }),
    pickDate(newDate: string) {
      setPickedDate(newDate);
      setChoice(undefined);
    },
    pickDoctor(newDoctorId: string) {
      setDoctorId(newDoctorId);
      setChoice(undefined);
    },
    /** Records `error` if it is the server's refusal of `slot`; rethrows any other. */
    recordRefusal(slot: SlotView, error: unknown) {
      if (isApiError(error, 'slot_taken')) {
        setChoice({ slot, refusal: 'slot_taken' });
      } else if (isApiError(error, 'slot_unavailable')) {
        setChoice({ slot, refusal: 'slot_unavailable' });
      } else {
        throw error;
      }
    },
  };
}

export type SlotSelection = ReturnType<typeof useSlotSelection>;
