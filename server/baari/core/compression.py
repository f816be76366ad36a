"""gzip, the only encoding that Android's HTTP client accepts. ISA-L is five times zlib's speed."""

from collections.abc import Iterable, Iterator

from flask import Response, request
from isal import isal_zlib
from werkzeug.wsgi import ClosingIterator

COMPRESSIBLE_MIME_TYPES = ("application/json", "text/csv")
MIN_BODY_BYTES = 1024
# The largest window, with a gzip header and trailer.
GZIP_WINDOW_BITS = 31


def compress_chunks(chunks: Iterable[bytes]) -> Iterator[bytes]:
    compressor = isal_zlib.compressobj(level=1, wbits=GZIP_WINDOW_BITS)
    for chunk in chunks:
        yield compressor.compress(chunk) + compressor.flush(isal_zlib.Z_SYNC_FLUSH)
    yield compressor.flush()


def compress_response(response: Response) -> Response:
    is_large = response.is_streamed or len(response.data) >= MIN_BODY_BYTES
    if not (is_large and response.mimetype in COMPRESSIBLE_MIME_TYPES):
        return response
    response.vary.add("Accept-Encoding")
    if request.accept_encodings["gzip"]:
        response.content_encoding = "gzip"
        if response.is_streamed:
            # Closes the original stream, and so its cursor, when the client disconnects.
            response.response = ClosingIterator(
                compress_chunks(response.iter_encoded()), getattr(response.response, "close", None)
            )
        else:
            response.data = b"".join(compress_chunks([response.data]))
    return response
