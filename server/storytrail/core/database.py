"""The connection pool, and the three ways in which services use it.

Statements on frequent paths are module constants with bound parameters, since building one is costly.
"""

from contextlib import AbstractAsyncContextManager
from typing import Any

from sqlalchemy import URL, Executable, Result, event, make_url
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.ext.asyncio import async_sessionmaker, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

from storytrail.core.settings import DatabaseSettings


def build_driver_url(database_url: str) -> URL:
    """Select the psycopg driver for a plain postgresql:// or postgres:// address."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def _set_time_zone(connection: DBAPIConnection, _record: object) -> None:
    """PostgreSQL renders timestamps inside JSON in the connection's time zone."""
    cursor = connection.cursor()
    cursor.execute("SET TIME ZONE 'UTC'")
    cursor.close()


class Database:
    def __init__(self, settings: DatabaseSettings) -> None:
        self.engine = create_async_engine(
            build_driver_url(settings.database_url),
            pool_size=settings.database_pool_size,
            max_overflow=0,
            hide_parameters=True,
            # Reads are the more frequent, so transactions pay for switching a connection's mode.
            isolation_level="AUTOCOMMIT",
            skip_autocommit_rollback=True,
        )
        event.listen(self.engine.sync_engine, "connect", _set_time_zone)
        self._transaction_sessions = async_sessionmaker(
            self.engine.execution_options(isolation_level="READ COMMITTED"),
            class_=AsyncSession,
            expire_on_commit=False,
        )
        self._read_sessions = async_sessionmaker(self.engine, class_=AsyncSession)

    def begin(self) -> AbstractAsyncContextManager[AsyncSession]:
        """Open a transaction that commits when the block ends and rolls back on an exception."""
        return self._transaction_sessions.begin()

    def read(self) -> AsyncSession:
        """Open a session for queries only. It saves the BEGIN and ROLLBACK round trips."""
        return self._read_sessions()

    async def execute(self, statement: Executable, **parameters: object) -> Result[*tuple[Any, ...]]:
        """Run and commit one statement without a session, whose setup would cost as much as the statement."""
        async with self.engine.connect() as connection:
            return await connection.execute(statement, parameters)

    async def close(self) -> None:
        await self.engine.dispose()
