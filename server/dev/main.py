"""The dev API: `uvicorn dev.main:app`."""

import logging

from dev.adapters import create_dev_adapters
from dev.app import create_dev_app
from dev.settings import DevSettings
from storytrail.adapters.system_clock import SystemClock
from storytrail.core.logging import configure_logging

configure_logging(logging.WARNING)
settings = DevSettings()
app = create_dev_app(settings, create_dev_adapters(settings, SystemClock()))
