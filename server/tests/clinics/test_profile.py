import pytest


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("name", "  K. D'Souza   Clinic ", "K. D'Souza Clinic"),
        ("phone", "011-23456789", "+911123456789"),
        ("phone", "098220 12345", "+919822012345"),
        ("pincode", "411 004", "411004"),
        ("gstin", "27AAPFU0939F1ZV", "27AAPFU0939F1ZV"),
        ("gstin", " 27 aapfu0939f 1zv", "27AAPFU0939F1ZV"),
        ("gstin", None, None),
        ("gstRateBasisPoints", 0, 0),
    ],
)
def test_update_stores_the_normalised_value(admin_client, field, value, expected):
    admin_client.patch("/clinic", json={field: value})

    assert admin_client.get("/clinic").json[field] == expected


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "   "),
        ("name", None),
        ("address", "12 FC Road\x00"),
        ("phone", "982201234"),
        ("pincode", "011004"),
        ("pincode", "41100"),
        ("gstin", "27AAPFU0939F1ZW"),
        ("gstin", "27AAPFU0939F1Z"),
        ("gstRateBasisPoints", -1),
        ("gstRateBasisPoints", 10_001),
    ],
)
def test_update_names_the_invalid_field(admin_client, field, value):
    assert list(admin_client.patch("/clinic", json={field: value}).json["fieldErrors"]) == [field]


def test_update_keeps_omitted_fields(admin_client):
    before = admin_client.patch("/clinic", json={"pincode": "411004"}).json

    after = admin_client.patch("/clinic", json={"city": "Pune"}).json

    assert after == before | {"city": "Pune"}


def test_gst_rate_defaults_to_an_unconfirmed_18_percent(admin_client):
    clinic = admin_client.get("/clinic").json

    assert (clinic["gstRateBasisPoints"], clinic["isGstRateConfirmed"]) == (1800, False)


def test_saving_the_default_gst_rate_confirms_it(admin_client):
    response = admin_client.patch("/clinic", json={"gstRateBasisPoints": 1800})

    assert response.json["isGstRateConfirmed"] is True


def test_booking_url_names_the_clinic_in_the_patient_app(desk_client, clinic):
    booking_url = desk_client.get("/clinic").json["bookingUrl"]

    assert booking_url == f"https://patients.example.com/clinics/{clinic.id}"
