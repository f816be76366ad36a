import { useMemo } from 'react';

import { type DoctorView, useListDoctorsQuery } from '../services/api';
import { shortenDoctorName } from '../shared/utils/names';

export interface Doctor extends DoctorView {
  shortName: string;
}

/** The clinic's doctors, inactive ones included; empty until they have loaded. */
export function useDoctors(): Doctor[] {
  const { data } = useListDoctorsQuery();
  return useMemo(() => {
    const doctors = data?.items ?? [];
    const names = doctors.map(doctor => doctor.name);
    return doctors.map(doctor => ({
      ...doctor,
      shortName: shortenDoctorName(doctor.name, names),
    }));
  }, [data]);
}
