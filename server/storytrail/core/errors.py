"""Errors that reach the client as {code, detail}. The app translates the code."""

from typing import ClassVar


class ApiError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, detail: str, *, retry_after_seconds: int | None = None) -> None:
        super().__init__(detail)
        self.detail = detail
        self.retry_after_seconds = retry_after_seconds


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"


class BlockedTextError(ApiError):
    status_code = 422
    code = "blocked_text"
