from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from baari.auth.guards import get_actor, require_permission
from baari.auth.permissions import Permission
from baari.core.media import IMAGE_SCHEMA, build_image_response
from baari.core.schemas import NO_CONTENT
from baari.reports import queries, service
from baari.reports.schemas import ReportSharingRequest, ReportUpload, ReportView

blueprint = APIBlueprint("reports", __name__)


@blueprint.post("/appointments/<uuid:appointment_id>/reports")
@require_permission(Permission.MANAGE_REPORTS)
@blueprint.input(ReportUpload, location="files", arg_name="upload")
@blueprint.output(ReportView, status_code=201)
def upload_report(appointment_id: UUID, upload: ReportUpload) -> ReportView:
    return ReportView.model_validate(service.create_report(get_actor(), appointment_id, upload))


@blueprint.patch("/reports/<uuid:report_id>")
@require_permission(Permission.MANAGE_REPORTS)
@blueprint.input(ReportSharingRequest, arg_name="body")
@blueprint.output(ReportView)
def set_report_sharing(report_id: UUID, body: ReportSharingRequest) -> ReportView:
    report = service.set_report_sharing(get_actor(), report_id, body.shared_with_patient)
    return ReportView.model_validate(report)


@blueprint.delete("/reports/<uuid:report_id>")
@require_permission(Permission.MANAGE_REPORTS)
@blueprint.output({}, status_code=204)
def delete_report(report_id: UUID) -> str:
    service.delete_report(get_actor(), report_id)
    return NO_CONTENT


@blueprint.get("/reports/<uuid:report_id>/image")
@require_permission(Permission.VIEW_PATIENTS)
@blueprint.output(IMAGE_SCHEMA, content_type="image/*")
def get_report_image(report_id: UUID) -> Response:
    report = queries.get_viewable_report(get_actor(), report_id)
    return build_image_response(report.object_key, report.mime_type)


@blueprint.get("/reports/<uuid:report_id>/thumbnail")
@require_permission(Permission.VIEW_PATIENTS)
@blueprint.output(IMAGE_SCHEMA, content_type="image/*")
def get_report_thumbnail(report_id: UUID) -> Response:
    report = queries.get_viewable_report(get_actor(), report_id)
    return build_image_response(report.thumbnail_object_key, report.mime_type)
