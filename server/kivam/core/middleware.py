from time import perf_counter

import structlog
from fastapi import Request
from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from kivam.core.error_codes import ErrorCode
from kivam.core.error_handler import handle_error
from kivam.core.errors import ApiError

MAX_JSON_BODY_BYTES = 4 * 1024 * 1024
MAX_UPLOAD_BYTES = 10 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024

logger = structlog.get_logger()


class ResponseMiddleware:
    """Adds the headers of every response, turns an unhandled exception into an error response, and logs."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        started_at = perf_counter()

        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                now = scope["app"].state.context.adapters.clock.get_now()
                headers["X-Server-Time"] = now.isoformat(timespec="milliseconds")
                headers["X-Content-Type-Options"] = "nosniff"
                headers.setdefault("Cache-Control", "no-store")
                log_request(scope, status_code=message["status"], duration_seconds=perf_counter() - started_at)
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        except Exception as exception:
            response = await handle_error(Request(scope), exception)
            await response(scope, receive, send_with_headers)


def log_request(scope: Scope, *, status_code: int, duration_seconds: float) -> None:
    # The route's template is logged because the URL can contain a searched name.
    logger.info(
        "request",
        method=scope["method"],
        route=getattr(scope.get("route"), "path", None),
        status_code=status_code,
        duration_ms=round(duration_seconds * 1000, 1),
    )


class BodyLimitMiddleware:
    """Refuses an oversized body before it is buffered. FastAPI's `max_body_size` would answer in plain text."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        headers = Headers(scope=scope)
        is_upload = headers.get("content-type", "").startswith("multipart/form-data")
        max_byte_count = MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES if is_upload else MAX_JSON_BODY_BYTES
        received_byte_count = 0

        def check_size(byte_count: int) -> None:
            if byte_count > max_byte_count:
                raise ApiError(
                    ErrorCode.PAYLOAD_TOO_LARGE,
                    f"request body exceeds {max_byte_count} bytes",
                    fields={"file" if is_upload else "body": "too_large"},
                )

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            check_size(received_byte_count)
            return message

        check_size(int(headers.get("content-length", 0)))
        await self.app(scope, receive_within_limit, send)
