"""Stores files in an S3-compatible bucket. boto3 blocks, so its requests run in a thread."""

import asyncio
import math
from collections.abc import Callable
from datetime import timedelta

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from storytrail.runtime.account_protocols import FileStorageUnavailableError


class S3Settings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="S3_", env_ignore_empty=True, hide_input_in_errors=True)

    endpoint_url: str
    region: str
    bucket: str
    access_key_id: str
    secret_access_key: SecretStr


class S3FileStorage:
    def __init__(self, settings: S3Settings) -> None:
        self._bucket = settings.bucket
        self._client = boto3.client(
            "s3",
            endpoint_url=settings.endpoint_url,
            region_name=settings.region,
            aws_access_key_id=settings.access_key_id,
            aws_secret_access_key=settings.secret_access_key.get_secret_value(),
            # The scheduled jobs retry, so one request must end within a job's timeout.
            config=Config(
                signature_version="s3v4",
                connect_timeout=5,
                read_timeout=15,
                retries={"total_max_attempts": 1},
            ),
        )

    async def write_file(self, key: str, content: bytes, *, content_type: str) -> None:
        await _run_request(
            lambda: self._client.put_object(
                Bucket=self._bucket, Key=key, Body=content, ContentType=content_type
            )
        )

    async def create_download_url(self, key: str, *, lifetime: timedelta) -> str:
        # Signing is local, so it needs no thread.
        return self._client.generate_presigned_url(
            "get_object", {"Bucket": self._bucket, "Key": key}, ExpiresIn=math.ceil(lifetime.total_seconds())
        )

    async def delete_file(self, key: str) -> None:
        await _run_request(lambda: self._client.delete_object(Bucket=self._bucket, Key=key))


async def _run_request(send_request: Callable[[], object]) -> None:
    try:
        await asyncio.to_thread(send_request)
    except (BotoCoreError, ClientError) as error:
        raise FileStorageUnavailableError(f"the S3 request failed with {type(error).__name__}") from error
