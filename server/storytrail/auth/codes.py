"""One-time codes: storing, checking, and the lock after repeated failures."""

import hmac
import math
import secrets
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from storytrail.auth.errors import EmailLockedError, InvalidCodeError
from storytrail.auth.identifiers import calculate_keyed_hash, normalize_code
from storytrail.auth.models import CodeRequest, SignInCode
from storytrail.runtime.context import Context

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILURE_COUNT = 5
LOCK_DURATION = timedelta(minutes=10)


def generate_sign_in_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


def check_email_lock(record: SignInCode | None, now: datetime) -> None:
    if record and record.locked_until and record.locked_until > now:
        raise EmailLockedError(
            f"the email is locked after {MAX_FAILURE_COUNT} failures",
            retry_after_seconds=math.ceil((record.locked_until - now).total_seconds()),
        )


async def store_code(context: Context, *, email: str, code: str) -> None:
    """Replace the email's code. Its failure count is kept, or each new code would allow new guesses."""
    values = {
        "code_hash": calculate_keyed_hash(context, email, code),
        "expires_at": context.clock.now() + CODE_LIFETIME,
    }
    async with context.database.begin() as session:
        await session.exec(
            insert(SignInCode)
            .values(email_hash=calculate_keyed_hash(context, email), failure_count=0, **values)
            .on_conflict_do_update(index_elements=["email_hash"], set_=values)
        )


@asynccontextmanager
async def redeem_code(context: Context, *, email: str, code: str) -> AsyncIterator[AsyncSession]:
    """Yield the transaction that uses up a correct code. A wrong code commits its failure, then raises.

    The row lock makes parallel guesses count one after another.
    """
    now = context.clock.now()
    code_hash = calculate_keyed_hash(context, email, normalize_code(code))
    async with context.database.begin() as session:
        record = await session.get(SignInCode, calculate_keyed_hash(context, email), with_for_update=True)
        check_email_lock(record, now)
        if record is not None:
            if record.expires_at > now and hmac.compare_digest(record.code_hash or "", code_hash):
                record.code_hash = None
                record.failure_count = 0
                yield session
                return
            _count_failure(record, now)
    raise InvalidCodeError("code is wrong, expired or already used")


def _count_failure(record: SignInCode, now: datetime) -> None:
    record.failure_count += 1
    if record.failure_count >= MAX_FAILURE_COUNT:
        record.code_hash = None
        record.failure_count = 0
        record.locked_until = now + LOCK_DURATION


async def delete_sign_in_records(context: Context, session: AsyncSession, *, email: str) -> None:
    email_hash = calculate_keyed_hash(context, email)
    await session.exec(delete(SignInCode).where(col(SignInCode.email_hash) == email_hash))
    await session.exec(delete(CodeRequest).where(col(CodeRequest.email_hash) == email_hash))
