"""A loopback server that speaks Chat Completions and Moderations.

Run it with `python -m tests.support.model_server --port 9000 --delay 2`, and set
`MODEL_BASE_URL=http://127.0.0.1:9000/v1` and any `MODEL_API_KEY`.
"""

import argparse
import asyncio
from collections import deque
from contextlib import asynccontextmanager
from itertools import cycle

import uvicorn
from starlette.applications import Starlette
from starlette.responses import JSONResponse, Response
from starlette.routing import Route

from tests.support.loopback import HOST, serve_on_loopback
from tests.support.model_replies import answer_completion_request, build_moderation

HANG = object()


class ModelServer:
    """Answers with the next scripted reply, or else with a valid one.

    A scripted reply is a JSON body, an HTTP error status, a `Response` or `HANG`.
    With `rejection_interval`, one in that many unscripted completions ends as if at the token limit.
    """

    def __init__(self, delay_seconds=0.0, max_recorded_requests=None, rejection_interval=0):
        self.base_url = None
        self.completion_replies = deque()
        self.moderation_replies = deque()
        self.completion_requests = deque(maxlen=max_recorded_requests)
        self.moderation_requests = deque(maxlen=max_recorded_requests)
        self._delay_seconds = delay_seconds
        finish_reasons = ["stop"] * (rejection_interval - 1) + ["length"] if rejection_interval else ["stop"]
        self._finish_reasons = cycle(finish_reasons)
        self.app = Starlette(
            routes=[
                Route("/v1/chat/completions", self._handle_completion, methods=["POST"]),
                Route("/v1/moderations", self._handle_moderation, methods=["POST"]),
            ]
        )

    def reset(self):
        self.completion_replies.clear()
        self.moderation_replies.clear()
        self.completion_requests.clear()
        self.moderation_requests.clear()

    async def _handle_completion(self, request):
        body = await request.json()
        self.completion_requests.append(body)
        await asyncio.sleep(self._delay_seconds)
        if self.completion_replies:
            return await _build_response(request, self.completion_replies.popleft())
        return JSONResponse(answer_completion_request(body, finish_reason=next(self._finish_reasons)))

    async def _handle_moderation(self, request):
        body = await request.json()
        self.moderation_requests.append(body)
        replies = self.moderation_replies
        return await _build_response(
            request, replies.popleft() if replies else build_moderation(len(body["input"]))
        )


async def _build_response(request, reply):
    if reply is HANG:
        # The body has been read, so the next message is the client's disconnect.
        await request.receive()
        return Response()
    if isinstance(reply, int):
        error = {"message": "Scripted failure", "type": "server_error", "param": None, "code": None}
        return JSONResponse({"error": error}, reply, headers={"Retry-After": "60"})
    return reply if isinstance(reply, Response) else JSONResponse(reply)


@asynccontextmanager
async def run_model_server():
    """Serve a `ModelServer` on a free port, in the running event loop."""
    model_server = ModelServer()
    async with serve_on_loopback(model_server.app) as base_url:
        model_server.base_url = f"{base_url}/v1"
        yield model_server


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, default=9000)
    parser.add_argument("--delay", type=float, default=0, help="seconds before each completion")
    parser.add_argument("--rejection-interval", type=int, default=0, help="8 makes every eighth unusable")
    arguments = parser.parse_args()
    app = ModelServer(
        arguments.delay, max_recorded_requests=0, rejection_interval=arguments.rejection_interval
    ).app
    uvicorn.run(app, host=HOST, port=arguments.port, log_level="warning", timeout_keep_alive=75)
