"""An API or a worker process with the tests' fakes and the real Redis adapters.

Arguments: DATABASE_URL REDIS_URL, then `api PORT` or `blocked-worker`, whose generator never answers.
"""

import asyncio
import sys

import uvicorn

from storytrail.adapters.arq_job_queue import ArqJobQueue, run_worker
from storytrail.adapters.redis_event_bus import RedisEventBus
from storytrail.app import create_app
from storytrail.core.database import Database
from storytrail.core.settings import Settings
from storytrail.jobs import JOBS
from storytrail.runtime.context import Adapters, Context
from tests.support.fake_generator import FakeNodeGenerator
from tests.support.runtime_fakes import FakeClock

if __name__ == "__main__":
    database_url, redis_url, role, *role_arguments = sys.argv[1:]
    settings = Settings(database_url=database_url, redis_url=redis_url, jwt_secret="s" * 32)
    adapters = Adapters(
        clock=FakeClock(),
        generator=FakeNodeGenerator(),
        job_queue=ArqJobQueue(redis_url),
        event_bus=RedisEventBus(redis_url),
        mailer=None,
        generate_sign_in_code=None,
        purchase_verifier=None,
        file_storage=None,
    )
    if role == "api":
        uvicorn.run(create_app(settings, adapters), host="127.0.0.1", port=int(role_arguments[0]))
    else:
        adapters.generator.block()
        asyncio.run(run_worker(Context(settings, adapters, Database(settings)), JOBS))
