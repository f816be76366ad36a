import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import { useDoctors } from '../../../hooks/useDoctors';
import { useServerClock, useToday } from '../../../hooks/useServerClock';
import { type SlotView, useListSlotsQuery } from '../../../services/api';
import { toEpochMs } from '../../../shared/utils/dates';

/** The day, doctor and slot of a booking. Each defaults to the first one available. */
export function useSlotSelection(initial: {
  date?: string;
  doctorId?: string;
}) {
  const today = useToday();
  const doctors = useDoctors().filter(({ active }) => active);
  const [date, setDate] = useState(initial.date ?? today);
  const [doctorId, setDoctorId] = useState(initial.doctorId);
  const [pickedSlot, pickSlot] = useState<SlotView>();

  const doctor = doctors.find(({ id }) => id === doctorId) ?? doctors[0];
  const slotsQuery = useListSlotsQuery(
    doctor ? { doctorId: doctor.id, date } : skipToken,
  );
  const slots = slotsQuery.currentData?.items ?? [];
  const expiredCount = useServerClock(
    nowMs => slots.filter(slot => toEpochMs(slot.bookableUntil) < nowMs).length,
  );
  const openSlots = slots
    .slice(expiredCount)
    .filter(({ state }) => state === 'open');
  // If the picked slot is taken meanwhile, the next one after it stands in.
  const slot =
    openSlots.find(
      ({ startsAt }) =>
        toEpochMs(startsAt) >= toEpochMs(pickedSlot?.startsAt ?? 0),
    ) ?? openSlots[0];

  return {
    date,
    isToday: date === today,
    doctors,
    doctor,
    slotsQuery,
    openSlots,
    slot,
    pickSlot,
    pickDate(newDate: string) {
      setDate(newDate);
      pickSlot(undefined);
    },
    pickDoctor(newDoctorId: string) {
      setDoctorId(newDoctorId);
      pickSlot(undefined);
    },
  };
}

export type SlotSelection = ReturnType<typeof useSlotSelection>;
