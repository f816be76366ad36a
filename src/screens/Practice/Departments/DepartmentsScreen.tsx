import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/common/Avatar';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { FloatingButton } from '../../../components/common/FloatingButton';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { QueryView } from '../../../components/common/QueryView';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { useDoctors } from '../../../hooks/useDoctors';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useRequestAction } from '../../../hooks/useRequestAction';
import {
  type DepartmentView,
  useDeleteDepartmentMutation,
  useListDepartmentsQuery,
} from '../../../services/api';
import { CardList } from '../../../components/common/CardList';
import { DepartmentSheet } from './DepartmentSheet';

export function DepartmentsScreen() {
  const { t } = useTranslation();
  const runAction = useRequestAction();
  const isOffline = useIsOffline();
  const doctors = useDoctors();
  const departmentsQuery = useListDepartmentsQuery();
  const [deleteDepartment] = useDeleteDepartmentMutation();
  const [isAdding, setIsAdding] = useState(false);
  const [openedDepartment, setOpenedDepartment] =
    useState<DepartmentView | null>(null);

  function countDoctors({ id }: DepartmentView): number {
    return doctors.filter(doctor => doctor.departmentId === id).length;
  }

  async function confirmDeletion({ id, name }: DepartmentView) {
    setOpenedDepartment(null);
    await runAction({
      confirmation: {
        title: t('practice.departments.deleteTitle', { name }),
        message: t('practice.departments.deleteMessage'),
        confirmLabel: t('practice.departments.deleteConfirm'),
        isDestructive: true,
      },
      sendRequest: () => deleteDepartment({ departmentId: id }).unwrap(),
      successMessage: t('practice.departments.deleted', { name }),
    });
  }

  return (
    <Screen header={<ScreenHeader title={t('practice.departments.title')} />}>
      <QueryView query={departmentsQuery}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              illustration="people"
              title={t('practice.departments.empty.title')}
              message={t('practice.departments.empty.message')}
            />
          ) : (
            <CardList
              items={items}
              onRefresh={departmentsQuery.refetch}
              renderRow={department => (
                <ListRow
                  leading={<Avatar icon="sitemap-outline" />}
                  title={department.name}
                  subtitle={t('practice.departments.doctorCount', {
                    count: countDoctors(department),
                  })}
                  onPress={() => setOpenedDepartment(department)}
                />
              )}
            />
          )
        }
      </QueryView>
      <FloatingButton
        label={t('practice.departments.add')}
        isDisabled={isOffline}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && <DepartmentSheet onClose={() => setIsAdding(false)} />}
      {openedDepartment && (
        <DepartmentSheet
          department={openedDepartment}
          onClose={() => setOpenedDepartment(null)}
        >
          {countDoctors(openedDepartment) > 0 ? (
            <Notice tone="neutral" message={t('practice.departments.inUse')} />
          ) : (
            <Button
              variant="dangerText"
              label={t('practice.departments.delete')}
              onPress={() => confirmDeletion(openedDepartment)}
            />
          )}
        </DepartmentSheet>
      )}
    </Screen>
  );
}
