from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, func, text
from sqlalchemy.orm import Mapped, mapped_column

from baari.core.database import Model, PrimaryKey


class Department(Model):
    __tablename__ = "department"
    __table_args__ = (
        Index("uq_department_name", "clinic_id", func.lower(text("name")), unique=True),
    )

    id: Mapped[PrimaryKey]
    clinic_id: Mapped[UUID] = mapped_column(ForeignKey("clinic.id"))
    name: Mapped[str]


class Doctor(Model):
    __tablename__ = "doctor"
    __table_args__ = (CheckConstraint("fee_paise >= 0", name="fee"),)

    id: Mapped[PrimaryKey]
    clinic_id: Mapped[UUID] = mapped_column(ForeignKey("clinic.id"), index=True)
    staff_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff_member.id"), unique=True)
    department_id: Mapped[UUID] = mapped_column(ForeignKey("department.id"), index=True)
    name: Mapped[str]
    specialty: Mapped[str]
    registration_no: Mapped[str]
    fee_paise: Mapped[int]
    active: Mapped[bool] = mapped_column(default=True)
