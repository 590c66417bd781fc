"""File storage in a local directory, with expiring links that the dev router serves."""

from contextvars import ContextVar
from datetime import timedelta
from pathlib import Path

import jwt
from starlette.requests import Request
from starlette.types import ASGIApp, Receive, Scope, Send

from storytrail.core.errors import NotFoundError
from storytrail.runtime.protocols import Clock

_base_url: ContextVar[str] = ContextVar("base_url")


class BaseUrlMiddleware:
    """Remembers the address at which the client reached the API, so that links also work on a phone."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            _base_url.set(str(Request(scope).base_url))
        await self.app(scope, receive, send)


class LocalFileStorage:
    def __init__(self, directory: Path, *, secret: str, clock: Clock) -> None:
        self._directory = directory
        self._link_key = jwt.Key.load(secret, "HS256")
        self._clock = clock

    async def write_file(self, key: str, content: bytes, *, content_type: str) -> None:
        path = self._directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)

    async def create_download_url(self, key: str, *, lifetime: timedelta) -> str:
        claims = {"key": key, "expires_at": (self._clock.now() + lifetime).timestamp()}
        return f"{_base_url.get()}dev/files/{jwt.encode(claims, self._link_key)}"

    async def delete_file(self, key: str) -> None:
        (self._directory / key).unlink(missing_ok=True)

    def resolve_link(self, link_token: str) -> Path:
        try:
            claims = jwt.decode(link_token, self._link_key, options={"require": ["key"]})
        except jwt.InvalidTokenError as error:
            raise NotFoundError("the link is invalid") from error
        path = self._directory / str(claims["key"])
        if claims["expires_at"] <= self._clock.now().timestamp() or not path.is_file():
            raise NotFoundError("the link is expired")
        return path
