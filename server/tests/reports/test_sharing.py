import pytest

from tests.audit.factories import list_audit_actions
from tests.reports.factories import create_report
from tests.support.clients import create_client, create_role_client
from tests.support.environment import MEDIA_DIRECTORY, PLATFORM_SERVICE_KEY, execute_sql
from tests.support.factories import reload_entity

WITHDRAWALS = [
    pytest.param({"method": "PATCH", "json": {"sharedWithPatient": False}}, id="unshare"),
    pytest.param({"method": "DELETE"}, id="remove"),
]


def test_private_report_can_be_shared(admin_client, appointment):
    report = create_report(appointment, shared_with_patient=False)

    admin_client.patch(f"/reports/{report.id}", json={"sharedWithPatient": True})

    assert reload_entity(report).shared_with_patient is True


@pytest.mark.parametrize("withdrawal", WITHDRAWALS)
def test_withdrawn_report_is_404_for_the_patient_app(admin_client, appointment, withdrawal):
    execute_sql("UPDATE clinic SET status = 'live' WHERE id = %s", [appointment.clinic_id])
    report = create_report(appointment)
    platform_client = create_client(PLATFORM_SERVICE_KEY)
    image_path = f"/platform/patients/{appointment.patient_id}/reports/{report.id}/image"
    assert platform_client.get(image_path).status_code == 200

    admin_client.open(f"/reports/{report.id}", **withdrawal)

    assert platform_client.get(image_path).status_code == 404


@pytest.mark.parametrize("withdrawal", WITHDRAWALS)
def test_withdrawal_writes_an_edit_entry(admin_client, appointment, withdrawal):
    admin_client.open(f"/reports/{create_report(appointment).id}", **withdrawal)

    assert list_audit_actions(appointment.patient_id) == ["edit"]


@pytest.mark.parametrize("withdrawal", WITHDRAWALS)
def test_doctor_gets_404_for_a_colleague_report(clinic, appointment, withdrawal):
    path = f"/reports/{create_report(appointment).id}"

    assert create_role_client(clinic, "doctor").open(path, **withdrawal).status_code == 404


def test_removal_deletes_both_files(admin_client, appointment):
    report = create_report(appointment)

    admin_client.delete(f"/reports/{report.id}")

    assert not (MEDIA_DIRECTORY / report.object_key).exists()
    assert not (MEDIA_DIRECTORY / report.thumbnail_object_key).exists()
