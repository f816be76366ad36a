import { skipToken } from '@reduxjs/toolkit/query';

import { type AppointmentView, useGetWaitEstimateQuery } from '../services/api';
import { formatWaitEstimate } from '../shared/i18n/formatWaitEstimate';

/** The estimated wait as text; undefined while loading, or if the patient is not waiting. */
export function useWaitEstimate({ id, status }: AppointmentView) {
  const { currentData, isError } = useGetWaitEstimateQuery(
    status === 'checked_in' ? { appointmentId: id } : skipToken,
  );
  return currentData && !isError ? formatWaitEstimate(currentData) : undefined;
}
