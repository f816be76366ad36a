import { generatedApi } from '../generated/endpoints';
import { OFFLINE_RETENTION_SECONDS } from './retention';

const staffMutation = { invalidatesTags: ['Staff' as const] };

generatedApi.enhanceEndpoints({
  addTagTypes: ['Devices', 'RecoveryCodes'],
  endpoints: {
    getCurrentMember: {
      providesTags: ['CurrentMember'],
      keepUnusedDataFor: OFFLINE_RETENTION_SECONDS,
    },
    updateCurrentMember: { invalidatesTags: ['CurrentMember', 'Staff'] },
    getRecoveryCodeStatus: { providesTags: ['RecoveryCodes'] },
    replaceRecoveryCodes: { invalidatesTags: ['RecoveryCodes'] },
    listDevices: { providesTags: ['Devices'] },
    signOutDevice: { invalidatesTags: ['Devices'] },
    previewAccountDeletion: { providesTags: ['Staff'] },
    // A `last_admin` refusal means that the preview was stale.
    deleteAccount: {
      invalidatesTags: (_result, error) => (error ? ['Staff'] : []),
    },
    listStaff: { providesTags: ['Staff'] },
    changeStaffRole: staffMutation,
    deactivateStaffMember: staffMutation,
    reactivateStaffMember: staffMutation,
    resetStaffAuthenticator: staffMutation,
    createInvitation: staffMutation,
    resendInvitation: staffMutation,
    revokeInvitation: staffMutation,
  },
});
