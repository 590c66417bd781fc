"""The adapters that the dev entries hand in."""

from dev.account_adapters import (
    create_dev_file_storage,
    create_dev_mailer,
    create_dev_purchase_verifier,
    generate_dev_sign_in_code,
)
from dev.sample_generator import SampleNodeGenerator
from dev.settings import DevSettings
from storytrail.adapters.arq_job_queue import ArqJobQueue
from storytrail.adapters.openai_generator import ModelSettings, OpenAINodeGenerator
from storytrail.adapters.redis_event_bus import RedisEventBus
from storytrail.generation.generator import NodeGenerator
from storytrail.runtime.context import Adapters
from storytrail.runtime.protocols import Clock


def create_dev_adapters(settings: DevSettings, clock: Clock) -> Adapters:
    job_queue = ArqJobQueue(settings.redis_url, queue_name=settings.job_queue_name)
    event_bus = RedisEventBus(settings.redis_url)
    return Adapters(
        clock=clock,
        generator=_create_generator(settings),
        job_queue=job_queue,
        event_bus=event_bus,
        mailer=create_dev_mailer(),
        generate_sign_in_code=generate_dev_sign_in_code,
        purchase_verifier=create_dev_purchase_verifier(clock),
        file_storage=create_dev_file_storage(settings, clock),
        close_callbacks=(job_queue.close, event_bus.close),
    )


def _create_generator(settings: DevSettings) -> NodeGenerator:
    if settings.model_api_key:
        return OpenAINodeGenerator.from_settings(ModelSettings())
    return SampleNodeGenerator(delay_seconds=settings.generator_delay_seconds)
