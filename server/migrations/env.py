"""Runs migrations against DATABASE_URL, or against the address in config.attributes."""

from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

import storytrail.app  # noqa: F401  (imports every table model)
from storytrail.core.database import build_driver_url
from storytrail.core.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
