from baari.core.clock import get_now
from tests.reports.factories import build_upload_request, create_report
from tests.support.environment import execute_sql
from tests.support.factories import create_appointment, create_doctor
from tests.support.route_cases import CLINICAL_ROLES, RouteCase

REPORT_ROLES = {"admin", "doctor"}


def open_record_as_every_member(appointment):
    execute_sql(
        "INSERT INTO audit_entry (clinic_id, staff_id, patient_id, action, at, device) "
        "SELECT clinic_id, id, %s, 'view', %s, '' FROM staff_member WHERE clinic_id = %s",
        [appointment.patient_id, get_now(), appointment.clinic_id],
    )


def create_report_case(roles, suffix="", **arguments):
    def build_request(clinic):
        appointment = create_appointment(create_doctor(clinic))
        open_record_as_every_member(appointment)
        return {"path": f"/reports/{create_report(appointment).id}{suffix}", **arguments}

    return RouteCase(roles, build_request)


ROUTE_CASES = {
    "upload_report": RouteCase(
        REPORT_ROLES, lambda clinic: build_upload_request(create_appointment(create_doctor(clinic)))
    ),
    "set_report_sharing": create_report_case(REPORT_ROLES, json={"sharedWithPatient": False}),
    "delete_report": create_report_case(REPORT_ROLES),
    "get_report_image": create_report_case(CLINICAL_ROLES, "/image"),
    "get_report_thumbnail": create_report_case(CLINICAL_ROLES, "/thumbnail"),
}
