"""Processing that every response passes through."""

import gzip
import logging
import time

from flask import Flask, Response, g, request

logger = logging.getLogger("stagewatch.requests")

# A smaller body fits in one TCP segment uncompressed.
MIN_COMPRESSED_BYTES = 1400
COMPRESSION_LEVEL = 3
COMPRESSIBLE_MEDIA_TYPES = {"application/json", "text/html"}


def register_response_hooks(app: Flask) -> None:
    app.before_request(record_start_time)
    app.after_request(log_request)
    app.after_request(compress_response)
    app.after_request(set_default_headers)


def record_start_time() -> None:
    g.start_time = time.perf_counter()


def log_request(response: Response) -> Response:
    # The rule is logged instead of the path, because a path can contain an invite code.
    logger.info(
        "%s %s %s %d %.1f ms",
        request.remote_addr,
        request.method,
        request.url_rule or "(no route)",
        response.status_code,
        (time.perf_counter() - g.start_time) * 1000,
    )
    return response


def set_default_headers(response: Response) -> Response:
    # A cached list would hide newer incidents.
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response


def compress_response(response: Response) -> Response:
    if (
        (response.content_length or 0) < MIN_COMPRESSED_BYTES
        or response.mimetype not in COMPRESSIBLE_MEDIA_TYPES
        or response.is_streamed
    ):
        return response
    response.vary.add("Accept-Encoding")
    if request.accept_encodings["gzip"]:
        response.set_data(gzip.compress(response.get_data(), COMPRESSION_LEVEL))
        response.content_encoding = "gzip"
    return response
