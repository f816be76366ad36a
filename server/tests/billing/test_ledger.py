import psycopg
import pytest

from baari.billing.models import Transaction
from baari.core.pagination import PAGE_SIZE
from tests.billing.actions import list_ledger
from tests.billing.factories import create_payment, create_payout, create_refund
from tests.support.environment import execute_sql
from tests.support.factories import create_appointment, create_clinic, create_doctor, parse_ist


def list_ids(client, **filters):
    return [row["id"] for row in list_ledger(client, **filters)["items"]]


def test_row_names_the_patient_and_the_doctor(admin_client, appointment):
    create_payment(appointment)

    (row,) = list_ledger(admin_client)["items"]

    assert (row["patientName"], row["doctorName"]) == ("Asha Kulkarni", "Dr Anjali Rao")


def test_newest_row_comes_first(admin_client, clinic):
    earlier = create_payout(clinic, occurred_at=parse_ist("08:00"))
    later = create_payout(clinic, occurred_at=parse_ist("09:00"))

    assert list_ids(admin_client) == [str(later.id), str(earlier.id)]


def test_other_clinic_rows_are_not_listed(admin_client):
    create_payment(create_appointment(create_doctor(create_clinic())))

    assert list_ids(admin_client) == []


def test_filter_by_kind(admin_client, appointment):
    refund = create_refund(create_payment(appointment))

    assert list_ids(admin_client, kind="refund") == [str(refund.id)]


def test_filter_by_method(admin_client, doctor):
    create_payment(create_appointment(doctor), method="cash")
    payment = create_payment(create_appointment(doctor), method="upi")

    assert list_ids(admin_client, method="upi") == [str(payment.id)]


def test_filter_by_doctor(admin_client, clinic, doctor):
    create_payment(create_appointment(create_doctor(clinic)))
    payment = create_payment(create_appointment(doctor))

    assert list_ids(admin_client, doctorId=doctor.id) == [str(payment.id)]


def test_pages_list_each_row_of_one_instant_once(admin_client, clinic):
    expected_ids = [str(create_payout(clinic).id) for _ in range(PAGE_SIZE + 1)]

    cursor = list_ledger(admin_client)["nextCursor"]
    ids = list_ids(admin_client) + list_ids(admin_client, cursor=cursor)

    assert sorted(ids) == sorted(expected_ids)


@pytest.mark.parametrize(
    "statement",
    ["UPDATE transaction SET method = 'card'", "DELETE FROM transaction", "TRUNCATE transaction"],
)
def test_database_refuses_to_modify_the_ledger(statement):
    with pytest.raises(psycopg.errors.InsufficientPrivilege):
        execute_sql(statement)


@pytest.mark.parametrize(
    "column", sorted(set(Transaction.__table__.columns.keys()) - {"appointment_id", "doctor_id"})
)
def test_database_refuses_to_update_each_column(column):
    with pytest.raises(psycopg.errors.InsufficientPrivilege):
        execute_sql(f"UPDATE transaction SET {column} = {column}")


def test_database_refuses_to_move_a_payment_to_another_appointment(doctor, appointment):
    ids = [create_appointment(doctor).id, create_payment(appointment).id]

    with pytest.raises(psycopg.errors.InsufficientPrivilege):
        execute_sql("UPDATE transaction SET appointment_id = %s WHERE id = %s", ids)


@pytest.mark.parametrize("doctor_id", ["NULL", "gen_random_uuid()"])
def test_database_refuses_a_doctor_that_is_not_the_appointments(appointment, doctor_id):
    payment_id = create_payment(appointment).id

    with pytest.raises(psycopg.errors.ForeignKeyViolation):
        execute_sql(f"UPDATE transaction SET doctor_id = {doctor_id} WHERE id = %s", [payment_id])


def test_database_refuses_a_total_that_is_not_base_plus_gst(clinic):
    statement = """
        INSERT INTO transaction (clinic_id, kind, method, base_paise, gst_paise, total_paise,
                                 gst_rate_basis_points, occurred_at)
        VALUES (%s, 'payout', 'online', 100, 0, 101, 0, now())
    """

    with pytest.raises(psycopg.errors.CheckViolation, match="ck_transaction_total"):
        execute_sql(statement, [clinic.id])
