from typing import Any

import msgspec
from flask import Response
from flask.json.provider import DefaultJSONProvider
from pydantic_core import from_json


class JsonProvider(DefaultJSONProvider):
    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        """pydantic's parser refuses deep nesting as bad input."""
        return from_json(s, allow_inf_nan=False)

    def response(self, *args: Any, **kwargs: Any) -> Response:
        """msgspec writes ids and times as pydantic does, in a tenth of the time."""
        content = msgspec.json.encode(self._prepare_response_obj(args, kwargs))
        return Response(content, mimetype=self.mimetype)
