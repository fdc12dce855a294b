"""The WebSockets that deliver live events.

A client without the console's cookie first sends {"type": "authenticate", "token": "..."}.
The server answers {"type": "ready"} or closes with 4401. It then sends events, "heartbeat", and
"resync" when events may have been missed.
"""

import asyncio
from contextlib import suppress
from typing import Literal

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import BaseModel, ValidationError

from clearstart.auth.caller import Caller, load_caller, require_active, require_administrator
from clearstart.auth.dependencies import is_trusted_origin
from clearstart.auth.tokens import COOKIE_NAME, NotSignedInError, decode_token
from clearstart.dependencies import AppServices, Services
from clearstart.error_handlers import DATABASE_ERRORS
from clearstart.errors import DomainError
from clearstart.live.events import EventType

router = APIRouter()

AUTHENTICATION_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 25
UNAUTHORIZED_CLOSE_CODE = 4401


class AuthenticateMessage(BaseModel):
    type: Literal["authenticate"]
    token: str


class EventStream:
    """Serves one WebSocket. It holds a database connection only while authenticating."""

    def __init__(self, websocket: WebSocket, services: Services, *, is_console: bool) -> None:
        self._websocket = websocket
        self._services = services
        self._is_console = is_console

    async def serve(self) -> None:
        await self._websocket.accept()
        with suppress(WebSocketDisconnect):
            try:
                token = await self._receive_token()
                async with asyncio.TaskGroup() as tasks:
                    tasks.create_task(self._raise_on_disconnect())
                    await self._send_events(token)
            except* WebSocketDisconnect:
                raise WebSocketDisconnect from None
            except* DomainError:
                await self._websocket.close(UNAUTHORIZED_CLOSE_CODE)
            except* DATABASE_ERRORS:
                await self._websocket.close(status.WS_1013_TRY_AGAIN_LATER)

    async def _receive_token(self) -> str:
        if self._is_console and COOKIE_NAME in self._websocket.cookies:
            if not is_trusted_origin(self._websocket, self._services.settings):
                raise NotSignedInError
            return self._websocket.cookies[COOKIE_NAME]
        try:
            text = await asyncio.wait_for(self._receive_text(), AUTHENTICATION_TIMEOUT_SECONDS)
            return AuthenticateMessage.model_validate_json(text).token
        except (TimeoutError, ValidationError):
            raise NotSignedInError from None

    async def _receive_text(self) -> str:
        message = await self._websocket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return message.get("text") or ""

    async def _raise_on_disconnect(self) -> None:
        while True:
            await self._receive_text()

    async def _authenticate(self, token: str) -> Caller:
        claims = decode_token(token, self._services.settings)
        caller = await load_caller(self._services, claims.auth_session_id)
        require_active(caller)
        if self._is_console:
            require_administrator(caller.role)
        return caller

    async def _send_events(self, token: str) -> None:
        caller = await self._authenticate(token)
        with self._services.event_hub.subscribe(
            caller.org_id, caller.user_id, is_console=self._is_console
        ) as subscription:
            await self._websocket.send_json({"type": "ready"})
            while True:
                try:
                    async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                        event = await subscription.events.get()
                except TimeoutError:
                    # Raises once the token has expired.
                    decode_token(token, self._services.settings)
                    await self._websocket.send_json({"type": "heartbeat"})
                    continue
                if event is None:
                    await self._authenticate(token)
                    await self._websocket.send_json({"type": "resync"})
                    continue
                if event.type is EventType.USER_UPDATED and event.id == caller.user_id:
                    await self._authenticate(token)
                await self._websocket.send_text(event.build_client_message())


@router.websocket("/ws")
async def stream_own_events(websocket: WebSocket, services: AppServices) -> None:
    await EventStream(websocket, services, is_console=False).serve()


@router.websocket("/admin/ws")
async def stream_organization_events(websocket: WebSocket, services: AppServices) -> None:
    await EventStream(websocket, services, is_console=True).serve()
