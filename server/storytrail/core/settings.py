"""Settings that every process needs. Each adapter declares its own beside its code."""

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

# Leaves time to store the result and answer the app, which gives up after 30 s.
GENERATION_TIMEOUT_SECONDS = 27.0
DEFAULT_QUEUE_NAME = "storytrail"


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    redis_url: str
    jwt_secret: SecretStr = Field(min_length=32)
    generation_timeout_seconds: float = Field(default=GENERATION_TIMEOUT_SECONDS, gt=0)
    code_requests_per_ip: int = Field(default=30, ge=1)
    max_on_demand_generations: int = Field(default=200, ge=1)
    # One job makes up to three provider calls.
    worker_max_jobs: int = Field(default=150, ge=1)
    job_queue_name: str = DEFAULT_QUEUE_NAME
