from contextlib import suppress

import pytest
from sqlmodel import func, select

from storytrail.accounts.models import Account
from storytrail.core.database import Database
from storytrail.core.settings import DatabaseSettings


@pytest.fixture
async def single_connection_database(database_url):
    database = Database(DatabaseSettings(database_url=database_url, database_pool_size=1))
    yield database
    await database.close()


async def test_transaction_rolls_back_on_a_connection_that_served_a_read(single_connection_database, clock):
    account = Account(auth_subject="a@example.com", email="a@example.com", created_at=clock.now())
    select_account = select(Account.id).where(Account.id == account.id)
    await single_connection_database.execute(select_account)

    with suppress(RuntimeError):
        async with single_connection_database.begin() as session:
            session.add(account)
            await session.flush()
            raise RuntimeError

    assert (await single_connection_database.execute(select_account)).all() == []


async def test_reads_share_no_transaction_on_a_connection_that_served_one(single_connection_database):
    select_transaction_id = select(func.txid_current())
    async with single_connection_database.begin() as session:
        await session.exec(select_transaction_id)

    async with single_connection_database.read() as session:
        first_id = await session.scalar(select_transaction_id)
        second_id = await session.scalar(select_transaction_id)

    assert first_id != second_id


async def test_connections_use_utc_whatever_the_default_time_zone(monkeypatch, single_connection_database):
    monkeypatch.setenv("PGTZ", "Asia/Tokyo")

    result = await single_connection_database.execute(select(func.current_setting("TimeZone")))

    assert result.scalar_one() == "UTC"
