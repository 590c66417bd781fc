from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, inspect
from sqlmodel import SQLModel

from dev.database import create_alembic_config, open_temporary_database
from storytrail.core.database import build_driver_url
from storytrail.openapi import OPENAPI_PATH, render_openapi_document


def connect(database_url):
    return create_engine(build_driver_url(database_url), poolclass=NullPool).connect()


def test_openapi_file_is_current():
    assert OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi_document(), "run `npm run generate:api`"


def test_migrations_match_the_models(database_url):
    with connect(database_url) as connection:
        assert compare_metadata(MigrationContext.configure(connection), SQLModel.metadata) == []


def test_migrations_downgrade_to_an_empty_database():
    with open_temporary_database() as database_url:
        command.downgrade(create_alembic_config(database_url), "base")

        with connect(database_url) as connection:
            assert inspect(connection).get_table_names() == ["alembic_version"]
