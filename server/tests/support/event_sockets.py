import asyncio
import json
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect


def connect_socket(port):
    return connect(f"ws://127.0.0.1:{port}/events", proxy=None)


async def receive_json(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), 30))


@asynccontextmanager
async def open_authenticated_socket(port, headers):
    async with connect_socket(port) as websocket:
        await websocket.send(json.dumps({"token": headers["Authorization"].removeprefix("Bearer ")}))
        assert await receive_json(websocket) == {"type": "ready"}
        yield websocket
