"""The socket through which a device learns that something on its account changed."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import BaseModel, ValidationError
from sqlalchemy import exc as database_errors

from storytrail.accounts.tokens import authenticate_token
from storytrail.core.errors import UnauthorizedError
from storytrail.runtime.context import Context, ContextDep

router = APIRouter(tags=["live_updates"])

AUTHENTICATION_TIMEOUT_SECONDS = 10.0
CLOSE_UNAUTHORIZED = 4401


class _AuthenticationMessage(BaseModel):
    token: str


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: ContextDep) -> None:
    """The first message carries the token, which keeps it out of URLs and access logs."""
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await _serve_client(context, websocket, await _receive_token(websocket))
        except UnauthorizedError:
            await websocket.close(CLOSE_UNAUTHORIZED)
        except TimeoutError:
            # Not 4401: a slow network does not mean that the token is invalid.
            await websocket.close(status.WS_1008_POLICY_VIOLATION)
        except (database_errors.OperationalError, database_errors.TimeoutError):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _receive_token(websocket: WebSocket) -> str:
    message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    try:
        return _AuthenticationMessage.model_validate_json(message.get("text") or "").token
    except ValidationError as error:
        raise UnauthorizedError("the first message must be a JSON object with a token") from error


async def _serve_client(context: Context, websocket: WebSocket, token: str) -> None:
    """Forward events until the client disconnects or forwarding ends."""
    forwarding = asyncio.create_task(_forward_events(context, websocket, token))
    disconnection = asyncio.create_task(_wait_for_disconnect(websocket))
    tasks = [forwarding, disconnection]
    try:
        await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)
    if disconnection.cancelled():
        forwarding.result()
        # The bus lost events. The app refetches when it reconnects.
        await websocket.close(status.WS_1012_SERVICE_RESTART)


async def _forward_events(context: Context, websocket: WebSocket, token: str) -> None:
    caller = await authenticate_token(context, token)
    async with context.adapters.event_bus.subscribe(caller.account_id) as events:
        await websocket.send_json({"type": "ready"})
        async for event in events:
            # The token may have been revoked since the socket opened.
            await authenticate_token(context, token)
            await websocket.send_json({"type": event.type, "id": str(event.id) if event.id else None})


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
