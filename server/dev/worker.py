"""The dev worker: `python -m dev.worker`."""

import asyncio
import logging

from dev.adapters import create_dev_adapters
from dev.settings import DevSettings
from storytrail.adapters.system_clock import SystemClock
from storytrail.core.logging import configure_logging
from storytrail.worker import serve_jobs

if __name__ == "__main__":
    configure_logging(logging.WARNING)
    settings = DevSettings()
    asyncio.run(serve_jobs(settings, create_dev_adapters(settings, SystemClock())))
