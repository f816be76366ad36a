from enum import StrEnum

from baari.auth.models import Role


class Permission(StrEnum):
    RUN_CONSULTATIONS = "run_consultations"
    BOOK_APPOINTMENTS = "book_appointments"
    UNDO_APPOINTMENTS = "undo_appointments"
    SHOW_WAITING_ROOM = "show_waiting_room"
    PRINT_QR_CODES = "print_qr_codes"
    VIEW_PATIENTS = "view_patients"
    EDIT_PATIENTS = "edit_patients"
    MANAGE_REPORTS = "manage_reports"
    CREATE_RECALLS = "create_recalls"
    COLLECT_PAYMENTS = "collect_payments"
    VIEW_ACCOUNTS = "view_accounts"
    REFUND_PAYMENTS = "refund_payments"
    MANAGE_PRACTICE = "manage_practice"
    VIEW_AUDIT_LOG = "view_audit_log"


# The doctor role is also limited to its own rows: see `baari.doctors.scope`.
ROLE_PERMISSIONS: dict[Role, frozenset[Permission]] = {
    Role.ADMIN: frozenset(Permission),
    Role.FRONTDESK: frozenset(
        {
            Permission.RUN_CONSULTATIONS,
            Permission.BOOK_APPOINTMENTS,
            Permission.SHOW_WAITING_ROOM,
            Permission.PRINT_QR_CODES,
            Permission.VIEW_PATIENTS,
            Permission.EDIT_PATIENTS,
            Permission.COLLECT_PAYMENTS,
        }
    ),
    Role.DOCTOR: frozenset(
        {
            Permission.RUN_CONSULTATIONS,
            Permission.VIEW_PATIENTS,
            Permission.MANAGE_REPORTS,
            Permission.CREATE_RECALLS,
        }
    ),
    Role.ACCOUNTS: frozenset(
        {Permission.COLLECT_PAYMENTS, Permission.VIEW_ACCOUNTS, Permission.REFUND_PAYMENTS}
    ),
}
