from pathlib import Path

import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, func, inspect, select, table
from sqlmodel import SQLModel

from dev.database import create_alembic_config, open_temporary_database
from storytrail.core.database import build_driver_url
from storytrail.openapi import OPENAPI_PATH, render_openapi_document

# Each file is named after the revision that its rows were written under.
RELEASED_ROW_PATHS = sorted(Path(__file__).with_name("released_rows").glob("*.sql"))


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


def count_rows(database_url):
    with connect(database_url) as connection:
        return {
            name: connection.scalar(select(func.count()).select_from(table(name)))
            for name in inspect(connection).get_table_names()
        }


@pytest.mark.parametrize("rows_path", RELEASED_ROW_PATHS, ids=lambda path: path.stem)
def test_migrations_keep_the_rows_of_a_released_revision(rows_path):
    with open_temporary_database() as database_url:
        config = create_alembic_config(database_url)
        command.downgrade(config, rows_path.stem)
        with connect(database_url) as connection, connection.begin():
            connection.exec_driver_sql(rows_path.read_text(encoding="utf-8"))
        row_counts = count_rows(database_url)

        command.upgrade(config, "head")

        assert min(row_counts.values()) > 0
        assert count_rows(database_url).items() >= row_counts.items()
