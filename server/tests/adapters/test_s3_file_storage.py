import io
from dataclasses import replace
from zipfile import ZipFile

import boto3
import httpx
import pytest
from moto.server import ThreadedMotoServer

from storytrail.adapters.s3_file_storage import S3FileStorage, S3Settings
from storytrail.exports.tasks import delete_expired_exports
from storytrail.runtime.account_protocols import FileStorageUnavailableError


@pytest.fixture(scope="module")
def s3_settings():
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    endpoint_url = f"http://127.0.0.1:{server.get_host_and_port()[1]}"
    boto3.client(
        "s3", "us-east-1", endpoint_url=endpoint_url, aws_access_key_id="id", aws_secret_access_key="secret"
    ).create_bucket(Bucket="families")
    yield S3Settings(
        endpoint_url=endpoint_url,
        region="us-east-1",
        bucket="families",
        access_key_id="id",
        secret_access_key="secret",
    )
    server.stop()


@pytest.fixture
def adapters(adapters, s3_settings):
    return replace(adapters, file_storage=S3FileStorage(s3_settings))


@pytest.fixture
async def download_url(client, context, job_queue):
    await client.post("/exports")
    await job_queue.run_pending(context)
    return httpx.URL((await client.get("/exports")).json()["items"][0]["url"])


def download(url):
    return httpx.get(url, trust_env=False)


async def test_link_downloads_the_archive(download_url):
    response = download(download_url)

    assert response.headers["content-type"] == "application/zip"
    assert ZipFile(io.BytesIO(response.content)).namelist() == ["data.json"]


async def test_link_is_signed_for_one_day(download_url):
    assert download_url.params["X-Amz-Expires"] == "86400"


async def test_file_is_private_without_the_signature(download_url):
    assert download(download_url.copy_with(query=None)).status_code == 403


async def test_file_is_removed_after_a_day(download_url, context, clock):
    clock.advance(days=1)

    await delete_expired_exports(context)

    assert download(download_url).status_code == 404


async def test_file_is_removed_with_the_account(download_url, client, context, job_queue):
    await client.delete("/account")
    await job_queue.run_pending(context)

    assert download(download_url).status_code == 404


async def test_missing_bucket_is_an_outage(s3_settings):
    storage = S3FileStorage(s3_settings.model_copy(update={"bucket": "missing"}))

    with pytest.raises(FileStorageUnavailableError):
        await storage.write_file("key", b"", content_type="application/zip")
