"""Settings of the dev entries, with defaults for services on this computer."""

from pydantic import Field, SecretStr

from storytrail.core.settings import Settings


class DevSettings(Settings):
    database_url: str = "postgresql://localhost/storytrail_dev"
    redis_url: str = "redis://localhost:6379"
    jwt_secret: SecretStr = SecretStr("a-secret-for-local-development-only")
    code_requests_per_ip: int = 10_000
    job_queue_name: str = "storytrail_dev"
    # With a key, the dev entries use the real model adapter.
    model_api_key: str = ""
    generator_delay_seconds: float = Field(default=0, ge=0)
