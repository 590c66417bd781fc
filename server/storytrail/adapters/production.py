"""The real adapters. A missing setting raises a validation error that names it."""

from storytrail.adapters.account_adapters import create_file_storage, create_mailer, create_purchase_verifier
from storytrail.adapters.arq_job_queue import ArqJobQueue
from storytrail.adapters.openai_generator import ModelSettings, OpenAINodeGenerator
from storytrail.adapters.redis_event_bus import RedisEventBus
from storytrail.adapters.system_clock import SystemClock
from storytrail.auth.codes import generate_sign_in_code
from storytrail.core.settings import Settings
from storytrail.runtime.context import Adapters


def create_production_adapters(settings: Settings) -> Adapters:
    generator = OpenAINodeGenerator.from_settings(ModelSettings())
    job_queue = ArqJobQueue(settings.redis_url, queue_name=settings.job_queue_name)
    event_bus = RedisEventBus(settings.redis_url)
    return Adapters(
        clock=SystemClock(),
        generator=generator,
        job_queue=job_queue,
        event_bus=event_bus,
        mailer=create_mailer(),
        generate_sign_in_code=generate_sign_in_code,
        purchase_verifier=create_purchase_verifier(),
        file_storage=create_file_storage(),
        close_callbacks=(job_queue.close, event_bus.close, generator.close),
    )
