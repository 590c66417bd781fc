"""Creates, migrates and drops local databases."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from dev.settings import DevSettings

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def replace_database_name(database_url: str, name: str) -> str:
    return (
        make_url(database_url)
        .set(drivername="postgresql", database=name)
        .render_as_string(hide_password=False)
    )


def _execute_on_database(database_url: str, statement: sql.SQL) -> None:
    """Run a statement whose placeholder is the database's name, from the maintenance database."""
    with psycopg.connect(replace_database_name(database_url, "postgres"), autocommit=True) as connection:
        connection.execute(statement.format(sql.Identifier(str(make_url(database_url).database))))


def create_database(database_url: str) -> None:
    _execute_on_database(database_url, sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0"))


def drop_database(database_url: str) -> None:
    _execute_on_database(database_url, sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)"))


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def open_temporary_database() -> Iterator[str]:
    """Yield the address of a migrated, empty database on the dev database's server."""
    database_url = replace_database_name(DevSettings().database_url, f"storytrail_test_{uuid4().hex[:12]}")
    create_database(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)
