"""Pure ASGI middleware, which costs a fraction of BaseHTTPMiddleware per request."""

import re
from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from clearstart.checks.photos import MAX_PHOTO_BYTES, PHOTO_TOO_LARGE_MESSAGE

MAX_BODY_BYTES = 64 * 1024
BODY_TOO_LARGE_MESSAGE = "The request is larger than the 64 kB limit."
PHOTO_UPLOAD_PATH = re.compile(r"/checks/[^/]+/photos/[^/]+")

SECURITY_HEADERS = [(b"x-content-type-options", b"nosniff"), (b"x-frame-options", b"DENY")]
# Responses hold personal data, which must not outlive a session in a shared computer's cache.
DEFAULT_HEADERS = [*SECURITY_HEADERS, (b"cache-control", b"no-store")]
# The names of the console's assets contain a hash of their content.
ASSET_HEADERS = [*SECURITY_HEADERS, (b"cache-control", b"public, max-age=31536000, immutable")]


class BodyLimitMiddleware:
    """Refuses an oversized body by its Content-Length, or as soon as the limit is passed.

    FastAPI's max_body_size answers in plain text that does not name the limit.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self._app(scope, receive, send)
        max_bytes, limit_message = MAX_BODY_BYTES, BODY_TOO_LARGE_MESSAGE
        if PHOTO_UPLOAD_PATH.fullmatch(scope["path"]):
            # The second term leaves room for the multipart envelope.
            max_bytes, limit_message = MAX_PHOTO_BYTES + MAX_BODY_BYTES, PHOTO_TOO_LARGE_MESSAGE
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if declared_bytes <= max_bytes:
                message = await receive()
                received_bytes += len(message.get("body", b""))
                if received_bytes <= max_bytes:
                    return message
            # FastAPI turns any other exception raised while reading a body into a 400.
            raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, limit_message)

        await self._app(scope, receive_within_limit, send)


class ResponseHeadersMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                is_asset = message["status"] < 400 and scope["path"].startswith("/console/assets/")
                added_headers = ASSET_HEADERS if is_asset else DEFAULT_HEADERS
                message["headers"] = [*message["headers"], *added_headers]
            await send(message)

        await self._app(scope, receive, send_with_headers)
