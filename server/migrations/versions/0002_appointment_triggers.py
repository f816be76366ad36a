"""Triggers that apply the booking rules to every writer of the database."""

from alembic import op

revision = "0002"
down_revision = "0001"

APPLY_BOOKING = """
CREATE FUNCTION apply_booking() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    held_slot_id uuid := CASE WHEN OLD.status <> 'cancelled' THEN OLD.slot_id END;
    target record;
BEGIN
    IF TG_OP = 'UPDATE'
        AND (NEW.clinic_id, NEW.doctor_id, NEW.service_date, NEW.starts_at, NEW.token)
        IS DISTINCT FROM (OLD.clinic_id, OLD.doctor_id, OLD.service_date, OLD.starts_at, OLD.token)
    THEN
        RAISE generated_always USING MESSAGE =
            'clinic_id, doctor_id, service_date, starts_at and token are derived from slot_id';
    END IF;

    IF NEW.status <> 'cancelled' AND NEW.slot_id = held_slot_id THEN
        RETURN NEW;
    END IF;

    SELECT slot.state, slot.starts_at, slot.doctor_id, doctor.clinic_id, doctor.active
    INTO target
    FROM slot JOIN doctor ON doctor.id = slot.doctor_id
    WHERE slot.id = NEW.slot_id
    FOR NO KEY UPDATE OF slot;
    IF NOT FOUND THEN
        RAISE foreign_key_violation USING MESSAGE = format('slot %s does not exist', NEW.slot_id);
    END IF;

    IF NEW.status <> 'cancelled' THEN
        IF target.state = 'booked' THEN
            RAISE unique_violation USING CONSTRAINT = 'uq_appointment_slot',
                MESSAGE = format('slot %s is booked', NEW.slot_id);
        ELSIF target.state = 'blocked' OR NOT target.active THEN
            RAISE check_violation USING CONSTRAINT = 'ck_appointment_slot_available',
                MESSAGE = format('slot %s is blocked or its doctor is inactive', NEW.slot_id);
        END IF;
        UPDATE slot SET state = 'booked' WHERE id = NEW.slot_id;
    END IF;
    UPDATE slot SET state = 'open' WHERE id = held_slot_id;

    NEW.clinic_id := target.clinic_id;
    NEW.doctor_id := target.doctor_id;
    NEW.starts_at := target.starts_at;
    NEW.service_date := (target.starts_at AT TIME ZONE 'Asia/Kolkata')::date;
    IF (NEW.doctor_id, NEW.service_date) IS DISTINCT FROM (OLD.doctor_id, OLD.service_date) THEN
        INSERT INTO token_counter AS counter VALUES (NEW.doctor_id, NEW.service_date, 1)
        ON CONFLICT (doctor_id, service_date)
        DO UPDATE SET last_token_number = counter.last_token_number + 1
        RETURNING last_token_number INTO NEW.token;
    END IF;
    RETURN NEW;
END $$;

CREATE TRIGGER apply_booking
BEFORE INSERT OR UPDATE OF slot_id, status, clinic_id, doctor_id, service_date, starts_at, token
ON appointment FOR EACH ROW EXECUTE FUNCTION apply_booking();
"""

PROTECT_BOOKED_SLOTS = """
CREATE FUNCTION release_slot() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE slot SET state = 'open' WHERE id = OLD.slot_id;
    RETURN NULL;
END $$;

CREATE TRIGGER release_slot AFTER DELETE ON appointment
FOR EACH ROW WHEN (OLD.status <> 'cancelled') EXECUTE FUNCTION release_slot();

CREATE FUNCTION refuse_booked_slot_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE restrict_violation
    USING MESSAGE = format('slot %s is booked, so doctor_id and starts_at are fixed', OLD.id);
END $$;

CREATE TRIGGER refuse_booked_slot_change BEFORE UPDATE OF doctor_id, starts_at ON slot
FOR EACH ROW
WHEN (OLD.state = 'booked' AND (OLD.doctor_id, OLD.starts_at) <> (NEW.doctor_id, NEW.starts_at))
EXECUTE FUNCTION refuse_booked_slot_change();
"""

# The API always supplies these times. Without them, another writer's row has no queue position.
# Triggers run in name order, so `apply_booking` has already set `starts_at`.
SET_DEFAULT_TIMES = """
CREATE FUNCTION set_default_times() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.checked_in_at := coalesce(NEW.checked_in_at, now());
    NEW.queued_at := coalesce(NEW.queued_at, greatest(NEW.starts_at, NEW.checked_in_at));
    IF NEW.status = 'in_consultation' THEN
        NEW.started_at := coalesce(NEW.started_at, now());
    ELSIF NEW.status = 'done' THEN
        NEW.ended_at := coalesce(NEW.ended_at, now());
    END IF;
    RETURN NEW;
END $$;

CREATE TRIGGER set_default_times
BEFORE INSERT OR UPDATE OF status, checked_in_at, queued_at, started_at, ended_at ON appointment
FOR EACH ROW WHEN (NEW.status IN ('checked_in', 'in_consultation', 'done'))
EXECUTE FUNCTION set_default_times();
"""

NOTIFY_APPOINTMENT_CHANGE = """
CREATE FUNCTION notify_appointment(event text, source appointment) RETURNS void LANGUAGE sql AS $$
    SELECT pg_notify('appointment_changed', json_build_object(
        'event', event,
        'clinicId', source.clinic_id,
        'data', json_build_object(
            'id', source.id, 'doctorId', source.doctor_id, 'serviceDate', source.service_date
        )
    )::text)
$$;

CREATE FUNCTION notify_appointment_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'INSERT' THEN
        PERFORM notify_appointment('appointment.created', NEW);
    ELSIF TG_OP = 'DELETE' THEN
        PERFORM notify_appointment('appointment.updated', OLD);
    ELSE
        -- A reschedule changes two days. PostgreSQL delivers identical payloads once.
        PERFORM notify_appointment('appointment.updated', OLD);
        PERFORM notify_appointment('appointment.updated', NEW);
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER notify_appointment_change AFTER INSERT OR UPDATE OR DELETE ON appointment
FOR EACH ROW EXECUTE FUNCTION notify_appointment_change();
"""

REVOKE_SESSIONS = """
CREATE FUNCTION revoke_member_sessions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM staff_session WHERE staff_id = NEW.id;
    RETURN NULL;
END $$;

CREATE TRIGGER revoke_member_sessions AFTER UPDATE ON staff_member
FOR EACH ROW
WHEN ((OLD.role, OLD.active, OLD.user_id) IS DISTINCT FROM (NEW.role, NEW.active, NEW.user_id))
EXECUTE FUNCTION revoke_member_sessions();

CREATE FUNCTION notify_session_revoked() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('session_revoked', OLD.id::text);
    RETURN NULL;
END $$;

CREATE TRIGGER notify_session_revoked AFTER DELETE ON staff_session
FOR EACH ROW EXECUTE FUNCTION notify_session_revoked();
"""

APPEND_ONLY = """
CREATE FUNCTION refuse_modification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE insufficient_privilege
    USING MESSAGE = format('%s is append-only, got %s', TG_TABLE_NAME, TG_OP);
END $$;

CREATE TRIGGER refuse_modification BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entry
FOR EACH STATEMENT EXECUTE FUNCTION refuse_modification();
"""


def upgrade() -> None:
    op.execute(APPLY_BOOKING)
    op.execute(PROTECT_BOOKED_SLOTS)
    op.execute(SET_DEFAULT_TIMES)
    op.execute(NOTIFY_APPOINTMENT_CHANGE)
    op.execute(REVOKE_SESSIONS)
    op.execute(APPEND_ONLY)
