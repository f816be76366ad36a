import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import {
  api,
  type PatientRecord,
  type ReportView,
} from '../../../services/api';
import { useAppDispatch } from '../../../shared/redux/hooks';

/**
 * Opens the record each time that its screen comes into view. The server audits
 * each opening, so the result stays in this hook and never enters the query cache.
 */
export function usePatientRecord(patientId: string) {
  const dispatch = useAppDispatch();
  const [record, setRecord] = useState<PatientRecord>();
  const [error, setError] = useState<unknown>();
  const pendingOpenRef = useRef<Promise<void>>(null);

  // Concurrent callers, such as several expired thumbnails, share one request.
  const openRecord = useCallback(() => {
    async function sendRequest() {
      setError(undefined);
      const result = await dispatch(
        api.endpoints.openPatientRecord.initiate(
          { patientId },
          { track: false },
        ),
      );
      pendingOpenRef.current = null;
      setError(result.error);
      setRecord(current => result.data ?? current);
    }
    pendingOpenRef.current ??= sendRequest();
    return pendingOpenRef.current;
  }, [dispatch, patientId]);

  useFocusEffect(
    useCallback(() => {
      openRecord();
    }, [openRecord]),
  );

  /** Shows a saved change without another opening. Null removes the report. */
  function replaceReport(reportId: string, replacement: ReportView | null) {
    setRecord(
      current =>
        current && {
          ...current,
          visits: current.visits.map(visit => ({
            ...visit,
            reports: visit.reports.flatMap(report =>
              report.id === reportId ? (replacement ?? []) : report,
            ),
          })),
        },
    );
  }

  return {
    record: record?.id === patientId ? record : undefined,
    error,
    openRecord,
    replaceReport,
  };
}
