import httpx
import pytest
from sqlalchemy import text
from sqlmodel import SQLModel

from dev.database import open_temporary_database
from storytrail.app import create_api
from storytrail.auth.codes import generate_sign_in_code
from storytrail.core.database import Database
from storytrail.core.settings import DatabaseSettings, Settings
from storytrail.runtime.context import Adapters, Context
from tests.support.account_fakes import FakeFileStorage, FakeMailer, FakePurchaseVerifier
from tests.support.factories import Factory
from tests.support.fake_generator import FakeNodeGenerator
from tests.support.runtime_fakes import FakeClock, FakeEventBus, FakeJobQueue


@pytest.fixture(scope="session")
def database_url():
    with open_temporary_database() as url:
        yield url


@pytest.fixture
def settings(database_url):
    return Settings(database_url=database_url, redis_url="redis://unused", jwt_secret="s" * 32)


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def generator():
    return FakeNodeGenerator()


@pytest.fixture
def job_queue():
    return FakeJobQueue()


@pytest.fixture
def event_bus():
    return FakeEventBus()


@pytest.fixture
def adapters(clock, generator, job_queue, event_bus):
    return Adapters(
        clock=clock,
        generator=generator,
        job_queue=job_queue,
        event_bus=event_bus,
        mailer=FakeMailer(),
        generate_sign_in_code=generate_sign_in_code,
        purchase_verifier=FakePurchaseVerifier(),
        file_storage=FakeFileStorage(),
    )


@pytest.fixture(scope="session")
async def database(database_url):
    """One pool for all tests, since a new pool would reconnect and recompile every statement."""
    database = Database(DatabaseSettings(database_url=database_url))
    yield database
    await database.close()


@pytest.fixture
async def context(settings, adapters, database):
    async with database.begin() as session:
        await session.exec(text("; ".join(f"DELETE FROM {name}" for name in SQLModel.metadata.tables)))
    return Context(settings, adapters, database)


@pytest.fixture(scope="session")
def api():
    return create_api()


@pytest.fixture
def app(api, context):
    api.state.context = context
    return api


@pytest.fixture
def factory(context):
    return Factory(context)


@pytest.fixture
async def anonymous_client(app):
    async with httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://test") as client:
        yield client


@pytest.fixture
async def account(factory):
    """An account on an active Family plan."""
    account = await factory.create_account(email="parent@example.com")
    await factory.set_subscription(account)
    return account


@pytest.fixture
async def client(app, factory, account):
    """A client signed in as the account."""
    headers = await factory.create_headers(account)
    async with httpx.AsyncClient(
        transport=httpx.ASGITransport(app), base_url="http://test", headers=headers
    ) as client:
        yield client


@pytest.fixture
async def profile(factory, account):
    """Maya, who reads en-US at 500L."""
    return await factory.create_profile(account)
