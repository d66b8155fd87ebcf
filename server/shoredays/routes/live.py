"""The WebSocket that tells a device to pull."""

import asyncio
from contextlib import suppress

from anyio import to_thread
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from shoredays.accounts.users import get_account_details
from shoredays.context import AppContext
from shoredays.errors import RequestError
from shoredays.routes.dependencies import Context
from shoredays.schemas.accounts import LiveAuthentication
from shoredays.security import SessionClaims
from shoredays.sync.live import Channel

AUTHENTICATION_TIMEOUT_SECONDS = 10
CLOSE_UNAUTHORIZED = 4401
CLOSE_AUTHENTICATION_TIMEOUT = 4408

router = APIRouter()


async def receive_claims(context: AppContext, websocket: WebSocket) -> SessionClaims:
    message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    authentication = LiveAuthentication.model_validate_json(message.get("text") or "")
    return context.signer.decode_access_token(authentication.access_token)


async def send_signals(context: AppContext, websocket: WebSocket, claims: SessionClaims) -> None:
    """Run until the session is revoked, which raises `RequestError`."""
    await context.live_hub.listening.wait()
    # Subscribe before the session check, so that no revocation falls between the two.
    with context.live_hub.subscribe_to_user(claims.user_id) as subscription:
        await to_thread.run_sync(get_account_details, context, claims)
        await websocket.send_json({"type": "ready"})
        while True:
            channels = await subscription.wait_for_signals()
            if Channel.SESSIONS_REVOKED in channels:
                await to_thread.run_sync(get_account_details, context, claims)
            if Channel.RECORDS_CHANGED in channels:
                await websocket.send_json({"type": "changed"})


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    raise WebSocketDisconnect


@router.websocket("/sync/live")
async def stream_changes(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    close_code = None
    try:
        claims = await receive_claims(context, websocket)
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(send_signals(context, websocket, claims))
            tasks.create_task(wait_for_disconnect(websocket))
    except* TimeoutError:
        close_code = CLOSE_AUTHENTICATION_TIMEOUT
    except* (RequestError, ValidationError):
        close_code = CLOSE_UNAUTHORIZED
    except* SQLAlchemyError:
        close_code = status.WS_1013_TRY_AGAIN_LATER
    except* WebSocketDisconnect:
        close_code = None
    if close_code is not None:
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code)
