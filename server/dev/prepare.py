"""Creates, migrates and seeds the dev database, and prints the sign-in: `python -m dev.prepare`."""

import asyncio
import contextlib
import logging
import sys

import psycopg
from redis import Redis, RedisError
from sqlalchemy import make_url

from dev.account_adapters import generate_dev_sign_in_code
from dev.database import create_database, migrate_database
from dev.sample_account import ADULT_BIRTH_YEAR, EMAIL, create_sample_account
from dev.settings import DevSettings
from storytrail.core.logging import configure_logging


def create_missing_database(database_url: str) -> None:
    try:
        with contextlib.suppress(psycopg.errors.DuplicateDatabase):
            create_database(database_url)
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        sys.exit(
            f"Cannot use PostgreSQL at {make_url(database_url)} ({str(error).splitlines()[0]}). "
            "Start it, or set DATABASE_URL to a server and a role that may create databases."
        )


def warn_if_redis_is_missing(redis_url: str) -> None:
    try:
        Redis.from_url(redis_url, socket_connect_timeout=2, socket_timeout=2).ping()
    except RedisError:
        print("Warning: Redis does not answer. Stories work, but background jobs and live updates are off.")


if __name__ == "__main__":
    configure_logging(logging.ERROR)
    settings = DevSettings()
    create_missing_database(settings.database_url)
    migrate_database(settings.database_url)
    warn_if_redis_is_missing(settings.redis_url)
    asyncio.run(create_sample_account(settings))
    print(f"Sign in with any email and the code {generate_dev_sign_in_code()}.")
    print(f"{EMAIL} has sample data; its grown-up's year of birth is {ADULT_BIRTH_YEAR}.")
