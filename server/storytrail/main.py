"""The production API: `uvicorn storytrail.main:app`."""

from storytrail.adapters.production import create_production_adapters
from storytrail.app import create_app
from storytrail.core.logging import configure_logging
from storytrail.core.settings import Settings

configure_logging()
settings = Settings()
app = create_app(settings, create_production_adapters(settings))
