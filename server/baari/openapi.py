"""Prints the OpenAPI document: `python -m baari.openapi > openapi.json`."""

import json
import re
from typing import Any

from baari.app import Application
from baari.appointments.schemas import AppointmentView
from baari.core.errors import ApiError
from baari.core.schemas import Schema

SCHEMA_REFERENCE = "#/components/schemas/{model}"


class ErrorResponse(Schema):
    code: str
    message: str
    field_errors: dict[str, str] | None = None
    remaining_attempt_count: int | None = None
    retry_after_seconds: int | None = None
    current_appointment: AppointmentView | None = None
    session_scope: str | None = None


def build_error_schema() -> dict[str, Any]:
    schema = ErrorResponse.model_json_schema(ref_template=SCHEMA_REFERENCE)
    del schema["$defs"]
    codes = sorted({error_class.code for error_class in ApiError.__subclasses__()})
    schema["properties"]["code"]["enum"] = codes
    return schema


def build_document() -> dict[str, Any]:
    app = Application()
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_OPERATION_ID=True,
        AUTO_SERVERS=False,
        AUTO_404_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
    )
    # APIFlask names a nested model `Parent.Child`, once per parent. One name gives one type.
    document: dict[str, Any] = json.loads(
        re.sub(r'(?<=["/])[A-Z]\w*\.(?=[A-Z]\w*")', "", json.dumps(app.spec))
    )
    document["components"]["schemas"]["ErrorResponse"] = build_error_schema()
    error_schema = {"$ref": SCHEMA_REFERENCE.format(model="ErrorResponse")}
    view_names = {
        endpoint.replace(".", "_"): view.__name__ for endpoint, view in app.view_functions.items()
    }
    for path_item in document["paths"].values():
        for method, operation in path_item.items():
            operation["operationId"] = view_names[
                operation["operationId"].removeprefix(f"{method}_")
            ]
            operation["responses"]["default"] = {
                "description": "Error",
                "content": {"application/json": {"schema": error_schema}},
            }
    return document


if __name__ == "__main__":
    print(json.dumps(build_document(), indent=2, sort_keys=True))
