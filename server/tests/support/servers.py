"""Local servers and sockets that tests start for themselves."""

import asyncio
import json
import socket
from contextlib import asynccontextmanager

import uvicorn
from websockets.asyncio.client import connect

TIMEOUT_SECONDS = 30


async def wait_until(is_satisfied):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not is_satisfied():  # noqa: ASYNC110
            await asyncio.sleep(0.02)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@asynccontextmanager
async def serve_app(app):
    """Serve app on a loopback port and yield its WebSocket URL once it listens for events."""
    event_hub = app.state.services.event_hub
    port = find_free_port()
    server = uvicorn.Server(uvicorn.Config(app, port=port, log_config=None))
    with event_hub.subscribe(None, None, is_console=False) as subscription:
        serving = asyncio.create_task(server.serve())
        # The listener requests a resync as soon as it has connected.
        await wait_until(lambda: server.started and not subscription.events.empty())
    try:
        yield f"ws://127.0.0.1:{port}"
    finally:
        server.should_exit = True
        await serving


async def receive_message(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), TIMEOUT_SECONDS))


async def receive_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), TIMEOUT_SECONDS)
    return websocket.close_code


def connect_socket(url, **options):
    return connect(url, proxy=None, **options)


@asynccontextmanager
async def open_socket(url, token):
    async with connect_socket(url) as websocket:
        await websocket.send(json.dumps({"type": "authenticate", "token": token}))
        yield websocket


@asynccontextmanager
async def open_ready_socket(url, token):
    async with open_socket(url, token) as websocket:
        assert await receive_message(websocket) == {"type": "ready"}
        yield websocket
