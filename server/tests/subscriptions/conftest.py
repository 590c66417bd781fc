"""Here the API uses the real store adapters, against a loopback server."""

from dataclasses import replace

import httpx
import pytest

from storytrail.adapters.app_store import AppStoreClient, AppStoreSettings
from storytrail.adapters.google_play import GooglePlayClient, GooglePlaySettings
from storytrail.adapters.store_purchase_verifier import StorePurchaseVerifier
from tests.support.loopback import serve_on_loopback
from tests.support.store_server import APP_ID, APPLE_KEY, GOOGLE_KEY, StoreServer, export_pem


@pytest.fixture(scope="session")
async def running_store_server():
    server = StoreServer()
    async with serve_on_loopback(server.app) as server.base_url:
        yield server


@pytest.fixture(scope="session")
def store_settings(running_store_server):
    base_url = running_store_server.base_url
    app_store = AppStoreSettings(
        bundle_id=APP_ID,
        issuer_id="issuer",
        key_id="KEY",
        private_key=export_pem(APPLE_KEY),
        base_url=f"{base_url}/production",
        sandbox_base_url=f"{base_url}/sandbox",
    )
    google_play = GooglePlaySettings(
        package_name=APP_ID,
        client_email="server@example.com",
        private_key=export_pem(GOOGLE_KEY),
        base_url=base_url,
        token_url=f"{base_url}/token",
    )
    return app_store, google_play


@pytest.fixture(scope="session")
async def store_http_client(running_store_server):
    # Without keep-alive, a request never meets a connection that the server is closing.
    async with httpx.AsyncClient(limits=httpx.Limits(max_keepalive_connections=0), trust_env=False) as client:
        yield client


@pytest.fixture
def store_server(running_store_server, clock):
    running_store_server.reset(clock)
    return running_store_server


@pytest.fixture
def adapters(adapters, store_server, store_settings, store_http_client, clock):
    app_store, google_play = store_settings
    verifier = StorePurchaseVerifier(
        AppStoreClient(app_store, store_http_client, clock),
        GooglePlayClient(google_play, store_http_client, clock),
    )
    return replace(adapters, purchase_verifier=verifier)


@pytest.fixture
async def account(factory):
    """An account that never subscribed."""
    return await factory.create_account()


@pytest.fixture(params=["app_store", "google_play"])
def store(request):
    return request.param


@pytest.fixture
def post_purchase(client, store):
    async def post_purchase(subscription, *, headers=None):
        body = {"store": store, "purchaseToken": subscription.token}
        return await client.post("/purchases", json=body, headers=headers)

    return post_purchase


@pytest.fixture
def subscribe(store_server, account, post_purchase):
    """Buy a subscription for the account in the store, and report it as the app does."""

    async def subscribe(**fields):
        subscription = store_server.add_subscription(account.id, **fields)
        (await post_purchase(subscription)).raise_for_status()
        return subscription

    return subscribe


@pytest.fixture
def read_entitlement(client):
    async def read_entitlement(*names):
        entitlement = (await client.get("/entitlement")).json()
        return tuple(entitlement[name] for name in names)

    return read_entitlement
