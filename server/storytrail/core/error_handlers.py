"""Maps every failure to an ErrorResponse."""

from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException

from storytrail.core.errors import ApiError, InvalidRequestError
from storytrail.core.schemas import ErrorResponse

logger = structlog.get_logger()


def _build_response(
    status_code: int, code: str, detail: str, retry_after_seconds: int | None = None
) -> JSONResponse:
    body = ErrorResponse(code=code, detail=detail, retry_after_seconds=retry_after_seconds)
    return JSONResponse(body.model_dump(by_alias=True), status_code)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return _build_response(error.status_code, error.code, error.detail, error.retry_after_seconds)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        # The rejected values are left out: they may be private, or not encodable.
        detail = "; ".join(f"{'.'.join(map(str, item['loc']))}: {item['msg']}" for item in error.errors())
        return _build_response(InvalidRequestError.status_code, InvalidRequestError.code, detail)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        response = _build_response(
            error.status_code, HTTPStatus(error.status_code).name.lower(), error.detail
        )
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(database_errors.OperationalError)
    @app.exception_handler(database_errors.TimeoutError)
    async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", exc_info=error)
        return _build_response(503, "database_unavailable", "the database did not answer; retry the request")

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return _build_response(500, "internal_error", "the request failed unexpectedly")
