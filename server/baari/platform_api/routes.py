"""The routes that the patient app's server calls. docs/patient-app.md is their contract."""

from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from baari.core.media import IMAGE_SCHEMA, build_image_response
from baari.core.pagination import PageQuery
from baari.patients.schemas import PatientIdentity
from baari.platform_api import (
    administration,
    bookings,
    directory,
    payments,
    schemas,
    shared_reports,
)
from baari.platform_api.guards import require_service_key
from baari.slots.schemas import SlotQuery

blueprint = APIBlueprint("platform_api", __name__, url_prefix="/platform")


@blueprint.get("/clinics")
@require_service_key
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(schemas.PlatformClinicPage)
def list_live_clinics(query: PageQuery) -> schemas.PlatformClinicPage:
    return directory.list_clinics(query.cursor)


@blueprint.get("/clinics/<uuid:clinic_id>")
@require_service_key
@blueprint.output(schemas.PlatformClinic)
def get_live_clinic(clinic_id: UUID) -> schemas.PlatformClinic:
    return directory.get_clinic_profile(clinic_id)


@blueprint.get("/clinics/<uuid:clinic_id>/photos/<uuid:photo_id>")
@require_service_key
@blueprint.output(IMAGE_SCHEMA, content_type="image/*")
def get_live_clinic_photo(clinic_id: UUID, photo_id: UUID) -> Response:
    photo = directory.get_clinic_photo(clinic_id, photo_id)
    return build_image_response(photo.object_key, photo.mime_type)


@blueprint.get("/clinics/<uuid:clinic_id>/slots")
@require_service_key
@blueprint.input(SlotQuery, location="query", arg_name="query")
@blueprint.output(schemas.PlatformSlotList)
def list_platform_slots(clinic_id: UUID, query: SlotQuery) -> schemas.PlatformSlotList:
    return schemas.PlatformSlotList(items=directory.list_open_slots(clinic_id, query))


@blueprint.post("/clinics/<uuid:clinic_id>/patients")
@require_service_key
@blueprint.input(PatientIdentity, arg_name="body")
@blueprint.output(schemas.PlatformPatient, status_code=201)
def create_platform_patient(clinic_id: UUID, body: PatientIdentity) -> schemas.PlatformPatient:
    return schemas.PlatformPatient(id=bookings.find_or_create_patient(clinic_id, body).id)


@blueprint.post("/clinics/<uuid:clinic_id>/appointments")
@require_service_key
@blueprint.input(schemas.PlatformBookingRequest, arg_name="body")
@blueprint.output(schemas.PlatformAppointment, status_code=201)
def create_platform_booking(
    clinic_id: UUID, body: schemas.PlatformBookingRequest
) -> schemas.PlatformAppointment:
    return bookings.create_booking(clinic_id, body)


@blueprint.post("/appointments/<uuid:appointment_id>/cancel")
@require_service_key
@blueprint.output(schemas.PlatformAppointment)
def cancel_platform_booking(appointment_id: UUID) -> schemas.PlatformAppointment:
    return bookings.cancel_booking(appointment_id)


@blueprint.post("/appointments/<uuid:appointment_id>/payments")
@require_service_key
@blueprint.input(schemas.OnlinePaymentRequest, arg_name="body")
@blueprint.output(schemas.PlatformTransaction, status_code=201)
def record_online_payment(
    appointment_id: UUID, body: schemas.OnlinePaymentRequest
) -> schemas.PlatformTransaction:
    payment = payments.record_online_payment(appointment_id, body)
    return schemas.PlatformTransaction.model_validate(payment)


@blueprint.post("/appointments/<uuid:appointment_id>/refunds")
@require_service_key
@blueprint.input(schemas.OnlineRefundRequest, arg_name="body")
@blueprint.output(schemas.PlatformTransaction, status_code=201)
def record_online_refund(
    appointment_id: UUID, body: schemas.OnlineRefundRequest
) -> schemas.PlatformTransaction:
    refund = payments.record_online_refund(appointment_id, body)
    return schemas.PlatformTransaction.model_validate(refund)


@blueprint.post("/clinics/<uuid:clinic_id>/payouts")
@require_service_key
@blueprint.input(schemas.PayoutRequest, arg_name="body")
@blueprint.output(schemas.PlatformTransaction, status_code=201)
def record_payout(clinic_id: UUID, body: schemas.PayoutRequest) -> schemas.PlatformTransaction:
    return schemas.PlatformTransaction.model_validate(payments.record_payout(clinic_id, body))


@blueprint.get("/patients/<uuid:patient_id>/reports")
@require_service_key
@blueprint.output(schemas.PlatformReportList)
def list_shared_reports(patient_id: UUID) -> schemas.PlatformReportList:
    return schemas.PlatformReportList(items=shared_reports.list_reports(patient_id))


@blueprint.get("/patients/<uuid:patient_id>/reports/<uuid:report_id>/image")
@require_service_key
@blueprint.output(IMAGE_SCHEMA, content_type="image/*")
def get_shared_report_image(patient_id: UUID, report_id: UUID) -> Response:
    report = shared_reports.get_report(patient_id, report_id)
    return build_image_response(report.object_key, report.mime_type)


@blueprint.get("/clinics/<uuid:clinic_id>/payout-account")
@require_service_key
@blueprint.output(schemas.PlatformPayoutAccount)
def get_platform_payout_account(clinic_id: UUID) -> schemas.PlatformPayoutAccount:
    account = administration.get_payout_account(clinic_id)
    return schemas.PlatformPayoutAccount.model_validate(account)


@blueprint.put("/clinics/<uuid:clinic_id>/payout-account/state")
@require_service_key
@blueprint.input(schemas.PayoutStateRequest, arg_name="body")
@blueprint.output(schemas.PlatformPayoutAccount)
def set_payout_state(
    clinic_id: UUID, body: schemas.PayoutStateRequest
) -> schemas.PlatformPayoutAccount:
    account = administration.set_payout_state(clinic_id, body)
    return schemas.PlatformPayoutAccount.model_validate(account)


@blueprint.post("/clinics/<uuid:clinic_id>/suspend")
@require_service_key
@blueprint.output(schemas.PlatformClinicStatus)
def suspend_clinic(clinic_id: UUID) -> schemas.PlatformClinicStatus:
    return schemas.PlatformClinicStatus(status=administration.suspend_clinic(clinic_id).status)


@blueprint.post("/clinics/<uuid:clinic_id>/restore")
@require_service_key
@blueprint.output(schemas.PlatformClinicStatus)
def restore_clinic(clinic_id: UUID) -> schemas.PlatformClinicStatus:
    return schemas.PlatformClinicStatus(status=administration.restore_clinic(clinic_id).status)
