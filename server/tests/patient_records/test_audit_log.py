from datetime import datetime

import pytest

from tests.audit.factories import create_audit_entry
from tests.patient_records.factories import open_record
from tests.support.clients import create_member_client
from tests.support.factories import create_clinic, create_member, create_patient, parse_ist


@pytest.fixture
def member(clinic):
    return create_member(clinic, "frontdesk", name="Sunita Pawar")


def get_page(client, **query):
    return client.get("/audit-entries", query_string=query).json


def list_ids(client, **query):
    return [item["id"] for item in get_page(client, **query)["items"]]


def test_entry_names_the_member_patient_time_and_device(admin_client, member, patient):
    open_record(create_member_client(member), patient.id)

    (entry,) = get_page(admin_client)["items"]

    assert (entry["staffName"], entry["patientName"]) == ("Sunita Pawar", "Asha Kulkarni")
    assert (entry["action"], entry["device"]) == ("view", "Pixel 8")
    assert datetime.fromisoformat(entry["at"]) == parse_ist("10:00")


def test_other_clinics_are_omitted(admin_client):
    other_clinic = create_clinic()
    create_audit_entry(create_member(other_clinic), create_patient(other_clinic))

    assert list_ids(admin_client) == []


def test_filter_by_member(clinic, admin_client, member, patient):
    entry = create_audit_entry(member, patient)
    create_audit_entry(create_member(clinic), patient)

    assert list_ids(admin_client, staffId=member.id) == [str(entry.id)]


def test_filter_by_patient(clinic, admin_client, member, patient):
    entry = create_audit_entry(member, patient)
    create_audit_entry(member, create_patient(clinic))

    assert list_ids(admin_client, patientId=patient.id) == [str(entry.id)]


def test_date_filter_covers_the_ist_day_newest_first(admin_client, member, patient):
    create_audit_entry(member, patient, at=parse_ist("23:59:59", "2027-01-09"))
    first = create_audit_entry(member, patient, at=parse_ist("00:00:00", "2027-01-10"))
    last = create_audit_entry(member, patient, at=parse_ist("23:59:59", "2027-01-10"))
    create_audit_entry(member, patient, at=parse_ist("00:00:00", "2027-01-11"))

    assert list_ids(admin_client, date="2027-01-10") == [str(last.id), str(first.id)]


def test_pages_hold_each_simultaneous_entry_once(admin_client, member, patient):
    expected_ids = [str(create_audit_entry(member, patient).id) for _ in range(51)]

    first_page = get_page(admin_client)
    second_page = get_page(admin_client, cursor=first_page["nextCursor"])

    items = first_page["items"] + second_page["items"]
    assert sorted(item["id"] for item in items) == sorted(expected_ids)


def test_full_last_page_has_no_cursor(admin_client, member, patient):
    for _ in range(50):
        create_audit_entry(member, patient)

    assert get_page(admin_client)["nextCursor"] is None


@pytest.mark.parametrize("cursor", ["", "abc", "प्रिया", "W10="])
def test_malformed_cursor_is_refused(admin_client, cursor):
    assert list(get_page(admin_client, cursor=cursor)["fieldErrors"]) == ["cursor"]
