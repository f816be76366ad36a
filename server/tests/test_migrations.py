import psycopg
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from baari.core.database import Model, db
from tests.support.environment import build_alembic_config, create_temporary_database, get_app

# Every row but the ledger's has the same id.
INSERT_PAYMENT_AND_PAYOUT = """
INSERT INTO clinic (id, name, address, city, pincode, registration_no, status,
                    gst_rate_basis_points, is_gst_rate_confirmed)
VALUES (:id, 'Clinic', '', '', '', '', 'live', 1800, true);
INSERT INTO department (id, clinic_id, name) VALUES (:id, :id, 'General');
INSERT INTO doctor (id, clinic_id, department_id, name, specialty, registration_no, fee_paise,
                    active)
VALUES (:id, :id, :id, 'Dr Rao', '', '', 100, true);
INSERT INTO patient (id, clinic_id, name_enc, phone_enc, phone_hash, birth_year, sex)
VALUES (:id, :id, '', '', '', 1975, 'f');
INSERT INTO slot (id, doctor_id, starts_at, ends_at) VALUES (:id, :id, 'today', 'tomorrow');
INSERT INTO appointment (id, slot_id, patient_id) VALUES (:id, :id, :id);
INSERT INTO transaction (clinic_id, appointment_id, kind, method, receipt_number, base_paise,
                         gst_paise, total_paise, gst_rate_basis_points, occurred_at)
VALUES (:id, :id, 'counter', 'cash', 'R/1', 100, 18, 118, 1800, now()),
       (:id, NULL, 'payout', 'online', NULL, 500, 0, 500, 0, now());
""".replace(":id", "'00000000-0000-4000-8000-000000000001'")


def test_migrations_build_the_schema_of_the_models():
    with get_app().app_context():
        context = MigrationContext.configure(db.session.connection())

        assert compare_metadata(context, Model.metadata) == []


def test_upgrade_gives_existing_payments_their_doctor():
    with create_temporary_database() as url, psycopg.connect(url, autocommit=True) as connection:
        command.upgrade(build_alembic_config(url), "0008")
        connection.execute(INSERT_PAYMENT_AND_PAYOUT)

        command.upgrade(build_alembic_config(url), "head")

        rows = connection.execute(
            "SELECT total_paise, name FROM transaction"
            " LEFT JOIN doctor ON doctor.id = doctor_id ORDER BY total_paise"
        ).fetchall()
    assert rows == [(118, "Dr Rao"), (500, None)]
