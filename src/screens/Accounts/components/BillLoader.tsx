import type { ReactElement } from 'react';

import { QueryView } from '../../../components/common/QueryView';
import { Screen } from '../../../components/common/Screen';
import { type Bill, useGetBillQuery } from '../../../services/api';

interface BillLoaderProps {
  appointmentId: string;
  /** Shown above the skeleton and the error state. */
  header: ReactElement;
  children(bill: Bill): ReactElement;
}

/** Renders the whole screen from `children` once the appointment's bill has loaded. */
export function BillLoader({
  appointmentId,
  header,
  children,
}: BillLoaderProps) {
  const query = useGetBillQuery({ appointmentId });
  if (query.currentData !== undefined) {
    return children(query.currentData);
  }
  return (
    <Screen header={header}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
