"""The procedures of docs/deployment.md, run on copies of the test database."""

import shutil
import subprocess
from base64 import b64encode
from contextlib import ExitStack
from dataclasses import dataclass
from uuid import uuid4

import psycopg
import pytest
from sqlalchemy import select

from baari.core.database import db
from baari.core.media import get_media_storage
from baari.key_rotation import list_encrypted_columns
from tests.billing.factories import create_payment, create_refund
from tests.recalls.factories import create_recall
from tests.reports.factories import create_report
from tests.support.clients import create_access_token
from tests.support.environment import SETTINGS, create_app_with, create_temporary_database
from tests.support.factories import create_appointment, create_member
from tests.support.images import build_image

OLD_KEY = SETTINGS["encryption_keys"]
NEW_KEY = {2: b64encode(b"n" * 32).decode()}
IMAGE = build_image()


@dataclass
class Deployment:
    database_url: str
    media_url: str

    def create_app(self, keys):
        return create_app_with(
            **vars(self), encryption_keys=keys, active_encryption_key_id=max(keys)
        )

    def rotate_keys(self):
        runner = self.create_app(OLD_KEY | NEW_KEY).test_cli_runner()
        return runner.invoke(args="rotate-keys", catch_exceptions=False).output


@pytest.fixture
def appointment(doctor):
    return create_appointment(doctor, status="done")


@pytest.fixture
def report(appointment, doctor):
    create_recall(doctor, note="Call after 5 pm")
    create_refund(create_payment(appointment), refund_reason="Charged twice")
    return create_report(appointment, IMAGE)


@pytest.fixture
def restore_backup(tmp_path):
    def restore(source):
        target = Deployment(
            stack.enter_context(create_temporary_database()), str(tmp_path / uuid4().hex)
        )
        dump_path = tmp_path / "baari.dump"
        dump = ["pg_dump", "--format=custom", "--file", dump_path, source.database_url]
        subprocess.run(dump, check=True)
        options = ["--no-owner", "--single-transaction", "--dbname", target.database_url]
        subprocess.run(["pg_restore", *options, dump_path], check=True)
        shutil.copytree(source.media_url, target.media_url)
        return target

    with ExitStack() as stack:
        yield restore


@pytest.fixture
def headers(clinic):
    return {"Authorization": f"Bearer {create_access_token(create_member(clinic))}"}


@pytest.fixture
def deployment(report, headers, restore_backup):
    return restore_backup(Deployment(SETTINGS["database_url"], SETTINGS["media_url"]))


@pytest.fixture
def read_name_and_image(appointment, report, headers):
    def read(app):
        client = app.test_client()
        record = client.post(f"/patients/{appointment.patient_id}/open", headers=headers).json
        image = client.get(f"/reports/{report.id}/image", headers=headers).data
        return record["name"], image

    return read


def read_all_plaintext(app):
    with app.app_context():
        storage = get_media_storage()
        return {
            **{object_key: storage.read_object(object_key) for object_key in storage.objects},
            **{
                str(column): db.session.execute(
                    select(*column.table.primary_key, column).order_by(*column.table.primary_key)
                ).all()
                for column in list_encrypted_columns()
            },
        }


def test_restored_backup_serves_records_and_images(deployment, read_name_and_image):
    assert read_name_and_image(deployment.create_app(OLD_KEY)) == ("Asha Kulkarni", IMAGE)


def test_backup_after_rotation_needs_only_the_new_key(
    deployment, restore_backup, read_name_and_image
):
    deployment.rotate_keys()

    restored = restore_backup(deployment)

    assert read_name_and_image(restored.create_app(NEW_KEY)) == ("Asha Kulkarni", IMAGE)


def test_rotation_keeps_every_value_and_object(deployment, monkeypatch):
    monkeypatch.setattr("baari.key_rotation.BATCH_SIZE", 1)
    expected = read_all_plaintext(deployment.create_app(OLD_KEY))

    deployment.rotate_keys()

    assert read_all_plaintext(deployment.create_app(NEW_KEY)) == expected


def test_second_rotation_rewrites_nothing(deployment):
    deployment.rotate_keys()

    counts = {line.split()[1] for line in deployment.rotate_keys().splitlines()}

    assert counts == {"0"}


def test_ledger_stays_append_only_after_rotation(deployment):
    deployment.rotate_keys()

    with (
        psycopg.connect(deployment.database_url) as connection,
        pytest.raises(psycopg.errors.InsufficientPrivilege),
    ):
        connection.execute("UPDATE transaction SET method = 'card'")
