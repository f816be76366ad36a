from tests.clinics.factories import create_photos
from tests.support.clients import create_role_client
from tests.support.route_cases import ADMIN, ALL_ROLES, RouteCase


def create_photo_case(suffix):
    def build_request(clinic):
        (photo_id,) = create_photos(create_role_client(clinic, "admin"), 1)
        return {"path": f"/clinic/photos/{photo_id}{suffix}"}

    return RouteCase(ADMIN, build_request)


ROUTE_CASES = {
    "get_clinic": RouteCase(ALL_ROLES),
    "update_clinic": RouteCase(ADMIN),
    "get_setup_checklist": RouteCase(ADMIN),
    "list_clinic_photos": RouteCase(ADMIN),
    "upload_clinic_photo": RouteCase(ADMIN),
    "set_cover_photo": create_photo_case("/cover"),
    "delete_clinic_photo": create_photo_case(""),
    "get_clinic_photo_image": create_photo_case("/image"),
    "get_clinic_photo_thumbnail": create_photo_case("/thumbnail"),
}
