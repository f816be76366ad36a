from datetime import timedelta

import pytest

from tests.patient_records.factories import open_record
from tests.reports.factories import build_upload_request, create_report
from tests.support.clients import create_role_client
from tests.support.images import build_image, open_image


@pytest.fixture(params=["image", "thumbnail"])
def image_path(request, appointment):
    return f"/reports/{create_report(appointment).id}/{request.param}"


@pytest.mark.parametrize(("variant", "size"), [("image", (960, 720)), ("thumbnail", (480, 360))])
def test_uploaded_image_is_served(admin_client, appointment, variant, size):
    upload = build_upload_request(appointment, build_image("PNG", (960, 720)))
    report_id = admin_client.post(**upload).json["id"]
    open_record(admin_client, appointment.patient_id)

    response = admin_client.get(f"/reports/{report_id}/{variant}")

    assert (response.mimetype, open_image(response.data).size) == ("image/png", size)


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(900, 200), (901, 409)])
def test_image_needs_an_open_within_15_minutes(
    desk_client, appointment, image_path, clock, elapsed_seconds, expected_status
):
    open_record(desk_client, appointment.patient_id)

    clock.shift(timedelta(seconds=elapsed_seconds))

    assert desk_client.get(image_path).status_code == expected_status


def test_open_by_another_member_grants_no_access(
    admin_client, desk_client, appointment, image_path
):
    open_record(admin_client, appointment.patient_id)

    assert desk_client.get(image_path).json["code"] == "record_not_open"


def test_doctor_gets_404_for_a_colleague_patient(clinic, image_path):
    assert create_role_client(clinic, "doctor").get(image_path).status_code == 404


def test_image_is_not_cacheable(desk_client, appointment, image_path):
    open_record(desk_client, appointment.patient_id)

    assert desk_client.get(image_path).headers["Cache-Control"] == "no-store"
