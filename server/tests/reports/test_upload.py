from io import BytesIO
from uuid import uuid4

import pytest

from baari.core.database import db
from tests.audit.factories import list_audit_actions
from tests.reports.factories import build_upload_request
from tests.support.clients import create_member_client, create_role_client, run_concurrently
from tests.support.environment import MEDIA_DIRECTORY, execute_sql
from tests.support.factories import create_appointment, create_doctor, create_member
from tests.support.images import build_image, build_jpeg_of_size


def upload_report(client, appointment, content=None, **overrides):
    return client.post(**build_upload_request(appointment, content, **overrides))


def count_reports(appointment):
    statement = "SELECT count(*) FROM report WHERE appointment_id = %s"
    return execute_sql(statement, [appointment.id])[0][0]


@pytest.mark.parametrize(("field_value", "is_shared"), [("true", True), ("false", False)])
def test_upload_stores_the_sharing_choice(admin_client, appointment, field_value, is_shared):
    response = upload_report(admin_client, appointment, sharedWithPatient=field_value)

    assert response.json["sharedWithPatient"] is is_shared


def test_upload_returns_the_key_of_a_stored_object(admin_client, appointment):
    object_key = upload_report(admin_client, appointment).json["objectKey"]

    assert (MEDIA_DIRECTORY / object_key).is_file()


def test_upload_returns_the_pixel_count(admin_client, appointment):
    response = upload_report(admin_client, appointment, build_image(size=(40, 30)))

    assert response.json["pixelCount"] == 1200


def test_caption_keeps_its_script(admin_client, appointment):
    assert upload_report(admin_client, appointment, caption=" छाती ").json["caption"] == "छाती"


def test_upload_writes_an_audit_entry(admin_client, appointment):
    upload_report(admin_client, appointment)

    assert list_audit_actions(appointment.patient_id) == ["report_upload"]


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(15_728_640, 201), (15_728_641, 413), (20_000_000, 413)]
)
def test_size_limit(admin_client, appointment, byte_count, expected_status):
    response = upload_report(admin_client, appointment, build_jpeg_of_size(byte_count))

    assert response.status_code == expected_status


def test_gif_named_jpg_returns_415(admin_client, appointment):
    assert upload_report(admin_client, appointment, build_image("GIF")).status_code == 415


def test_text_in_the_file_field_is_refused(admin_client, appointment):
    response = upload_report(admin_client, appointment, file="scan.jpg")

    assert list(response.json["fieldErrors"]) == ["file"]


def test_retry_returns_the_same_report(admin_client, appointment):
    report_id = str(uuid4())
    first_response = upload_report(admin_client, appointment, id=report_id)

    second_response = upload_report(admin_client, appointment, id=report_id)

    assert second_response.json["objectKey"] == first_response.json["objectKey"]
    assert list_audit_actions(appointment.patient_id) == ["report_upload"]


def test_concurrent_retries_create_one_report(admin_client, appointment):
    responses = run_concurrently(
        lambda report_id: upload_report(admin_client, appointment, id=report_id), [str(uuid4())] * 5
    )

    assert [response.status_code for response in responses] == [201] * 5
    assert count_reports(appointment) == 1


def test_same_id_with_another_image_returns_409(admin_client, appointment):
    report_id = str(uuid4())
    upload_report(admin_client, appointment, id=report_id)

    response = upload_report(admin_client, appointment, build_image(size=(30, 40)), id=report_id)

    assert response.json["code"] == "id_conflict"


def test_doctor_uploads_to_own_appointment(clinic):
    member = create_member(clinic, "doctor")
    appointment = create_appointment(create_doctor(clinic, staff_id=member.id))

    assert upload_report(create_member_client(member), appointment).status_code == 201


def test_doctor_gets_404_for_a_colleague_appointment(clinic, appointment):
    assert upload_report(create_role_client(clinic, "doctor"), appointment).status_code == 404


def test_no_database_connection_is_held_while_the_body_arrives(admin_client, appointment):
    connection_counts = set()

    class ObservedBody(BytesIO):
        def readinto(self, buffer):
            connection_counts.add(db.engine.pool.checkedout())
            return super().readinto(buffer)

    admin_client.post(
        f"/appointments/{appointment.id}/reports",
        input_stream=ObservedBody(b"--boundary--\r\n"),
        content_type="multipart/form-data; boundary=boundary",
    )

    assert connection_counts == {0}
