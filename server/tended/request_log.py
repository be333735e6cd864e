"""One line a request. It names the route's pattern, since a path can hold a token."""

import logging
import time

from flask import Flask, Response, g, request

logger = logging.getLogger(__name__)


def enable_request_log(app: Flask) -> None:
    app.logger.setLevel(logging.INFO)
    app.before_request(record_start_time)
    app.after_request(log_request)


def record_start_time() -> None:
    g.request_start_time = time.perf_counter()


def log_request(response: Response) -> Response:
    logger.info(
        "method=%s route=%s status=%d duration_ms=%.1f",
        request.method,
        request.url_rule,
        response.status_code,
        (time.perf_counter() - g.request_start_time) * 1000,
    )
    return response
