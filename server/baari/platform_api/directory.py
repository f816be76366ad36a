"""What patients may see: live clinics, their photos, active doctors and open slots."""

from uuid import UUID

from sqlalchemy import Select, select

from baari.clinics.models import Clinic, ClinicPhoto, ClinicStatus
from baari.clinics.photos import get_photo, list_photos
from baari.core.clock import get_now
from baari.core.pagination import fetch_page
from baari.core.statements import fetch_dicts, fetch_one
from baari.doctors.models import Department, Doctor
from baari.doctors.service import get_doctor
from baari.platform_api.schemas import PlatformClinic, PlatformClinicPage, PlatformDoctor
from baari.slots.models import Slot, SlotState
from baari.slots.schemas import SlotQuery
from baari.slots.service import list_slots

IS_LIVE = Clinic.status == ClinicStatus.LIVE


def select_live_clinic(clinic_id: UUID) -> Select[Clinic]:
    return select(Clinic).where(Clinic.id == clinic_id, IS_LIVE)


def get_live_clinic(clinic_id: UUID) -> Clinic:
    return fetch_one(select_live_clinic(clinic_id))


def list_clinics(cursor: str | None) -> PlatformClinicPage:
    statement = select(
        Clinic.id, Clinic.name, Clinic.address, Clinic.city, Clinic.pincode, Clinic.created_at
    ).where(IS_LIVE)
    rows, next_cursor = fetch_page(statement, Clinic.created_at, Clinic.id, cursor)
    return PlatformClinicPage(items=rows, next_cursor=next_cursor)


def list_active_doctors(clinic_id: UUID) -> list[PlatformDoctor]:
    rows = fetch_dicts(
        select(
            Doctor.id,
            Doctor.name,
            Doctor.specialty,
            Department.name.label("department_name"),
            Doctor.registration_no,
            Doctor.fee_paise,
        )
        .join(Department)
        .where(Doctor.clinic_id == clinic_id, Doctor.active)
        .order_by(Doctor.name, Doctor.id)
    )
    return [PlatformDoctor.model_validate(row) for row in rows]


def get_clinic_profile(clinic_id: UUID) -> PlatformClinic:
    clinic = get_live_clinic(clinic_id)
    return PlatformClinic(
        id=clinic.id,
        name=clinic.name,
        address=clinic.address,
        city=clinic.city,
        pincode=clinic.pincode,
        phone=clinic.phone,
        registration_no=clinic.registration_no,
        gst_rate_basis_points=clinic.gst_rate_basis_points,
        photo_ids=[photo.id for photo in list_photos(clinic.id)],
        doctors=list_active_doctors(clinic.id),
    )


def get_clinic_photo(clinic_id: UUID, photo_id: UUID) -> ClinicPhoto:
    return get_photo(get_live_clinic(clinic_id).id, photo_id)


def list_open_slots(clinic_id: UUID, query: SlotQuery) -> list[Slot]:
    clinic = get_live_clinic(clinic_id)
    if not get_doctor(clinic.id, query.doctor_id).active:
        return []
    now = get_now()
    return [
        slot
        for slot in list_slots(clinic.id, query.doctor_id, query.date)
        if slot.state is SlotState.OPEN and slot.starts_at >= now
    ]
