from tests.reports.factories import create_report
from tests.support.factories import create_appointment
from tests.support.images import build_image


def get_image(client, appointment, report):
    return client.get(f"/platform/patients/{appointment.patient_id}/reports/{report.id}/image")


def test_list_holds_only_the_patients_shared_reports(platform_client, doctor, appointment):
    shared_report = create_report(appointment)
    create_report(appointment, shared_with_patient=False)
    create_report(create_appointment(doctor))

    response = platform_client.get(f"/platform/patients/{appointment.patient_id}/reports")

    assert [report["id"] for report in response.json["items"]] == [str(shared_report.id)]


def test_shared_image_is_served_decrypted(platform_client, appointment):
    content = build_image()
    report = create_report(appointment, content)

    assert get_image(platform_client, appointment, report).data == content


def test_unsharing_hides_the_image_at_once(platform_client, admin_client, appointment):
    report = create_report(appointment)

    admin_client.patch(f"/reports/{report.id}", json={"sharedWithPatient": False})

    assert get_image(platform_client, appointment, report).status_code == 404


def test_image_of_another_patient_is_404(platform_client, doctor, appointment):
    report = create_report(create_appointment(doctor))

    assert get_image(platform_client, appointment, report).status_code == 404


def test_image_at_a_suspended_clinic_is_404(platform_client, clinic, appointment):
    report = create_report(appointment)

    platform_client.post(f"/platform/clinics/{clinic.id}/suspend")

    assert get_image(platform_client, appointment, report).status_code == 404
