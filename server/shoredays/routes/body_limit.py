"""The request body limits."""

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from shoredays.errors import RequestError
from shoredays.routes.error_handlers import render_error
from shoredays.schemas.errors import ErrorCode

MAX_SYNC_BODY_SIZE = 2 * 1024 * 1024
# A login keeps its parsed body while it waits for a password hash, so other routes get less.
MAX_BODY_SIZE = 32 * 1024


class BodyLimitMiddleware:
    """Starlette's limit, except that it would answer a large `Content-Length` in plain text."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        max_size = MAX_SYNC_BODY_SIZE if scope["path"].endswith("/sync") else MAX_BODY_SIZE
        if int(Headers(scope=scope).get("content-length", "0")) > max_size:
            error = RequestError(ErrorCode.BODY_TOO_LARGE, f"The body exceeds {max_size} bytes")
            await render_error(error)(scope, receive, send)
        else:
            await RequestBodyLimitMiddleware(self._app, max_size)(scope, receive, send)
