"""The production worker: `python -m storytrail.worker`."""

import asyncio

from storytrail.adapters.arq_job_queue import run_worker
from storytrail.adapters.production import create_production_adapters
from storytrail.core.database import Database
from storytrail.core.logging import configure_logging
from storytrail.core.settings import Settings
from storytrail.jobs import JOBS
from storytrail.runtime.context import Adapters, Context
from storytrail.runtime.startup import warm_up_process


async def serve_jobs(settings: Settings, adapters: Adapters) -> None:
    context = Context(settings, adapters, Database(settings))
    warm_up_process()
    try:
        await run_worker(context, JOBS, queue_name=settings.job_queue_name)
    finally:
        await context.close()


if __name__ == "__main__":
    configure_logging()
    production_settings = Settings()
    asyncio.run(serve_jobs(production_settings, create_production_adapters(production_settings)))
