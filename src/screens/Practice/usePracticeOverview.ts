import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import {
  useGetSetupChecklistQuery,
  useGetSlotSummaryQuery,
  useListClinicPhotosQuery,
  useListDepartmentsQuery,
  useListDoctorsQuery,
  useListStaffQuery,
} from '../../services/api';

export type PracticeOverview = ReturnType<typeof usePracticeOverview>;

/** The data behind the Practice tab. Each part is undefined until it has loaded. */
export function usePracticeOverview() {
  const queries = {
    checklist: useGetSetupChecklistQuery(),
    doctors: useListDoctorsQuery(),
    departments: useListDepartmentsQuery(),
    photos: useListClinicPhotosQuery(),
    slotSummary: useGetSlotSummaryQuery(),
    staff: useListStaffQuery(),
  };
  const refetch = () =>
    Promise.all(Object.values(queries).map(query => query.refetch()));

  return {
    checklistQuery: queries.checklist,
    doctors: queries.doctors.data?.items,
    departments: queries.departments.data?.items,
    photos: queries.photos.data?.items,
    slotSummary: queries.slotSummary.data,
    staff: queries.staff.data,
    refetch,
    pullToRefresh: usePullToRefresh(refetch),
  };
}
