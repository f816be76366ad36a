import { baseApi as api } from "../baseApi";
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    listAppointments: build.query<
      ListAppointmentsApiResponse,
      ListAppointmentsApiArg
    >({
      query: (queryArg) => ({
        url: `/appointments`,
        params: {
          date: queryArg.date,
        },
      }),
    }),
    createAppointment: build.mutation<
      CreateAppointmentApiResponse,
      CreateAppointmentApiArg
    >({
      query: (queryArg) => ({
        url: `/appointments`,
        method: "POST",
        body: queryArg.bookingRequest,
      }),
    }),
    getAppointment: build.query<
      GetAppointmentApiResponse,
      GetAppointmentApiArg
    >({
      query: (queryArg) => ({ url: `/appointments/${queryArg.appointmentId}` }),
    }),
    getBill: build.query<GetBillApiResponse, GetBillApiArg>({
      query: (queryArg) => ({
        url: `/appointments/${queryArg.appointmentId}/bill`,
      }),
    }),
    cancelAppointment: build.mutation<
      CancelAppointmentApiResponse,
      CancelAppointmentApiArg
    >({
      query: (queryArg) => ({
        url: `/appointments/${queryArg.appointmentId}/cancel`,
        method: "POST",
        body: queryArg.cancelRequest,
      }),
    }),
    checkInPatient: build.mutation<
      CheckInPatientApiResponse,
      CheckInPatientApiArg
    >({
      query: (queryArg) => ({
        url: `/appointments/${queryArg.appointmentId}/check-in`,
        method: "POST",
      }),
    }),
    collectPayment: build.mutation<
      CollectPaymentApiResponse,
      CollectPaymentApiArg
    >({
      query: (queryArg) => ({
        url: `/appointments/${queryArg.appointmentId}/collections`,
        method: "POST",
        body: queryArg.collectionRequest,
      }),
    }),
    endConsultation: build.mutation<
      EndConsultationApiResponse,
      EndConsultationApiArg
    >({
      query: (queryArg) => ({
        url: `/appointments/${queryArg.appointmentId}/end`,
        method: "POST",
      }),
    }),
    moveToQueueEnd: build.mutation<
      MoveToQueueEndApiResponse,
      MoveToQueueEndApiArg
    >({
      query: (queryArg) => ({
        url: `/appointments/${queryArg.appointmentId}/move-to-end`,
        method: "POST",
      }),
    }),
    markNoShow: build.mutation<MarkNoShowApiResponse, MarkNoShowApiArg>({
      query: (queryArg) => ({
        url: `/appointments/${queryArg.appointmentId}/no-show`,
        method: "POST",
      }),
    }),
    uploadReport: build.mutation<UploadReportApiResponse, UploadReportApiArg>({
      query: (queryArg) => ({
        url: `/appointments/${queryArg.appointmentId}/reports`,
        method: "POST",
        body: queryArg.reportUpload,
      }),
    }),
    rescheduleAppointment: build.mutation<
      RescheduleAppointmentApiResponse,
      RescheduleAppointmentApiArg
    >({
      query: (queryArg) => ({
        url: `/appointments/${queryArg.appointmentId}/reschedule`,
        method: "POST",
        body: queryArg.rescheduleRequest,
      }),
    }),
    startConsultation: build.mutation<
      StartConsultationApiResponse,
      StartConsultationApiArg
    >({
      query: (queryArg) => ({
        url: `/appointments/${queryArg.appointmentId}/start`,
        method: "POST",
        body: queryArg.startRequest,
      }),
    }),
    undoFinalStatus: build.mutation<
      UndoFinalStatusApiResponse,
      UndoFinalStatusApiArg
    >({
      query: (queryArg) => ({
        url: `/appointments/${queryArg.appointmentId}/undo`,
        method: "POST",
      }),
    }),
    getWaitEstimate: build.query<
      GetWaitEstimateApiResponse,
      GetWaitEstimateApiArg
    >({
      query: (queryArg) => ({
        url: `/appointments/${queryArg.appointmentId}/wait-estimate`,
      }),
    }),
    listAuditEntries: build.query<
      ListAuditEntriesApiResponse,
      ListAuditEntriesApiArg
    >({
      query: (queryArg) => ({
        url: `/audit-entries`,
        params: {
          cursor: queryArg.cursor,
          staffId: queryArg.staffId,
          patientId: queryArg.patientId,
          date: queryArg.date,
        },
      }),
    }),
    requestPasswordReset: build.mutation<
      RequestPasswordResetApiResponse,
      RequestPasswordResetApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/forgot`,
        method: "POST",
        body: queryArg.forgotPasswordRequest,
      }),
    }),
    acceptInvitation: build.mutation<
      AcceptInvitationApiResponse,
      AcceptInvitationApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/invitation/accept`,
        method: "POST",
        body: queryArg.acceptInvitationRequest,
      }),
    }),
    previewInvitation: build.mutation<
      PreviewInvitationApiResponse,
      PreviewInvitationApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/invitation/preview`,
        method: "POST",
        body: queryArg.singleUseCodeRequest,
      }),
    }),
    changePassword: build.mutation<
      ChangePasswordApiResponse,
      ChangePasswordApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/password/change`,
        method: "POST",
        body: queryArg.changePasswordRequest,
      }),
    }),
    resetPassword: build.mutation<
      ResetPasswordApiResponse,
      ResetPasswordApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/password/reset`,
        method: "POST",
        body: queryArg.resetPasswordRequest,
      }),
    }),
    recoverAccount: build.mutation<
      RecoverAccountApiResponse,
      RecoverAccountApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/recover`,
        method: "POST",
        body: queryArg.singleUseCodeRequest,
      }),
    }),
    getRecoveryCodeStatus: build.query<
      GetRecoveryCodeStatusApiResponse,
      GetRecoveryCodeStatusApiArg
    >({
      query: () => ({ url: `/auth/recovery-codes` }),
    }),
    replaceRecoveryCodes: build.mutation<
      ReplaceRecoveryCodesApiResponse,
      ReplaceRecoveryCodesApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/recovery-codes`,
        method: "POST",
        body: queryArg.passwordConfirmation,
      }),
    }),
    listDevices: build.query<ListDevicesApiResponse, ListDevicesApiArg>({
      query: () => ({ url: `/auth/sessions` }),
    }),
    signOutDevice: build.mutation<
      SignOutDeviceApiResponse,
      SignOutDeviceApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/sessions/${queryArg.sessionId}`,
        method: "DELETE",
      }),
    }),
    signIn: build.mutation<SignInApiResponse, SignInApiArg>({
      query: (queryArg) => ({
        url: `/auth/signin`,
        method: "POST",
        body: queryArg.signInRequest,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/auth/signout`, method: "POST" }),
    }),
    signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
      query: (queryArg) => ({
        url: `/auth/signup`,
        method: "POST",
        body: queryArg.signUpRequest,
      }),
    }),
    startEnrolment: build.query<
      StartEnrolmentApiResponse,
      StartEnrolmentApiArg
    >({
      query: () => ({ url: `/auth/totp/enrol`, method: "POST" }),
    }),
    verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/totp/verify`,
        method: "POST",
        body: queryArg.verifyCodeRequest,
      }),
    }),
    getClinic: build.query<GetClinicApiResponse, GetClinicApiArg>({
      query: () => ({ url: `/clinic` }),
    }),
    updateClinic: build.mutation<UpdateClinicApiResponse, UpdateClinicApiArg>({
      query: (queryArg) => ({
        url: `/clinic`,
        method: "PATCH",
        body: queryArg.clinicPatch,
      }),
    }),
    listClinicPhotos: build.query<
      ListClinicPhotosApiResponse,
      ListClinicPhotosApiArg
    >({
      query: () => ({ url: `/clinic/photos` }),
    }),
    uploadClinicPhoto: build.mutation<
      UploadClinicPhotoApiResponse,
      UploadClinicPhotoApiArg
    >({
      query: (queryArg) => ({
        url: `/clinic/photos`,
        method: "POST",
        body: queryArg.clinicPhotoUpload,
      }),
    }),
    deleteClinicPhoto: build.mutation<
      DeleteClinicPhotoApiResponse,
      DeleteClinicPhotoApiArg
    >({
      query: (queryArg) => ({
        url: `/clinic/photos/${queryArg.photoId}`,
        method: "DELETE",
      }),
    }),
    setCoverPhoto: build.mutation<
      SetCoverPhotoApiResponse,
      SetCoverPhotoApiArg
    >({
      query: (queryArg) => ({
        url: `/clinic/photos/${queryArg.photoId}/cover`,
        method: "POST",
      }),
    }),
    getClinicPhotoImage: build.query<
      GetClinicPhotoImageApiResponse,
      GetClinicPhotoImageApiArg
    >({
      query: (queryArg) => ({
        url: `/clinic/photos/${queryArg.photoId}/image`,
      }),
    }),
    getClinicPhotoThumbnail: build.query<
      GetClinicPhotoThumbnailApiResponse,
      GetClinicPhotoThumbnailApiArg
    >({
      query: (queryArg) => ({
        url: `/clinic/photos/${queryArg.photoId}/thumbnail`,
      }),
    }),
    getSetupChecklist: build.query<
      GetSetupChecklistApiResponse,
      GetSetupChecklistApiArg
    >({
      query: () => ({ url: `/clinic/setup` }),
    }),
    listCollectableAppointments: build.query<
      ListCollectableAppointmentsApiResponse,
      ListCollectableAppointmentsApiArg
    >({
      query: (queryArg) => ({
        url: `/collections/collectable`,
        params: {
          date: queryArg.date,
        },
      }),
    }),
    getCounterSummary: build.query<
      GetCounterSummaryApiResponse,
      GetCounterSummaryApiArg
    >({
      query: () => ({ url: `/collections/counter-summary` }),
    }),
    listOutstandingAppointments: build.query<
      ListOutstandingAppointmentsApiResponse,
      ListOutstandingAppointmentsApiArg
    >({
      query: (queryArg) => ({
        url: `/collections/outstanding`,
        params: {
          cursor: queryArg.cursor,
          period: queryArg.period,
          date: queryArg.date,
          kind: queryArg.kind,
        },
      }),
    }),
    getCollectionSummary: build.query<
      GetCollectionSummaryApiResponse,
      GetCollectionSummaryApiArg
    >({
      query: (queryArg) => ({
        url: `/collections/summary`,
        params: {
          period: queryArg.period,
          date: queryArg.date,
        },
      }),
    }),
    listDepartments: build.query<
      ListDepartmentsApiResponse,
      ListDepartmentsApiArg
    >({
      query: () => ({ url: `/departments` }),
    }),
    createDepartment: build.mutation<
      CreateDepartmentApiResponse,
      CreateDepartmentApiArg
    >({
      query: (queryArg) => ({
        url: `/departments`,
        method: "POST",
        body: queryArg.departmentRequest,
      }),
    }),
    deleteDepartment: build.mutation<
      DeleteDepartmentApiResponse,
      DeleteDepartmentApiArg
    >({
      query: (queryArg) => ({
        url: `/departments/${queryArg.departmentId}`,
        method: "DELETE",
      }),
    }),
    renameDepartment: build.mutation<
      RenameDepartmentApiResponse,
      RenameDepartmentApiArg
    >({
      query: (queryArg) => ({
        url: `/departments/${queryArg.departmentId}`,
        method: "PATCH",
        body: queryArg.departmentRequest,
      }),
    }),
    listDoctors: build.query<ListDoctorsApiResponse, ListDoctorsApiArg>({
      query: () => ({ url: `/doctors` }),
    }),
    createDoctor: build.mutation<CreateDoctorApiResponse, CreateDoctorApiArg>({
      query: (queryArg) => ({
        url: `/doctors`,
        method: "POST",
        body: queryArg.doctorRequest,
      }),
    }),
    updateDoctor: build.mutation<UpdateDoctorApiResponse, UpdateDoctorApiArg>({
      query: (queryArg) => ({
        url: `/doctors/${queryArg.doctorId}`,
        method: "PUT",
        body: queryArg.doctorRequest,
      }),
    }),
    deactivateDoctor: build.mutation<
      DeactivateDoctorApiResponse,
      DeactivateDoctorApiArg
    >({
      query: (queryArg) => ({
        url: `/doctors/${queryArg.doctorId}/deactivate`,
        method: "POST",
      }),
    }),
    reactivateDoctor: build.mutation<
      ReactivateDoctorApiResponse,
      ReactivateDoctorApiArg
    >({
      query: (queryArg) => ({
        url: `/doctors/${queryArg.doctorId}/reactivate`,
        method: "POST",
      }),
    }),
    listUpcomingAppointments: build.query<
      ListUpcomingAppointmentsApiResponse,
      ListUpcomingAppointmentsApiArg
    >({
      query: (queryArg) => ({
        url: `/doctors/${queryArg.doctorId}/upcoming-appointments`,
      }),
    }),
    checkHealth: build.query<CheckHealthApiResponse, CheckHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    checkLiveness: build.query<CheckLivenessApiResponse, CheckLivenessApiArg>({
      query: () => ({ url: `/health/live` }),
    }),
    getCurrentMember: build.query<
      GetCurrentMemberApiResponse,
      GetCurrentMemberApiArg
    >({
      query: () => ({ url: `/me` }),
    }),
    updateCurrentMember: build.mutation<
      UpdateCurrentMemberApiResponse,
      UpdateCurrentMemberApiArg
    >({
      query: (queryArg) => ({
        url: `/me`,
        method: "PATCH",
        body: queryArg.memberNameRequest,
      }),
    }),
    previewAccountDeletion: build.query<
      PreviewAccountDeletionApiResponse,
      PreviewAccountDeletionApiArg
    >({
      query: () => ({ url: `/me/deletion` }),
    }),
    deleteAccount: build.mutation<
      DeleteAccountApiResponse,
      DeleteAccountApiArg
    >({
      query: (queryArg) => ({
        url: `/me/deletion`,
        method: "POST",
        body: queryArg.deleteAccountRequest,
      }),
    }),
    listRecentPatients: build.query<
      ListRecentPatientsApiResponse,
      ListRecentPatientsApiArg
    >({
      query: () => ({ url: `/patients/recent` }),
    }),
    searchPatients: build.query<
      SearchPatientsApiResponse,
      SearchPatientsApiArg
    >({
      query: (queryArg) => ({
        url: `/patients/search`,
        method: "POST",
        body: queryArg.patientSearchRequest,
      }),
    }),
    updatePatient: build.mutation<
      UpdatePatientApiResponse,
      UpdatePatientApiArg
    >({
      query: (queryArg) => ({
        url: `/patients/${queryArg.patientId}`,
        method: "PUT",
        body: queryArg.patientIdentity,
      }),
    }),
    openPatientRecord: build.mutation<
      OpenPatientRecordApiResponse,
      OpenPatientRecordApiArg
    >({
      query: (queryArg) => ({
        url: `/patients/${queryArg.patientId}/open`,
        method: "POST",
      }),
    }),
    revealPatientPhone: build.mutation<
      RevealPatientPhoneApiResponse,
      RevealPatientPhoneApiArg
    >({
      query: (queryArg) => ({
        url: `/patients/${queryArg.patientId}/phone`,
        method: "POST",
      }),
    }),
    getPayoutSettings: build.query<
      GetPayoutSettingsApiResponse,
      GetPayoutSettingsApiArg
    >({
      query: () => ({ url: `/payout-settings` }),
    }),
    savePayoutAccount: build.mutation<
      SavePayoutAccountApiResponse,
      SavePayoutAccountApiArg
    >({
      query: (queryArg) => ({
        url: `/payout-settings/account`,
        method: "PUT",
        body: queryArg.payoutAccountRequest,
      }),
    }),
    saveUpiId: build.mutation<SaveUpiIdApiResponse, SaveUpiIdApiArg>({
      query: (queryArg) => ({
        url: `/payout-settings/upi-id`,
        method: "PUT",
        body: queryArg.upiIdRequest,
      }),
    }),
    listDueRecalls: build.query<
      ListDueRecallsApiResponse,
      ListDueRecallsApiArg
    >({
      query: () => ({ url: `/recalls` }),
    }),
    createRecall: build.mutation<CreateRecallApiResponse, CreateRecallApiArg>({
      query: (queryArg) => ({
        url: `/recalls`,
        method: "POST",
        body: queryArg.recallRequest,
      }),
    }),
    setRecallStatus: build.mutation<
      SetRecallStatusApiResponse,
      SetRecallStatusApiArg
    >({
      query: (queryArg) => ({
        url: `/recalls/${queryArg.recallId}`,
        method: "PATCH",
        body: queryArg.recallStatusRequest,
      }),
    }),
    deleteReport: build.mutation<DeleteReportApiResponse, DeleteReportApiArg>({
      query: (queryArg) => ({
        url: `/reports/${queryArg.reportId}`,
        method: "DELETE",
      }),
    }),
    setReportSharing: build.mutation<
      SetReportSharingApiResponse,
      SetReportSharingApiArg
    >({
      query: (queryArg) => ({
        url: `/reports/${queryArg.reportId}`,
        method: "PATCH",
        body: queryArg.reportSharingRequest,
      }),
    }),
    getReportImage: build.query<
      GetReportImageApiResponse,
      GetReportImageApiArg
    >({
      query: (queryArg) => ({ url: `/reports/${queryArg.reportId}/image` }),
    }),
    getReportThumbnail: build.query<
      GetReportThumbnailApiResponse,
      GetReportThumbnailApiArg
    >({
      query: (queryArg) => ({ url: `/reports/${queryArg.reportId}/thumbnail` }),
    }),
    listSlots: build.query<ListSlotsApiResponse, ListSlotsApiArg>({
      query: (queryArg) => ({
        url: `/slots`,
        params: {
          doctorId: queryArg.doctorId,
          date: queryArg.date,
        },
      }),
    }),
    applyBulkSlots: build.mutation<
      ApplyBulkSlotsApiResponse,
      ApplyBulkSlotsApiArg
    >({
      query: (queryArg) => ({
        url: `/slots/bulk`,
        method: "POST",
        body: queryArg.bulkSlotRequest,
      }),
    }),
    previewBulkSlots: build.query<
      PreviewBulkSlotsApiResponse,
      PreviewBulkSlotsApiArg
    >({
      query: (queryArg) => ({
        url: `/slots/bulk/preview`,
        method: "POST",
        body: queryArg.bulkSlotRequest,
      }),
    }),
    createExtraSlot: build.mutation<
      CreateExtraSlotApiResponse,
      CreateExtraSlotApiArg
    >({
      query: (queryArg) => ({
        url: `/slots/extra`,
        method: "POST",
        body: queryArg.extraSlotRequest,
      }),
    }),
    getSlotSummary: build.query<
      GetSlotSummaryApiResponse,
      GetSlotSummaryApiArg
    >({
      query: () => ({ url: `/slots/summary` }),
    }),
    blockSlot: build.mutation<BlockSlotApiResponse, BlockSlotApiArg>({
      query: (queryArg) => ({
        url: `/slots/${queryArg.slotId}/block`,
        method: "POST",
      }),
    }),
    unblockSlot: build.mutation<UnblockSlotApiResponse, UnblockSlotApiArg>({
      query: (queryArg) => ({
        url: `/slots/${queryArg.slotId}/unblock`,
        method: "POST",
      }),
    }),
    listStaff: build.query<ListStaffApiResponse, ListStaffApiArg>({
      query: () => ({ url: `/staff` }),
    }),
    createInvitation: build.mutation<
      CreateInvitationApiResponse,
      CreateInvitationApiArg
    >({
      query: (queryArg) => ({
        url: `/staff/invitations`,
        method: "POST",
        body: queryArg.invitationRequest,
      }),
    }),
    revokeInvitation: build.mutation<
      RevokeInvitationApiResponse,
      RevokeInvitationApiArg
    >({
      query: (queryArg) => ({
        url: `/staff/invitations/${queryArg.invitationId}`,
        method: "DELETE",
      }),
    }),
    resendInvitation: build.mutation<
      ResendInvitationApiResponse,
      ResendInvitationApiArg
    >({
      query: (queryArg) => ({
        url: `/staff/invitations/${queryArg.invitationId}/resend`,
        method: "POST",
      }),
    }),
    deactivateStaffMember: build.mutation<
      DeactivateStaffMemberApiResponse,
      DeactivateStaffMemberApiArg
    >({
      query: (queryArg) => ({
        url: `/staff/${queryArg.staffId}/deactivate`,
        method: "POST",
      }),
    }),
    reactivateStaffMember: build.mutation<
      ReactivateStaffMemberApiResponse,
      ReactivateStaffMemberApiArg
    >({
      query: (queryArg) => ({
        url: `/staff/${queryArg.staffId}/reactivate`,
        method: "POST",
      }),
    }),
    resetStaffAuthenticator: build.mutation<
      ResetStaffAuthenticatorApiResponse,
      ResetStaffAuthenticatorApiArg
    >({
      query: (queryArg) => ({
        url: `/staff/${queryArg.staffId}/reset-authenticator`,
        method: "POST",
      }),
    }),
    changeStaffRole: build.mutation<
      ChangeStaffRoleApiResponse,
      ChangeStaffRoleApiArg
    >({
      query: (queryArg) => ({
        url: `/staff/${queryArg.staffId}/role`,
        method: "PUT",
        body: queryArg.roleChangeRequest,
      }),
    }),
    listTransactions: build.query<
      ListTransactionsApiResponse,
      ListTransactionsApiArg
    >({
      query: (queryArg) => ({
        url: `/transactions`,
        params: {
          cursor: queryArg.cursor,
          period: queryArg.period,
          date: queryArg.date,
          kind: queryArg.kind,
          method: queryArg.method,
          doctorId: queryArg.doctorId,
        },
      }),
    }),
    exportTransactions: build.query<
      ExportTransactionsApiResponse,
      ExportTransactionsApiArg
    >({
      query: (queryArg) => ({
        url: `/transactions/export`,
        params: {
          period: queryArg.period,
          date: queryArg.date,
        },
      }),
    }),
    refundPayment: build.mutation<
      RefundPaymentApiResponse,
      RefundPaymentApiArg
    >({
      query: (queryArg) => ({
        url: `/transactions/${queryArg.transactionId}/refund`,
        method: "POST",
        body: queryArg.refundRequest,
      }),
    }),
    getWaitingRoom: build.query<
      GetWaitingRoomApiResponse,
      GetWaitingRoomApiArg
    >({
      query: () => ({ url: `/waiting-room` }),
    }),
    exitWaitingRoom: build.mutation<
      ExitWaitingRoomApiResponse,
      ExitWaitingRoomApiArg
    >({
      query: (queryArg) => ({
        url: `/waiting-room/exit`,
        method: "POST",
        body: queryArg.exitPinRequest,
      }),
    }),
    openWaitingRoom: build.mutation<
      OpenWaitingRoomApiResponse,
      OpenWaitingRoomApiArg
    >({
      query: (queryArg) => ({
        url: `/waiting-room/open`,
        method: "POST",
        body: queryArg.exitPinRequest,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type ListAppointmentsApiResponse =
  /** status 200 Successful response */ AppointmentList;
export type ListAppointmentsApiArg = {
  date: string;
};
export type CreateAppointmentApiResponse =
  /** status 201 Successful response */ AppointmentView;
export type CreateAppointmentApiArg = {
  bookingRequest: BookingRequest;
};
export type GetAppointmentApiResponse =
  /** status 200 Successful response */ AppointmentView;
export type GetAppointmentApiArg = {
  appointmentId: string;
};
export type GetBillApiResponse = /** status 200 Successful response */ Bill;
export type GetBillApiArg = {
  appointmentId: string;
};
export type CancelAppointmentApiResponse =
  /** status 200 Successful response */ AppointmentView;
export type CancelAppointmentApiArg = {
  appointmentId: string;
  cancelRequest: CancelRequest;
};
export type CheckInPatientApiResponse =
  /** status 200 Successful response */ AppointmentView;
export type CheckInPatientApiArg = {
  appointmentId: string;
};
export type CollectPaymentApiResponse =
  /** status 201 Successful response */ TransactionView;
export type CollectPaymentApiArg = {
  appointmentId: string;
  collectionRequest: CollectionRequest;
};
export type EndConsultationApiResponse =
  /** status 200 Successful response */ AppointmentView;
export type EndConsultationApiArg = {
  appointmentId: string;
};
export type MoveToQueueEndApiResponse =
  /** status 200 Successful response */ AppointmentView;
export type MoveToQueueEndApiArg = {
  appointmentId: string;
};
export type MarkNoShowApiResponse =
  /** status 200 Successful response */ AppointmentView;
export type MarkNoShowApiArg = {
  appointmentId: string;
};
export type UploadReportApiResponse =
  /** status 201 Successful response */ ReportView;
export type UploadReportApiArg = {
  appointmentId: string;
  reportUpload: ReportUpload;
};
export type RescheduleAppointmentApiResponse =
  /** status 200 Successful response */ AppointmentView;
export type RescheduleAppointmentApiArg = {
  appointmentId: string;
  rescheduleRequest: RescheduleRequest;
};
export type StartConsultationApiResponse =
  /** status 200 Successful response */ AppointmentView;
export type StartConsultationApiArg = {
  appointmentId: string;
  startRequest: StartRequest;
};
export type UndoFinalStatusApiResponse =
  /** status 200 Successful response */ AppointmentView;
export type UndoFinalStatusApiArg = {
  appointmentId: string;
};
export type GetWaitEstimateApiResponse =
  /** status 200 Successful response */ WaitEstimate;
export type GetWaitEstimateApiArg = {
  appointmentId: string;
};
export type ListAuditEntriesApiResponse =
  /** status 200 Successful response */ AuditEntryPage;
export type ListAuditEntriesApiArg = {
  cursor?: string | null;
  staffId?: string | null;
  patientId?: string | null;
  date?: string | null;
};
export type RequestPasswordResetApiResponse =
  /** status 202 Successful response */ any;
export type RequestPasswordResetApiArg = {
  forgotPasswordRequest: ForgotPasswordRequest;
};
export type AcceptInvitationApiResponse =
  /** status 201 Successful response */ PasswordSession;
export type AcceptInvitationApiArg = {
  acceptInvitationRequest: AcceptInvitationRequest;
};
export type PreviewInvitationApiResponse =
  /** status 200 Successful response */ InvitationPreview;
export type PreviewInvitationApiArg = {
  singleUseCodeRequest: SingleUseCodeRequest;
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  changePasswordRequest: ChangePasswordRequest;
};
export type ResetPasswordApiResponse = unknown;
export type ResetPasswordApiArg = {
  resetPasswordRequest: ResetPasswordRequest;
};
export type RecoverAccountApiResponse =
  /** status 200 Successful response */ PasswordSession;
export type RecoverAccountApiArg = {
  singleUseCodeRequest: SingleUseCodeRequest;
};
export type GetRecoveryCodeStatusApiResponse =
  /** status 200 Successful response */ RecoveryCodeStatus;
export type GetRecoveryCodeStatusApiArg = void;
export type ReplaceRecoveryCodesApiResponse =
  /** status 201 Successful response */ RecoveryCodes;
export type ReplaceRecoveryCodesApiArg = {
  passwordConfirmation: PasswordConfirmation;
};
export type ListDevicesApiResponse =
  /** status 200 Successful response */ SignedInDeviceList;
export type ListDevicesApiArg = void;
export type SignOutDeviceApiResponse = unknown;
export type SignOutDeviceApiArg = {
  sessionId: string;
};
export type SignInApiResponse =
  /** status 200 Successful response */ PasswordSession;
export type SignInApiArg = {
  signInRequest: SignInRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type SignUpApiResponse =
  /** status 201 Successful response */ PasswordSession;
export type SignUpApiArg = {
  signUpRequest: SignUpRequest;
};
export type StartEnrolmentApiResponse =
  /** status 200 Successful response */ Enrolment;
export type StartEnrolmentApiArg = void;
export type VerifyCodeApiResponse =
  /** status 200 Successful response */ FullSession;
export type VerifyCodeApiArg = {
  verifyCodeRequest: VerifyCodeRequest;
};
export type GetClinicApiResponse =
  /** status 200 Successful response */ ClinicView;
export type GetClinicApiArg = void;
export type UpdateClinicApiResponse =
  /** status 200 Successful response */ ClinicView;
export type UpdateClinicApiArg = {
  clinicPatch: ClinicPatch;
};
export type ListClinicPhotosApiResponse =
  /** status 200 Successful response */ ClinicPhotoList;
export type ListClinicPhotosApiArg = void;
export type UploadClinicPhotoApiResponse =
  /** status 201 Successful response */ ClinicPhotoView;
export type UploadClinicPhotoApiArg = {
  clinicPhotoUpload: ClinicPhotoUpload;
};
export type DeleteClinicPhotoApiResponse = unknown;
export type DeleteClinicPhotoApiArg = {
  photoId: string;
};
export type SetCoverPhotoApiResponse = unknown;
export type SetCoverPhotoApiArg = {
  photoId: string;
};
export type GetClinicPhotoImageApiResponse =
  /** status 200 Successful response */ Blob;
export type GetClinicPhotoImageApiArg = {
  photoId: string;
};
export type GetClinicPhotoThumbnailApiResponse =
  /** status 200 Successful response */ Blob;
export type GetClinicPhotoThumbnailApiArg = {
  photoId: string;
};
export type GetSetupChecklistApiResponse =
  /** status 200 Successful response */ SetupChecklist;
export type GetSetupChecklistApiArg = void;
export type ListCollectableAppointmentsApiResponse =
  /** status 200 Successful response */ AppointmentList;
export type ListCollectableAppointmentsApiArg = {
  date: string;
};
export type GetCounterSummaryApiResponse =
  /** status 200 Successful response */ CounterSummary;
export type GetCounterSummaryApiArg = void;
export type ListOutstandingAppointmentsApiResponse =
  /** status 200 Successful response */ OutstandingPage;
export type ListOutstandingAppointmentsApiArg = {
  cursor?: string | null;
  period: Period;
  date: string;
  kind: OutstandingKind;
};
export type GetCollectionSummaryApiResponse =
  /** status 200 Successful response */ CollectionSummary;
export type GetCollectionSummaryApiArg = {
  period: Period;
  date: string;
};
export type ListDepartmentsApiResponse =
  /** status 200 Successful response */ DepartmentList;
export type ListDepartmentsApiArg = void;
export type CreateDepartmentApiResponse =
  /** status 201 Successful response */ DepartmentView;
export type CreateDepartmentApiArg = {
  departmentRequest: DepartmentRequest;
};
export type DeleteDepartmentApiResponse = unknown;
export type DeleteDepartmentApiArg = {
  departmentId: string;
};
export type RenameDepartmentApiResponse =
  /** status 200 Successful response */ DepartmentView;
export type RenameDepartmentApiArg = {
  departmentId: string;
  departmentRequest: DepartmentRequest;
};
export type ListDoctorsApiResponse =
  /** status 200 Successful response */ DoctorList;
export type ListDoctorsApiArg = void;
export type CreateDoctorApiResponse =
  /** status 201 Successful response */ DoctorView;
export type CreateDoctorApiArg = {
  doctorRequest: DoctorRequest;
};
export type UpdateDoctorApiResponse =
  /** status 200 Successful response */ DoctorView;
export type UpdateDoctorApiArg = {
  doctorId: string;
  doctorRequest: DoctorRequest;
};
export type DeactivateDoctorApiResponse =
  /** status 200 Successful response */ DoctorView;
export type DeactivateDoctorApiArg = {
  doctorId: string;
};
export type ReactivateDoctorApiResponse =
  /** status 200 Successful response */ DoctorView;
export type ReactivateDoctorApiArg = {
  doctorId: string;
};
export type ListUpcomingAppointmentsApiResponse =
  /** status 200 Successful response */ AppointmentList;
export type ListUpcomingAppointmentsApiArg = {
  doctorId: string;
};
export type CheckHealthApiResponse = unknown;
export type CheckHealthApiArg = void;
export type CheckLivenessApiResponse = unknown;
export type CheckLivenessApiArg = void;
export type GetCurrentMemberApiResponse =
  /** status 200 Successful response */ CurrentMember;
export type GetCurrentMemberApiArg = void;
export type UpdateCurrentMemberApiResponse =
  /** status 200 Successful response */ CurrentMember;
export type UpdateCurrentMemberApiArg = {
  memberNameRequest: MemberNameRequest;
};
export type PreviewAccountDeletionApiResponse =
  /** status 200 Successful response */ AccountDeletionPreview;
export type PreviewAccountDeletionApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = {
  deleteAccountRequest: DeleteAccountRequest;
};
export type ListRecentPatientsApiResponse =
  /** status 200 Successful response */ RecentPatientList;
export type ListRecentPatientsApiArg = void;
export type SearchPatientsApiResponse =
  /** status 200 Successful response */ PatientList;
export type SearchPatientsApiArg = {
  patientSearchRequest: PatientSearchRequest;
};
export type UpdatePatientApiResponse =
  /** status 200 Successful response */ PatientSummary;
export type UpdatePatientApiArg = {
  patientId: string;
  patientIdentity: PatientIdentity;
};
export type OpenPatientRecordApiResponse =
  /** status 200 Successful response */ PatientRecord;
export type OpenPatientRecordApiArg = {
  patientId: string;
};
export type RevealPatientPhoneApiResponse =
  /** status 200 Successful response */ PatientPhone;
export type RevealPatientPhoneApiArg = {
  patientId: string;
};
export type GetPayoutSettingsApiResponse =
  /** status 200 Successful response */ PayoutSettings;
export type GetPayoutSettingsApiArg = void;
export type SavePayoutAccountApiResponse =
  /** status 200 Successful response */ PayoutSettings;
export type SavePayoutAccountApiArg = {
  payoutAccountRequest: PayoutAccountRequest;
};
export type SaveUpiIdApiResponse =
  /** status 200 Successful response */ PayoutSettings;
export type SaveUpiIdApiArg = {
  upiIdRequest: UpiIdRequest;
};
export type ListDueRecallsApiResponse =
  /** status 200 Successful response */ RecallList;
export type ListDueRecallsApiArg = void;
export type CreateRecallApiResponse =
  /** status 201 Successful response */ RecallView;
export type CreateRecallApiArg = {
  recallRequest: RecallRequest;
};
export type SetRecallStatusApiResponse =
  /** status 200 Successful response */ RecallView;
export type SetRecallStatusApiArg = {
  recallId: string;
  recallStatusRequest: RecallStatusRequest;
};
export type DeleteReportApiResponse = unknown;
export type DeleteReportApiArg = {
  reportId: string;
};
export type SetReportSharingApiResponse =
  /** status 200 Successful response */ ReportView;
export type SetReportSharingApiArg = {
  reportId: string;
  reportSharingRequest: ReportSharingRequest;
};
export type GetReportImageApiResponse =
  /** status 200 Successful response */ Blob;
export type GetReportImageApiArg = {
  reportId: string;
};
export type GetReportThumbnailApiResponse =
  /** status 200 Successful response */ Blob;
export type GetReportThumbnailApiArg = {
  reportId: string;
};
export type ListSlotsApiResponse =
  /** status 200 Successful response */ SlotList;
export type ListSlotsApiArg = {
  doctorId: string;
  date: string;
};
export type ApplyBulkSlotsApiResponse =
  /** status 200 Successful response */ BulkSlotResult;
export type ApplyBulkSlotsApiArg = {
  bulkSlotRequest: BulkSlotRequest;
};
export type PreviewBulkSlotsApiResponse =
  /** status 200 Successful response */ BulkSlotResult;
export type PreviewBulkSlotsApiArg = {
  bulkSlotRequest: BulkSlotRequest;
};
export type CreateExtraSlotApiResponse =
  /** status 201 Successful response */ SlotView;
export type CreateExtraSlotApiArg = {
  extraSlotRequest: ExtraSlotRequest;
};
export type GetSlotSummaryApiResponse =
  /** status 200 Successful response */ SlotSummary;
export type GetSlotSummaryApiArg = void;
export type BlockSlotApiResponse =
  /** status 200 Successful response */ SlotView;
export type BlockSlotApiArg = {
  slotId: string;
};
export type UnblockSlotApiResponse =
  /** status 200 Successful response */ SlotView;
export type UnblockSlotApiArg = {
  slotId: string;
};
export type ListStaffApiResponse =
  /** status 200 Successful response */ StaffList;
export type ListStaffApiArg = void;
export type CreateInvitationApiResponse =
  /** status 201 Successful response */ InvitationView;
export type CreateInvitationApiArg = {
  invitationRequest: InvitationRequest;
};
export type RevokeInvitationApiResponse = unknown;
export type RevokeInvitationApiArg = {
  invitationId: string;
};
export type ResendInvitationApiResponse =
  /** status 200 Successful response */ InvitationView;
export type ResendInvitationApiArg = {
  invitationId: string;
};
export type DeactivateStaffMemberApiResponse = unknown;
export type DeactivateStaffMemberApiArg = {
  staffId: string;
};
export type ReactivateStaffMemberApiResponse = unknown;
export type ReactivateStaffMemberApiArg = {
  staffId: string;
};
export type ResetStaffAuthenticatorApiResponse =
  /** status 200 Successful response */ AuthenticatorReset;
export type ResetStaffAuthenticatorApiArg = {
  staffId: string;
};
export type ChangeStaffRoleApiResponse = unknown;
export type ChangeStaffRoleApiArg = {
  staffId: string;
  roleChangeRequest: RoleChangeRequest;
};
export type ListTransactionsApiResponse =
  /** status 200 Successful response */ TransactionPage;
export type ListTransactionsApiArg = {
  cursor?: string | null;
  period: Period;
  date: string;
  kind?: TransactionKind | null;
  method?: PaymentMethod | null;
  doctorId?: string | null;
};
export type ExportTransactionsApiResponse = /** status 200 The ledger */ string;
export type ExportTransactionsApiArg = {
  period: Period;
  date: string;
};
export type RefundPaymentApiResponse =
  /** status 201 Successful response */ TransactionView;
export type RefundPaymentApiArg = {
  transactionId: string;
  refundRequest: RefundRequest;
};
export type GetWaitingRoomApiResponse =
  /** status 200 Successful response */ WaitingRoomBoard;
export type GetWaitingRoomApiArg = void;
export type ExitWaitingRoomApiResponse = unknown;
export type ExitWaitingRoomApiArg = {
  exitPinRequest: ExitPinRequest;
};
export type OpenWaitingRoomApiResponse = unknown;
export type OpenWaitingRoomApiArg = {
  exitPinRequest: ExitPinRequest;
};
export type PaymentState =
  "unpaid" | "paid_online" | "paid_counter" | "refunded";
export type AppointmentSource = "app" | "walkin";
export type AppointmentStatus =
  | "booked"
  | "checked_in"
  | "in_consultation"
  | "done"
  | "no_show"
  | "cancelled";
export type AppointmentView = {
  checkedInAt: string | null;
  doctorId: string;
  doctorName: string;
  endedAt: string | null;
  id: string;
  isRefundDue: boolean;
  noShowAllowedAfter: string;
  patientId: string;
  patientName: string;
  paymentState: PaymentState;
  queuePosition: number | null;
  serviceDate: string;
  slotId: string;
  source: AppointmentSource;
  startedAt: string | null;
  startsAt: string;
  status: AppointmentStatus;
  token: number;
  undoAllowedUntil: string | null;
};
export type AppointmentList = {
  items: AppointmentView[];
};
export type ErrorResponse = {
  code:
    | "account_locked"
    | "already_invited"
    | "already_member"
    | "already_paid"
    | "already_refunded"
    | "appointment_cancelled"
    | "appointment_moved"
    | "authenticator_removed"
    | "bad_request"
    | "clinic_closed"
    | "code_already_used"
    | "database_unavailable"
    | "department_in_use"
    | "department_name_taken"
    | "doctor_busy"
    | "doctor_inactive"
    | "email_taken"
    | "forbidden"
    | "https_required"
    | "id_conflict"
    | "incorrect_password"
    | "internal_error"
    | "invalid_code"
    | "invalid_credentials"
    | "invalid_email_code"
    | "invalid_exit_pin"
    | "invalid_transition"
    | "last_admin"
    | "login_already_linked"
    | "no_free_time"
    | "no_show_too_early"
    | "not_found"
    | "not_refundable"
    | "not_today"
    | "own_authenticator"
    | "payload_too_large"
    | "payout_account_changed"
    | "photo_limit_reached"
    | "rate_limited"
    | "recall_changed"
    | "record_not_open"
    | "slot_booked"
    | "slot_overlap"
    | "slot_taken"
    | "slot_unavailable"
    | "task_queue_unavailable"
    | "too_many_slots"
    | "unauthenticated"
    | "undo_expired"
    | "unsupported_image"
    | "validation_failed"
    | "wrong_scope";
  currentAppointment?: AppointmentView | null;
  fieldErrors?: {
    [key: string]: string;
  } | null;
  message: string;
  remainingAttemptCount?: number | null;
  retryAfterSeconds?: number | null;
  sessionScope?: string | null;
};
export type Sex = "f" | "m" | "other";
export type PatientIdentity = {
  birthYear: number;
  name: string;
  phone: string;
  sex: Sex;
};
export type BookingRequest = {
  id: string;
  newPatient?: PatientIdentity | null;
  patientId?: string | null;
  shouldCheckIn: boolean;
  slotId: string;
};
export type ReceiptIssuer = {
  address: string;
  city: string;
  gstin: string | null;
  name: string;
  phone: string | null;
  pincode: string | null;
  registrationNo: string;
};
export type TransactionKind = "online" | "counter" | "refund" | "payout";
export type PaymentMethod = "online" | "cash" | "upi" | "card";
export type TransactionView = {
  appointmentId: string | null;
  basePaise: number;
  doctorName: string | null;
  gstPaise: number;
  gstRateBasisPoints: number;
  id: string;
  kind: TransactionKind;
  method: PaymentMethod;
  occurredAt: string;
  patientName: string | null;
  providerRef: string | null;
  receiptNumber: string | null;
  refundReason: string | null;
  refundedAt: string | null;
  staffName: string | null;
  totalPaise: number;
};
export type Bill = {
  appointment: AppointmentView;
  clinic: ReceiptIssuer;
  feePaise: number;
  gstRateBasisPoints: number;
  payments: TransactionView[];
  upiId: string | null;
};
export type CancelRequest = {
  expectedSlotId?: string | null;
  shouldBlockSlot?: boolean;
};
export type CollectionRequest = {
  basePaise: number;
  id: string;
  method: "cash" | "upi" | "card";
};
export type ReportView = {
  appointmentId: string;
  caption: string;
  createdAt: string;
  id: string;
  objectKey: string;
  pixelCount: number;
  sharedWithPatient: boolean;
};
export type ReportUpload = {
  caption?: string;
  file: Blob;
  id: string;
  sharedWithPatient: boolean;
};
export type RescheduleRequest = {
  expectedSlotId?: string | null;
  shouldBlockSlot?: boolean;
  slotId: string;
};
export type StartRequest = {
  endAppointmentId?: string | null;
};
export type WaitEstimate = {
  aheadCount: number;
  waitMinutes: number;
};
export type AuditAction = "view" | "edit" | "report_upload";
export type Role = "admin" | "frontdesk" | "doctor" | "accounts";
export type AuditEntryView = {
  action: AuditAction;
  at: string;
  device: string;
  id: string;
  patientId: string;
  patientName: string;
  staffId: string;
  staffName: string;
  staffRole: Role;
};
export type AuditEntryPage = {
  items: AuditEntryView[];
  nextCursor: string | null;
};
export type ForgotPasswordRequest = {
  email: string;
};
export type PasswordSession = {
  accessToken: string;
  isEnrolled: boolean;
};
export type AcceptInvitationRequest = {
  code: string;
  name: string;
  password: string;
};
export type InvitationPreview = {
  clinicName: string;
  email: string;
  role: Role;
};
export type SingleUseCodeRequest = {
  code: string;
};
export type ChangePasswordRequest = {
  currentPassword: string;
  newPassword: string;
};
export type ResetPasswordRequest = {
  code: string;
  password: string;
};
export type RecoveryCodeStatus = {
  remainingCount: number;
};
export type RecoveryCodes = {
  codes: string[];
};
export type PasswordConfirmation = {
  password: string;
};
export type SignedInDevice = {
  createdAt: string;
  device: string;
  id: string;
  isCurrent: boolean;
  lastUsedAt: string;
};
export type SignedInDeviceList = {
  items: SignedInDevice[];
};
export type SignInRequest = {
  email: string;
  password: string;
};
export type SignUpRequest = {
  clinicName: string;
  email: string;
  password: string;
};
export type Enrolment = {
  otpauthUrl: string;
  secret: string;
};
export type FullSession = {
  accessToken: string;
};
export type VerifyCodeRequest = {
  code: string;
  device: string;
};
export type ClinicStatus = "draft" | "live" | "suspended";
export type ClinicView = {
  address: string;
  bookingUrl: string;
  city: string;
  gstRateBasisPoints: number;
  gstin: string | null;
  id: string;
  isGstRateConfirmed: boolean;
  name: string;
  phone: string | null;
  pincode: string | null;
  registrationNo: string;
  status: ClinicStatus;
};
export type ClinicPatch = {
  address?: string;
  city?: string;
  gstRateBasisPoints?: number;
  gstin?: string | null;
  name?: string;
  phone?: string | null;
  pincode?: string | null;
  registrationNo?: string;
};
export type ClinicPhotoView = {
  id: string;
};
export type ClinicPhotoList = {
  items: ClinicPhotoView[];
};
export type ClinicPhotoUpload = {
  file: Blob;
  id: string;
};
export type SetupItem = "name" | "address" | "registrationNo" | "doctor";
export type SetupChecklist = {
  missingItems: SetupItem[];
  status: ClinicStatus;
};
export type PersonTotals = {
  counterPaise: number;
  gstPaise: number;
  id: string;
  name: string;
  netPaise: number;
  onlinePaise: number;
  paymentCount: number;
  refundPaise: number;
};
export type MethodTotals = {
  counterPaise: number;
  gstPaise: number;
  method: PaymentMethod;
  netPaise: number;
  onlinePaise: number;
  paymentCount: number;
  refundPaise: number;
};
export type CounterSummary = {
  byCollector: PersonTotals[];
  byMethod: MethodTotals[];
  counterPaise: number;
  date: string;
  gstPaise: number;
  netPaise: number;
  onlinePaise: number;
  paymentCount: number;
  refundPaise: number;
};
export type OutstandingPage = {
  items: AppointmentView[];
  nextCursor: string | null;
};
export type Period = "day" | "week" | "month";
export type OutstandingKind = "done_unpaid" | "refund_due";
export type IntervalTotals = {
  counterPaise: number;
  gstPaise: number;
  netPaise: number;
  onlinePaise: number;
  paymentCount: number;
  refundPaise: number;
  startsAt: string;
};
export type CollectionSummary = {
  byCollector: PersonTotals[];
  byDoctor: PersonTotals[];
  byInterval: IntervalTotals[];
  byMethod: MethodTotals[];
  counterPaise: number;
  doneUnpaidCount: number;
  gstPaise: number;
  netPaise: number;
  onlinePaise: number;
  paymentCount: number;
  refundDueCount: number;
  refundPaise: number;
};
export type DepartmentView = {
  id: string;
  name: string;
};
export type DepartmentList = {
  items: DepartmentView[];
};
export type DepartmentRequest = {
  name: string;
};
export type DoctorView = {
  active: boolean;
  departmentId: string;
  feePaise: number;
  id: string;
  name: string;
  registrationNo: string;
  specialty: string;
  staffId: string | null;
};
export type DoctorList = {
  items: DoctorView[];
};
export type DoctorRequest = {
  departmentId: string;
  feePaise: number;
  name: string;
  registrationNo: string;
  specialty: string;
  staffId?: string | null;
};
export type ClinicSummary = {
  gstRateBasisPoints: number;
  id: string;
  name: string;
  status: ClinicStatus;
};
export type Permission =
  | "run_consultations"
  | "book_appointments"
  | "undo_appointments"
  | "show_waiting_room"
  | "print_qr_codes"
  | "view_patients"
  | "edit_patients"
  | "manage_reports"
  | "create_recalls"
  | "collect_payments"
  | "view_accounts"
  | "refund_payments"
  | "manage_practice"
  | "view_audit_log";
export type CurrentMember = {
  clinic: ClinicSummary;
  doctorId: string | null;
  email: string;
  id: string;
  name: string;
  permissions: Permission[];
  role: Role;
};
export type MemberNameRequest = {
  name: string;
};
export type AccountDeletionPreview = {
  isLastAdmin: boolean;
};
export type DeleteAccountRequest = {
  code: string;
  password: string;
  shouldCloseClinic?: boolean;
};
export type RecentPatient = {
  birthYear: number;
  id: string;
  lastVisitDate: string;
  name: string;
  sex: Sex;
};
export type RecentPatientList = {
  items: RecentPatient[];
};
export type PatientSummary = {
  birthYear: number;
  id: string;
  name: string;
  sex: Sex;
};
export type PatientList = {
  items: PatientSummary[];
};
export type PatientSearchRequest = {
  phone: string;
};
export type RecallStatus = "due" | "called" | "booked" | "dismissed";
export type RecallView = {
  doctorId: string;
  doctorName: string;
  dueOn: string;
  id: string;
  note: string;
  patient: PatientSummary;
  status: RecallStatus;
};
export type Visit = {
  appointment: AppointmentView;
  isReadOnly: boolean;
  paidPaise: number;
  reports: ReportView[];
};
export type PatientRecord = {
  birthYear: number;
  id: string;
  name: string;
  phone: string;
  recalls: RecallView[];
  sex: Sex;
  visits: Visit[];
};
export type PatientPhone = {
  phone: string;
};
export type PayoutAccountState = "pending" | "verified" | "rejected";
export type PayoutAccountView = {
  accountLast4: string;
  holder: string;
  ifsc: string;
  state: PayoutAccountState;
};
export type PayoutSettings = {
  account: PayoutAccountView | null;
  upiId: string | null;
};
export type PayoutAccountRequest = {
  accountNumber: string;
  accountNumberConfirmation: string;
  code: string;
  holder: string;
  ifsc: string;
};
export type UpiIdRequest = {
  code: string;
  value: string | null;
};
export type RecallList = {
  items: RecallView[];
};
export type RecallRequest = {
  doctorId: string;
  dueOn: string;
  id: string;
  note?: string;
  patientId: string;
};
export type RecallStatusRequest = {
  expectedStatus: RecallStatus;
  status: RecallStatus;
};
export type ReportSharingRequest = {
  sharedWithPatient: boolean;
};
export type SlotState = "open" | "blocked" | "booked";
export type SlotView = {
  bookableUntil: string;
  doctorId: string;
  endsAt: string;
  id: string;
  startsAt: string;
  state: SlotState;
};
export type SlotList = {
  items: SlotView[];
};
export type RejectedSlot = {
  doctorName: string;
  endsAt: string;
  startsAt: string;
};
export type BulkSlotResult = {
  conflicts: AppointmentView[];
  existingBlockedCount: number;
  existingCount: number;
  rejectedCount: number;
  rejectedSlots: RejectedSlot[];
  slotCount: number;
};
export type BulkAction = "publish" | "block" | "unblock";
export type BulkSlotRequest = {
  action: BulkAction;
  doctorIds: string[];
  endDate: string;
  endTime: string;
  slotDurationMinutes?: number;
  startDate: string;
  startTime: string;
  weekdays: number[];
};
export type ExtraSlotRequest = {
  date: string;
  doctorId: string;
};
export type SlotSummary = {
  lastSlotDate: string | null;
};
export type InvitationView = {
  email: string;
  expiresAt: string;
  id: string;
  role: Role;
};
export type StaffMemberView = {
  active: boolean;
  email: string;
  hasAuthenticator: boolean;
  id: string;
  isLastAdmin: boolean;
  name: string;
  role: Role;
};
export type StaffList = {
  invitations: InvitationView[];
  items: StaffMemberView[];
};
export type InvitationRequest = {
  email: string;
  role: Role;
};
export type AuthenticatorReset = {
  code: string;
};
export type RoleChangeRequest = {
  role: Role;
};
export type TransactionPage = {
  items: TransactionView[];
  nextCursor: string | null;
};
export type RefundRequest = {
  id: string;
  reason: string;
};
export type WaitingRoomPatient = {
  initials: string;
  startedAt: string | null;
  token: number;
};
export type WaitingRoomDoctor = {
  currentPatient: WaitingRoomPatient | null;
  id: string;
  name: string;
  specialty: string;
  waitingPatients: WaitingRoomPatient[];
};
export type WaitingRoomBoard = {
  clinicName: string;
  doctors: WaitingRoomDoctor[];
};
export type ExitPinRequest = {
  exitPin: string;
};
export const {
  useListAppointmentsQuery,
  useLazyListAppointmentsQuery,
  useCreateAppointmentMutation,
  useGetAppointmentQuery,
  useLazyGetAppointmentQuery,
  useGetBillQuery,
  useLazyGetBillQuery,
  useCancelAppointmentMutation,
  useCheckInPatientMutation,
  useCollectPaymentMutation,
  useEndConsultationMutation,
  useMoveToQueueEndMutation,
  useMarkNoShowMutation,
  useUploadReportMutation,
  useRescheduleAppointmentMutation,
  useStartConsultationMutation,
  useUndoFinalStatusMutation,
  useGetWaitEstimateQuery,
  useLazyGetWaitEstimateQuery,
  useListAuditEntriesQuery,
  useLazyListAuditEntriesQuery,
  useRequestPasswordResetMutation,
  useAcceptInvitationMutation,
  usePreviewInvitationMutation,
  useChangePasswordMutation,
  useResetPasswordMutation,
  useRecoverAccountMutation,
  useGetRecoveryCodeStatusQuery,
  useLazyGetRecoveryCodeStatusQuery,
  useReplaceRecoveryCodesMutation,
  useListDevicesQuery,
  useLazyListDevicesQuery,
  useSignOutDeviceMutation,
  useSignInMutation,
  useSignOutMutation,
  useSignUpMutation,
  useStartEnrolmentQuery,
  useLazyStartEnrolmentQuery,
  useVerifyCodeMutation,
  useGetClinicQuery,
  useLazyGetClinicQuery,
  useUpdateClinicMutation,
  useListClinicPhotosQuery,
  useLazyListClinicPhotosQuery,
  useUploadClinicPhotoMutation,
  useDeleteClinicPhotoMutation,
  useSetCoverPhotoMutation,
  useGetClinicPhotoImageQuery,
  useLazyGetClinicPhotoImageQuery,
  useGetClinicPhotoThumbnailQuery,
  useLazyGetClinicPhotoThumbnailQuery,
  useGetSetupChecklistQuery,
  useLazyGetSetupChecklistQuery,
  useListCollectableAppointmentsQuery,
  useLazyListCollectableAppointmentsQuery,
  useGetCounterSummaryQuery,
  useLazyGetCounterSummaryQuery,
  useListOutstandingAppointmentsQuery,
  useLazyListOutstandingAppointmentsQuery,
  useGetCollectionSummaryQuery,
  useLazyGetCollectionSummaryQuery,
  useListDepartmentsQuery,
  useLazyListDepartmentsQuery,
  useCreateDepartmentMutation,
  useDeleteDepartmentMutation,
  useRenameDepartmentMutation,
  useListDoctorsQuery,
  useLazyListDoctorsQuery,
  useCreateDoctorMutation,
  useUpdateDoctorMutation,
  useDeactivateDoctorMutation,
  useReactivateDoctorMutation,
  useListUpcomingAppointmentsQuery,
  useLazyListUpcomingAppointmentsQuery,
  useCheckHealthQuery,
  useLazyCheckHealthQuery,
  useCheckLivenessQuery,
  useLazyCheckLivenessQuery,
  useGetCurrentMemberQuery,
  useLazyGetCurrentMemberQuery,
  useUpdateCurrentMemberMutation,
  usePreviewAccountDeletionQuery,
  useLazyPreviewAccountDeletionQuery,
  useDeleteAccountMutation,
  useListRecentPatientsQuery,
  useLazyListRecentPatientsQuery,
  useSearchPatientsQuery,
  useLazySearchPatientsQuery,
  useUpdatePatientMutation,
  useOpenPatientRecordMutation,
  useRevealPatientPhoneMutation,
  useGetPayoutSettingsQuery,
  useLazyGetPayoutSettingsQuery,
  useSavePayoutAccountMutation,
  useSaveUpiIdMutation,
  useListDueRecallsQuery,
  useLazyListDueRecallsQuery,
  useCreateRecallMutation,
  useSetRecallStatusMutation,
  useDeleteReportMutation,
  useSetReportSharingMutation,
  useGetReportImageQuery,
  useLazyGetReportImageQuery,
  useGetReportThumbnailQuery,
  useLazyGetReportThumbnailQuery,
  useListSlotsQuery,
  useLazyListSlotsQuery,
  useApplyBulkSlotsMutation,
  usePreviewBulkSlotsQuery,
  useLazyPreviewBulkSlotsQuery,
  useCreateExtraSlotMutation,
  useGetSlotSummaryQuery,
  useLazyGetSlotSummaryQuery,
  useBlockSlotMutation,
  useUnblockSlotMutation,
  useListStaffQuery,
  useLazyListStaffQuery,
  useCreateInvitationMutation,
  useRevokeInvitationMutation,
  useResendInvitationMutation,
  useDeactivateStaffMemberMutation,
  useReactivateStaffMemberMutation,
  useResetStaffAuthenticatorMutation,
  useChangeStaffRoleMutation,
  useListTransactionsQuery,
  useLazyListTransactionsQuery,
  useExportTransactionsQuery,
  useLazyExportTransactionsQuery,
  useRefundPaymentMutation,
  useGetWaitingRoomQuery,
  useLazyGetWaitingRoomQuery,
  useExitWaitingRoomMutation,
  useOpenWaitingRoomMutation,
} = injectedRtkApi;
