from dataclasses import replace

import httpx
import pytest

from dev.account_adapters import create_dev_purchase_verifier
from dev.file_storage import BaseUrlMiddleware, LocalFileStorage
from dev.router import router
from storytrail.app import create_api
from storytrail.subscriptions.tasks import refresh_due_subscriptions


@pytest.fixture
def adapters(adapters, clock, tmp_path):
    return replace(
        adapters,
        purchase_verifier=create_dev_purchase_verifier(clock),
        file_storage=LocalFileStorage(tmp_path, secret="s" * 32, clock=clock),
    )


@pytest.fixture(scope="module")
def api():
    api = create_api()
    api.include_router(router)
    api.add_middleware(BaseUrlMiddleware)
    return api


@pytest.fixture
async def account(factory):
    return await factory.create_account()


@pytest.fixture
async def download_url(client, context, job_queue):
    await client.post("/exports")
    await job_queue.run_pending(context)
    response = await client.get("/exports", headers={"Host": "laptop.test:8000"})
    return httpx.URL(response.json()["items"][0]["url"])


async def test_dev_trial_converts_after_seven_days(client, account, clock):
    body = {"store": "app_store", "purchaseToken": f"dev:family:trialing:{account.id}"}
    assert (await client.post("/purchases", json=body)).json()["status"] == "trialing"

    clock.advance(days=7)

    assert (await client.get("/entitlement")).json()["status"] == "active"


@pytest.mark.parametrize("status", ["trialing", "active", "past_due", "canceled", "expired"])
async def test_dev_subscription_survives_a_refresh(client, context, clock, status):
    await client.post("/dev/subscription", json={"plan": "family", "status": "active"})
    await client.post("/dev/subscription", json={"plan": "individual", "status": status})
    clock.advance(days=2)

    await refresh_due_subscriptions(context)

    entitlement = (await client.get("/entitlement")).json()
    assert (entitlement["plan"], entitlement["status"]) == ("individual", status)


async def test_link_uses_the_address_that_the_device_used(download_url, anonymous_client):
    assert download_url.netloc == b"laptop.test:8000"
    assert (await anonymous_client.get(download_url)).content.startswith(b"PK")


async def test_link_expires_after_a_day(download_url, anonymous_client, clock):
    clock.advance(days=1)

    assert (await anonymous_client.get(download_url)).status_code == 404
