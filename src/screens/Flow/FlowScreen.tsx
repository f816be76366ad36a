import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppointmentSheet } from '../../components/appointments/AppointmentSheet';
import { DoctorFilter } from '../../components/appointments/DoctorFilter';
import {
  isUnlinkedDoctor,
  UnlinkedDoctorState,
} from '../../components/appointments/UnlinkedDoctorState';
import { EmptyState } from '../../components/common/EmptyState';
import { BandOverlap } from '../../components/common/HeaderBand';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/TabHeader';
import { useCurrentMember } from '../../contexts/CurrentMemberContext';
import { useServerClock, useToday } from '../../hooks/useServerClock';
import { useListAppointmentsQuery } from '../../services/api';
import { formatDuration } from '../../shared/i18n/formatters';
import { spacing } from '../../styles/theme';
import { ColumnHeadings } from './components/ColumnHeadings';
import { FlowGrid, FlowGridSkeleton } from './components/FlowGrid';
import { WaitingRoomButton } from './components/WaitingRoomButton';
import { buildColumns, buildRows, calculateAverageWait } from './flowColumns';

export function FlowScreen() {
  const { t } = useTranslation();
  const member = useCurrentMember();
  const [doctorId, setDoctorId] = useState<string | null>(null);
  const [openedId, setOpenedId] = useState<string | null>(null);

  const dayQuery = useListAppointmentsQuery({ date: useToday() });
  const day = dayQuery.currentData?.items;
  const columns = useMemo(
    () => buildColumns(day ?? [], doctorId),
    [day, doctorId],
  );
  const rows = useMemo(() => buildRows(columns), [columns]);
  const averageWaitMinutes = useServerClock(nowMs =>
    calculateAverageWait(columns.checked_in, nowMs),
  );
  const openedAppointment = day?.find(({ id }) => id === openedId);

  function renderBoard() {
    if (isUnlinkedDoctor(member)) {
      return <UnlinkedDoctorState />;
    }
    if (rows.length === 0) {
      return (
        <EmptyState
          illustration="people"
          title={t('queue.flow.empty.title')}
          message={t('queue.flow.empty.message')}
        />
      );
    }
    return (
      <FlowGrid
        key={doctorId}
        rows={rows}
        onOpen={setOpenedId}
        onRefresh={dayQuery.refetch}
      />
    );
  }

  return (
    <Screen
      header={
        <>
          <TabHeader
            title={t('common.tabs.Flow')}
            overline={
              averageWaitMinutes === null
                ? undefined
                : t('queue.flow.averageWait', {
                    duration: formatDuration(averageWaitMinutes),
                  })
            }
            actions={
              member.permissions.includes('show_waiting_room') && (
                <WaitingRoomButton />
              )
            }
          />
          <BandOverlap>
            <ColumnHeadings columns={day && columns} />
          </BandOverlap>
        </>
      }
    >
      <View style={styles.filters}>
        <DoctorFilter doctorId={doctorId} onChange={setDoctorId} />
      </View>
      <QueryView query={dayQuery} skeleton={<FlowGridSkeleton />}>
        {renderBoard}
      </QueryView>
      {openedAppointment && (
        <AppointmentSheet
          appointment={openedAppointment}
          onClose={() => setOpenedId(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingVertical: spacing.xs } });
