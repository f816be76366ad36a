from tests.support.route_cases import RouteCase

ROUTE_NAMES = [
    "list_live_clinics",
    "get_live_clinic",
    "get_live_clinic_photo",
    "list_platform_slots",
    "create_platform_patient",
    "create_platform_booking",
    "cancel_platform_booking",
    "record_online_payment",
    "record_online_refund",
    "record_payout",
    "list_shared_reports",
    "get_shared_report_image",
    "get_platform_payout_account",
    "set_payout_state",
    "suspend_clinic",
    "restore_clinic",
]

# No role and no session scope is admitted.
ROUTE_CASES = {name: RouteCase(roles=set()) for name in ROUTE_NAMES}
