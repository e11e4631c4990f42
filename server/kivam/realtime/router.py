"""The socket protocol.

The app's first message is `{"token": ...}`, because a URL would put the token in proxy logs. The server answers
`{"type": "ready"}`, then sends `resource_changed` events. It answers any later message with `{"type": "pong"}`.
"""

import asyncio
from contextlib import ExitStack, suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.websockets import WebSocketState
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from kivam.auth.sessions import authenticate_token
from kivam.auth.tokens import TokenAudience, decode_token
from kivam.core.context import AppContext, Context
from kivam.core.errors import ApiError
from kivam.core.schemas import ApiModel
from kivam.realtime.hub import CloseCode, EventHub, Subscription

HANDSHAKE_TIMEOUT_SECONDS = 10
CLOSE_TIMEOUT_SECONDS = 5


class Handshake(ApiModel):
    token: str


router = APIRouter(tags=["realtime"])


async def open_subscription(websocket: WebSocket, context: AppContext, exit_stack: ExitStack) -> Subscription:
    hub: EventHub = websocket.app.state.event_hub
    subscription = Subscription()
    subscription.queue_message('{"type":"ready"}')

    def subscribe_to(topic_id: UUID) -> None:
        hub.add_subscription(topic_id, subscription)
        exit_stack.callback(hub.remove_subscription, topic_id, subscription)

    token = Handshake.model_validate_json((await websocket.receive()).get("text") or "").token
    await hub.is_listening.wait()
    now = context.adapters.clock.get_now()
    # Subscribing before the session is read leaves no gap in which a revocation is missed.
    subscribe_to(UUID(decode_token(context.settings, token, audience=TokenAudience.SESSION, now=now)))
    async with context.adapters.database.begin_transaction() as session:
        principal = await authenticate_token(session, context.settings, token=token, now=now)
    subscribe_to(principal.user.id)
    return subscription


async def send_messages(websocket: WebSocket, subscription: Subscription) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            await websocket.send_text(await subscription.messages.get())


async def answer_pings(websocket: WebSocket, subscription: Subscription) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        subscription.queue_message('{"type":"pong"}')
    subscription.request_close(CloseCode.TRY_AGAIN)


async def serve_socket(websocket: WebSocket, context: AppContext) -> CloseCode:
    with ExitStack() as exit_stack:
        try:
            async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
                subscription = await open_subscription(websocket, context, exit_stack)
        except (ApiError, ValidationError):
            return CloseCode.UNAUTHENTICATED
        except (TimeoutError, SQLAlchemyError):
            return CloseCode.TRY_AGAIN
        for run_loop in (send_messages, answer_pings):
            exit_stack.callback(asyncio.create_task(run_loop(websocket, subscription)).cancel)
        return await subscription.close_code


@router.websocket("/ws")
async def stream_events(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    close_code = await serve_socket(websocket, context)
    if websocket.client_state is WebSocketState.CONNECTED and websocket.application_state is WebSocketState.CONNECTED:
        with suppress(WebSocketDisconnect, TimeoutError):
            await asyncio.wait_for(websocket.close(close_code), CLOSE_TIMEOUT_SECONDS)
