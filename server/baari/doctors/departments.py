from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from baari.core.database import db
from baari.core.statements import fetch_one
from baari.doctors.models import Department


def list_departments(clinic_id: UUID) -> Sequence[Department]:
    return db.session.scalars(
        select(Department)
        .where(Department.clinic_id == clinic_id)
        .order_by(func.lower(Department.name))
    ).all()


def get_department(clinic_id: UUID, department_id: UUID) -> Department:
    return fetch_one(
        select(Department).where(Department.id == department_id, Department.clinic_id == clinic_id)
    )


def create_department(clinic_id: UUID, name: str) -> Department:
    department = Department(clinic_id=clinic_id, name=name)
    db.session.add(department)
    db.session.flush()
    return department


def rename_department(clinic_id: UUID, department_id: UUID, name: str) -> Department:
    department = get_department(clinic_id, department_id)
    department.name = name
    return department


def delete_department(clinic_id: UUID, department_id: UUID) -> None:
    db.session.delete(get_department(clinic_id, department_id))
