from tests.support.factories import create_doctor, create_slot, parse_ist


def get_last_slot_date(client):
    return client.get("/slots/summary").json["lastSlotDate"]


def test_summary_gives_the_ist_date_of_the_last_slot(admin_client, clinic, doctor):
    create_slot(doctor, parse_ist("09:00", "2027-01-20"))
    create_slot(create_doctor(clinic), parse_ist("00:15", "2027-01-31"))

    assert get_last_slot_date(admin_client) == "2027-01-31"


def test_summary_ignores_slots_that_are_over(admin_client, doctor):
    create_slot(doctor, parse_ist("09:45"))

    assert get_last_slot_date(admin_client) is None


def test_summary_ignores_blocked_slots(admin_client, doctor):
    create_slot(doctor, state="blocked")

    assert get_last_slot_date(admin_client) is None


def test_summary_ignores_inactive_doctors(admin_client, clinic):
    create_slot(create_doctor(clinic, active=False))

    assert get_last_slot_date(admin_client) is None
