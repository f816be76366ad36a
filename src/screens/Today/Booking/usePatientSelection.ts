import { zodResolver } from '@hookform/resolvers/zod';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useToday } from '../../../hooks/useServerClock';
import { useSearchPatientsQuery } from '../../../services/api';
import { parsePhone } from '../../../shared/utils/phone';
import { createPatientSchema } from '../../../shared/validation/fields';

export const NEW_PATIENT = 'new';

/** Finds a booking's patient by phone number, or collects a new one in `form`. */
export function usePatientSelection() {
  const form = useForm({
    resolver: zodResolver(createPatientSchema(useToday())),
    defaultValues: { phone: '', name: '', birthYear: '', sex: '' },
  });
  const [choice, setChoice] = useState<string>();
  const phone = parsePhone(form.watch('phone'));
  const searchQuery = useSearchPatientsQuery(
    phone === null ? skipToken : { patientSearchRequest: { phone } },
  );
  const matches = phone === null ? undefined : searchQuery.currentData?.items;

  return {
    form,
    hasValidPhone: phone !== null,
    searchQuery,
    hasSearchResults: matches !== undefined,
    patient: matches?.find(({ id }) => id === choice),
    isNewPatient:
      matches !== undefined && (matches.length === 0 || choice === NEW_PATIENT),
    /** Takes a patient id or `NEW_PATIENT`. */
    pickPatient: setChoice,
  };
}

export type PatientSelection = ReturnType<typeof usePatientSelection>;
