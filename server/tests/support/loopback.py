import asyncio
import socket
from contextlib import asynccontextmanager

import uvicorn

HOST = "127.0.0.1"


@asynccontextmanager
async def serve_on_loopback(app):
    """Serve an ASGI app on a free port in the running event loop, and yield its base URL."""
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, access_log=False, lifespan="off"))
    # The socket listens already, so requests queue until the server has started.
    with socket.create_server((HOST, 0)) as listener:
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        task = asyncio.create_task(server.serve([listener]))
        try:
            yield f"http://{HOST}:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task
