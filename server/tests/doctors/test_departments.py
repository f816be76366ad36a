from tests.support.factories import create_clinic, create_department, create_doctor


def list_names(client):
    return [department["name"] for department in client.get("/departments").json["items"]]


def test_departments_are_listed_alphabetically(admin_client):
    for name in ("Paediatrics", "dental", "ENT"):
        admin_client.post("/departments", json={"name": name})

    assert list_names(admin_client) == ["dental", "ENT", "Paediatrics"]


def test_duplicate_name_is_refused_in_any_case_and_spacing(admin_client, clinic):
    create_department(clinic, "Skin Care")

    response = admin_client.post("/departments", json={"name": " skin  care "})

    assert response.json["code"] == "department_name_taken"


def test_another_clinics_name_is_no_duplicate(admin_client):
    create_department(create_clinic(), "ENT")

    assert admin_client.post("/departments", json={"name": "ENT"}).status_code == 201


def test_rename_changes_the_name(admin_client, clinic):
    department = create_department(clinic, "Ortho")

    admin_client.patch(f"/departments/{department.id}", json={"name": "Orthopaedics"})

    assert list_names(admin_client) == ["Orthopaedics"]


def test_rename_to_an_existing_name_is_refused(admin_client, clinic):
    create_department(clinic, "ENT")

    response = admin_client.patch(
        f"/departments/{create_department(clinic).id}", json={"name": "ent"}
    )

    assert response.json["code"] == "department_name_taken"


def test_empty_department_is_deleted(admin_client, clinic):
    admin_client.delete(f"/departments/{create_department(clinic).id}")

    assert list_names(admin_client) == []


def test_department_with_a_doctor_is_not_deleted(admin_client, clinic):
    doctor = create_doctor(clinic, active=False)

    response = admin_client.delete(f"/departments/{doctor.department_id}")

    assert (response.status_code, response.json["code"]) == (409, "department_in_use")
