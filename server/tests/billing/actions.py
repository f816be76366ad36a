import csv
from io import StringIO
from uuid import uuid4

from tests.support.environment import execute_sql
from tests.support.factories import TODAY


def collect_payment(client, appointment, **overrides):
    body = {"id": uuid4(), "basePaise": 50000, "method": "cash"}
    return client.post(f"/appointments/{appointment.id}/collections", json=body | overrides)


def refund_payment(client, payment_id, **overrides):
    body = {"id": uuid4(), "reason": "Doctor was called away"}
    return client.post(f"/transactions/{payment_id}/refund", json=body | overrides)


def get_bill(client, appointment):
    return client.get(f"/appointments/{appointment.id}/bill").json


def get_period(client, path, period="day", date=TODAY, **filters):
    return client.get(path, query_string={"period": period, "date": date, **filters})


def get_summary(client, period="day", date=TODAY):
    return get_period(client, "/collections/summary", period, date).json


def list_ledger(client, period="day", date=TODAY, **filters):
    return get_period(client, "/transactions", period, date, **filters).json


def export_rows(client, period="day", date=TODAY):
    content = get_period(client, "/transactions/export", period, date).data
    return list(csv.DictReader(StringIO(content.decode("utf-8-sig"))))


def count_transactions(clinic):
    return execute_sql("SELECT count(*) FROM transaction WHERE clinic_id = %s", [clinic.id])[0][0]


def set_gst_rate(clinic, basis_points):
    execute_sql(
        "UPDATE clinic SET gst_rate_basis_points = %s WHERE id = %s", [basis_points, clinic.id]
    )
