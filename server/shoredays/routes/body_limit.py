"""The request body limit."""

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from shoredays.errors import RequestError
from shoredays.routes.error_handlers import render_error
from shoredays.schemas.errors import ErrorCode

MAX_BODY_SIZE = 2 * 1024 * 1024


class BodyLimitMiddleware:
    """Starlette's limit, except that it would answer a large `Content-Length` in plain text."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = RequestBodyLimitMiddleware(app, MAX_BODY_SIZE)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        headers = Headers(scope=scope) if scope["type"] == "http" else Headers()
        if int(headers.get("content-length", "0")) > MAX_BODY_SIZE:
            error = RequestError(
                ErrorCode.BODY_TOO_LARGE, f"The body exceeds {MAX_BODY_SIZE} bytes"
            )
            await render_error(error)(scope, receive, send)
        else:
            await self._app(scope, receive, send)
