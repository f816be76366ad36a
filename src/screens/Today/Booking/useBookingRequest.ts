import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import {
  type BookingRequest,
  useCreateAppointmentMutation,
  useGetAppointmentQuery,
} from '../../../services/api';
import {
  isApiError,
  UNKNOWN_OUTCOME_CODES,
} from '../../../services/api/apiError';

/**
 * Books at most one appointment, since every attempt has the same id. An attempt
 * whose response was lost may have been saved, so the id is then looked up.
 */
export function useBookingRequest() {
  const [appointmentId] = useState(() => generateUuid());
  const [isOutcomeUnknown, setIsOutcomeUnknown] = useState(false);
  const [createAppointment, creation] = useCreateAppointmentMutation();
  const lookup = useGetAppointmentQuery(
    isOutcomeUnknown ? { appointmentId } : skipToken,
  );

  async function sendBooking(fields: Omit<BookingRequest, 'id'>) {
    try {
      const bookingRequest = { ...fields, id: appointmentId };
      await createAppointment({ bookingRequest }).unwrap();
    } catch (error) {
      if (isApiError(error, ...UNKNOWN_OUTCOME_CODES)) {
        setIsOutcomeUnknown(true);
      }
      throw error;
    }
  }

  const appointment = creation.data ?? lookup.data;
  return {
    sendBooking,
    appointment,
    isSending: creation.isLoading,
    /** While true, a slot that shows as booked may hold this very booking. */
    mayHoldSlot:
      creation.isLoading || lookup.isFetching || appointment !== undefined,
  };
}
