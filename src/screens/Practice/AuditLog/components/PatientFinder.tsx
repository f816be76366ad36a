import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { patientPhoneInput } from '../../../../components/common/inputPresets';
import { TextField } from '../../../../components/common/TextField';
import { PatientSearchResults } from '../../../../components/patients/PatientSearchResults';
import type { PatientSummary } from '../../../../services/api';
import { parsePhone } from '../../../../shared/utils/phone';

interface PatientFinderProps {
  onSelect(patient: PatientSummary): void;
}

export function PatientFinder({ onSelect }: PatientFinderProps) {
  const { t } = useTranslation();
  const [phoneText, setPhoneText] = useState('');
  const isComplete = parsePhone(phoneText) !== null;
  return (
    <>
      <TextField
        {...patientPhoneInput}
        label={t('booking.phone')}
        hint={isComplete ? undefined : t('records.search.incomplete.message')}
        value={phoneText}
        onChangeText={setPhoneText}
      />
      {isComplete && (
        <PatientSearchResults phoneText={phoneText} onSelect={onSelect} />
      )}
    </>
  );
}
