import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { QueryView } from '../../../components/common/QueryView';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { Section } from '../../../components/common/Section';
import { useDoctors } from '../../../hooks/useDoctors';
import { useRequestAction } from '../../../hooks/useRequestAction';
import {
  useDeactivateDoctorMutation,
  useListUpcomingAppointmentsQuery,
} from '../../../services/api';
import type { ScreenProps } from '../../../shared/navigation';
import { BookingRow } from '../components/BookingRow';
import { CardList } from '../../../components/common/CardList';
import { ListFooter } from '../components/ListFooter';

/** Lists the doctor's upcoming bookings, before the deactivation and after it. */
export function DoctorDeactivationScreen({
  navigation,
  route,
}: ScreenProps<'DoctorDeactivation'>) {
  const { doctorId } = route.params;
  const { t } = useTranslation();
  const runAction = useRequestAction();
  const doctors = useDoctors();
  const bookingsQuery = useListUpcomingAppointmentsQuery({ doctorId });
  const [deactivateDoctor, { isLoading }] = useDeactivateDoctorMutation();
  const doctor = doctors.find(({ id }) => id === doctorId);
  const isActive = doctor?.active;
  const isLastActiveDoctor =
    isActive && doctors.filter(({ active }) => active).length === 1;

  async function applyDeactivation(bookingCount: number) {
    await runAction({
      async sendRequest() {
        await deactivateDoctor({ doctorId }).unwrap();
        if (bookingCount === 0) {
          navigation.popTo('Doctors');
        }
      },
      successMessage: t('practice.doctors.deactivated', { name: doctor?.name }),
    });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(
            isActive
              ? 'practice.doctors.deactivate'
              : 'practice.doctors.bookings',
          )}
          subtitle={doctor?.name}
        />
      }
    >
      <QueryView query={bookingsQuery}>
        {({ items }) => (
          <>
            <CardList
              items={items}
              renderRow={appointment => (
                <BookingRow appointment={appointment} />
              )}
              onRefresh={bookingsQuery.refetch}
              header={
                <>
                  <Notice
                    tone="info"
                    message={t(
                      isActive
                        ? 'practice.doctors.deactivateMessage'
                        : 'practice.doctors.isInactive',
                    )}
                  />
                  {isLastActiveDoctor && (
                    <Notice
                      tone="warning"
                      message={t('practice.doctors.lastDoctor')}
                    />
                  )}
                  <Section
                    title={t('practice.doctors.bookingCount', {
                      count: items.length,
                    })}
                  />
                </>
              }
            />
            <ListFooter>
              {isActive ? (
                <Button
                  variant="danger"
                  label={t('practice.doctors.deactivateConfirm')}
                  isBusy={isLoading}
                  onPress={() => applyDeactivation(items.length)}
                />
              ) : (
                <Button
                  label={t('common.done')}
                  onPress={() => navigation.popTo('Doctors')}
                />
              )}
            </ListFooter>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
