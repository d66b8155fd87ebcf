"""Route dependencies.

None of them opens a transaction: a `yield` dependency would commit after the response, so a failed
commit would return 200. All are `async`, which saves each a switch to the thread pool.
"""

from collections.abc import AsyncIterator
from typing import Annotated

from anyio import move_on_after
from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from shoredays.context import AppContext
from shoredays.errors import RequestError
from shoredays.schemas.errors import ErrorCode
from shoredays.security import SessionClaims

MAX_HASH_QUEUE_LENGTH = 200
HASH_QUEUE_TIMEOUT_SECONDS = 20


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def get_session_claims(
    context: Context,
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> SessionClaims:
    """Verify the signature and expiry. The route's first query checks for revocation."""
    if credentials is None:
        raise RequestError(ErrorCode.INVALID_TOKEN, "The Authorization header has no bearer token")
    return context.signer.decode_access_token(credentials.credentials)


async def get_client_host(request: Request) -> str:
    return request.client.host if request.client else "unknown"


async def acquire_password_slot(context: Context) -> AsyncIterator[None]:
    """Queue a request that hashes a password before it takes a thread."""
    semaphore = context.password_semaphore
    if semaphore.statistics().tasks_waiting >= MAX_HASH_QUEUE_LENGTH:
        raise RequestError(ErrorCode.SERVICE_UNAVAILABLE, "The password hash queue is full")
    with move_on_after(HASH_QUEUE_TIMEOUT_SECONDS) as timeout:
        await semaphore.acquire()
    if timeout.cancelled_caught:
        raise RequestError(ErrorCode.SERVICE_UNAVAILABLE, "The password hash queue timed out")
    try:
        yield
    finally:
        semaphore.release()


Claims = Annotated[SessionClaims, Depends(get_session_claims)]
ClientHost = Annotated[str, Depends(get_client_host)]
PASSWORD_SLOT = Depends(acquire_password_slot, scope="function")
