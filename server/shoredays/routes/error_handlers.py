"""Replies in the API's error shape for every failure.

The app takes a reply in any other shape for a captive portal.
"""

import logging
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from shoredays.errors import RequestError
from shoredays.schemas.errors import ErrorBody, ErrorCode
from shoredays.sync.refusals import describe_validation_error, list_refused_records

logger = logging.getLogger(__name__)

CODE_BY_HTTP_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.BODY_TOO_LARGE,
}


def describe_error_responses(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` entries for `status_codes`."""
    return {status_code: {"model": ErrorBody} for status_code in status_codes}


def render_error(error: RequestError) -> JSONResponse:
    body = ErrorBody(code=error.code, message=str(error), refused_records=error.refused_records)
    excluded_fields = set() if error.refused_records else {"refused_records"}
    content = body.model_dump(mode="json", by_alias=True, exclude=excluded_fields)
    headers = {"WWW-Authenticate": "Bearer"} if error.status_code == 401 else error.headers
    return JSONResponse(content, error.status_code, headers)


async def handle_request_error(request: Request, error: RequestError) -> JSONResponse:
    return render_error(error)


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    errors = error.errors()
    refused_records = list_refused_records(errors, error.body)
    if refused_records:
        code = ErrorCode.INVALID_RECORDS
    elif errors[0]["loc"] == ("body", "email"):
        code = ErrorCode.INVALID_EMAIL
    else:
        code = ErrorCode.INVALID_REQUEST
    message = describe_validation_error(errors[0])
    return render_error(RequestError(code, message, refused_records=refused_records))


async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
    code = CODE_BY_HTTP_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
    return render_error(
        RequestError(code, error.detail, status_code=error.status_code, headers=error.headers)
    )


async def handle_database_error(request: Request, error: exc.DBAPIError) -> JSONResponse:
    # PostgreSQL's message can quote a row, so only the error's class and the SQL are logged.
    error_name = type(error.orig).__name__
    logger.error("%s in %s: %s", error_name, request.url.path, error.statement or "connect")
    if isinstance(error, exc.OperationalError) or error.connection_invalidated:
        return render_error(
            RequestError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable")
        )
    return await handle_unexpected_error(request, error)


async def handle_pool_timeout(request: Request, error: exc.TimeoutError) -> JSONResponse:
    logger.error("Pool timeout in %s", request.url.path)
    return render_error(
        RequestError(ErrorCode.SERVICE_UNAVAILABLE, "No database connection is available")
    )


async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
    return render_error(RequestError(ErrorCode.INTERNAL_ERROR, "Internal server error"))


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(RequestError)(handle_request_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(exc.DBAPIError)(handle_database_error)
    app.exception_handler(exc.TimeoutError)(handle_pool_timeout)
    app.exception_handler(Exception)(handle_unexpected_error)
