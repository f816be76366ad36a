from typing import Any

from flask import Response
from flask.json.provider import DefaultJSONProvider
from pydantic_core import from_json, to_json


class JsonProvider(DefaultJSONProvider):
    """Uses pydantic's codec, which is faster than `json` and refuses deep nesting as bad input."""

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        return from_json(s, allow_inf_nan=False)

    def response(self, *args: Any, **kwargs: Any) -> Response:
        return Response(to_json(self._prepare_response_obj(args, kwargs)), mimetype=self.mimetype)
