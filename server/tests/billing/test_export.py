import pytest

from baari.billing import export
from tests.billing.actions import export_rows, get_period
from tests.billing.factories import create_payment, create_payout, create_refund
from tests.support.factories import create_appointment, create_member, create_patient, parse_ist


def create_patient_payment(clinic, doctor, patient_name):
    patient = create_patient(clinic, name=patient_name)
    return create_payment(create_appointment(doctor, patient=patient))


def test_payment_row_has_every_column(admin_client, clinic, appointment):
    staff_id = create_member(clinic).id
    create_payment(appointment, method="upi", staff_id=staff_id, occurred_at=parse_ist("00:15"))

    assert export_rows(admin_client) == [
        {
            "Date (IST)": "2027-01-11",
            "Time (IST)": "00:15",
            "Type": "Counter payment",
            "Receipt no.": "R/26-27/000001",
            "Patient": "Asha Kulkarni",
            "Doctor": "Dr Anjali Rao",
            "Method": "UPI",
            "Base (INR)": "500.00",
            "GST rate (%)": "18.00",
            "GST (INR)": "90.00",
            "Total (INR)": "590.00",
            "Payout (INR)": "",
            "Recorded by": "Neha Patil",
            "Reference": "",
            "Refund reason": "",
        }
    ]


def test_refund_is_a_negative_number(admin_client, appointment):
    create_refund(create_payment(appointment, occurred_at=parse_ist("09:00")))

    assert [row["Total (INR)"] for row in export_rows(admin_client)] == ["590.00", "-590.00"]


def test_payout_stays_out_of_the_total_column(admin_client, clinic):
    create_payout(clinic, 100000)

    (row,) = export_rows(admin_client)

    assert (row["Total (INR)"], row["Payout (INR)"]) == ("", "1000.00")


def test_file_starts_with_a_utf8_byte_order_mark(admin_client):
    assert get_period(admin_client, "/transactions/export").data.startswith(b"\xef\xbb\xbf")


@pytest.mark.parametrize("name", ["Rao, Anil", 'Anil "Raju" Rao', "प्रिया", "கார்த்திக்", "<b>"])
def test_name_is_one_unchanged_cell(admin_client, clinic, doctor, name):
    create_patient_payment(clinic, doctor, name)

    assert export_rows(admin_client)[0]["Patient"] == name


@pytest.mark.parametrize("name", ["=1+1", "+91 98220", "-2+3", "@SUM(A1)"])
def test_name_is_never_a_formula(admin_client, clinic, doctor, name):
    create_patient_payment(clinic, doctor, name)

    assert export_rows(admin_client)[0]["Patient"] == f"'{name}"


def test_refund_reason_is_never_a_formula(admin_client, appointment):
    create_refund(create_payment(appointment, occurred_at=parse_ist("09:00")), refund_reason="=1+1")

    assert export_rows(admin_client)[1]["Refund reason"] == "'=1+1"


def test_rows_stream_in_batches(admin_client, clinic, monkeypatch):
    monkeypatch.setattr(export, "BATCH_ROW_COUNT", 2)
    for _ in range(5):
        create_payout(clinic)

    chunks = get_period(admin_client, "/transactions/export").iter_encoded()

    assert [chunk.count(b"\r\n") for chunk in chunks] == [1, 2, 2, 1]
