"""Assembles the HTTP API from the feature packages."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from storytrail import health
from storytrail.account_deletion.router import router as account_deletion_router
from storytrail.accounts.router import router as accounts_router
from storytrail.auth.router import router as auth_router
from storytrail.completion.router import router as completion_router
from storytrail.core.cache_control import NoStoreMiddleware
from storytrail.core.database import Database
from storytrail.core.error_handlers import add_error_handlers
from storytrail.core.logging import RequestLogMiddleware
from storytrail.core.schemas import ErrorResponse
from storytrail.core.settings import Settings
from storytrail.exports.router import router as exports_router
from storytrail.library.router import router as library_router
from storytrail.live_updates.router import router as live_updates_router
from storytrail.practice_words.router import router as practice_words_router
from storytrail.profiles.router import router as profiles_router
from storytrail.progress.router import router as progress_router
from storytrail.quizzes.router import router as quizzes_router
from storytrail.reading_sessions.router import router as reading_sessions_router
from storytrail.runtime.context import Adapters, Context
from storytrail.runtime.startup import warm_up_process
from storytrail.stories.router import router as stories_router
from storytrail.subscriptions.router import router as subscriptions_router

MAX_BODY_BYTES = 64 * 1024

# Routers are tried in order, so those with the most requests come first.
ROUTERS = [
    library_router,
    stories_router,
    health.router,
    accounts_router,
    auth_router,
    live_updates_router,
    subscriptions_router,
    profiles_router,
    practice_words_router,
    quizzes_router,
    reading_sessions_router,
    completion_router,
    progress_router,
    exports_router,
    account_deletion_router,
]


def create_api() -> FastAPI:
    """Create the routes without a context, which is enough to derive the OpenAPI document."""
    app = FastAPI(
        title="Storytrail API",
        version="1.0.0",
        openapi_url=None,
        lifespan=_run_lifespan,
        max_body_size=MAX_BODY_BYTES,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
    )
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLogMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = create_api()
    app.state.context = Context(settings, adapters, Database(settings))
    return app


@asynccontextmanager
async def _run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    warm_up_process()
    yield
    await app.state.context.close()
