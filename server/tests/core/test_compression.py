import gzip
import json
import zlib

import pytest

from baari.core.database import db
from tests.billing.factories import create_payment
from tests.support.environment import get_app
from tests.support.factories import TODAY, create_appointment

GZIP = {"Accept-Encoding": "gzip"}
DAY_LIST_PATH = f"/appointments?date={TODAY}"
EXPORT_PATH = f"/transactions/export?period=day&date={TODAY}"


@pytest.fixture(autouse=True)
def paid_appointments(doctor):
    for _ in range(3):
        create_payment(create_appointment(doctor))


def count_checked_out_connections():
    with get_app().app_context():
        return db.engine.pool.checkedout()


def test_large_response_is_compressed(desk_client):
    response = desk_client.get(DAY_LIST_PATH, headers=GZIP)

    assert len(json.loads(gzip.decompress(response.data))["items"]) == 3


def test_compressed_response_describes_its_body(desk_client):
    response = desk_client.get(DAY_LIST_PATH, headers=GZIP)

    assert (response.content_encoding, response.content_length, response.headers["Vary"]) == (
        "gzip",
        len(response.data),
        "Accept-Encoding",
    )


def test_small_response_is_not_compressed(desk_client):
    assert desk_client.get("/me", headers=GZIP).content_encoding is None


@pytest.mark.parametrize("accept_encoding", ["", "br", "gzip;q=0"])
def test_response_is_plain_unless_gzip_is_accepted(desk_client, accept_encoding):
    response = desk_client.get(DAY_LIST_PATH, headers={"Accept-Encoding": accept_encoding})

    assert len(response.json["items"]) == 3


def test_streamed_export_is_compressed(admin_client):
    compressed = admin_client.get(EXPORT_PATH, headers=GZIP).data

    assert gzip.decompress(compressed) == admin_client.get(EXPORT_PATH).data


def test_first_chunk_of_an_export_decompresses_alone(admin_client):
    with admin_client.get(EXPORT_PATH, headers=GZIP) as response:
        first_chunk = next(response.response)

    assert zlib.decompressobj(wbits=31).decompress(first_chunk).endswith(b"Refund reason\r\n")


def test_abandoned_export_releases_its_connection(admin_client):
    response = admin_client.get(EXPORT_PATH, headers=GZIP)
    next(response.response)

    response.close()

    assert count_checked_out_connections() == 0
