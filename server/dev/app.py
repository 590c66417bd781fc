from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.file_storage import BaseUrlMiddleware
from dev.router import router
from storytrail.app import create_app
from storytrail.core.settings import Settings
from storytrail.runtime.context import Adapters


def create_dev_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = create_app(settings, adapters)
    app.include_router(router)
    app.add_middleware(BaseUrlMiddleware)
    # The browser preview is served from another port.
    app.add_middleware(CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"])
    return app
