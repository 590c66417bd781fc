"""Bearer tokens: a signed JWT whose id must still exist in the database."""

from dataclasses import dataclass
from datetime import timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from storytrail.accounts.models import AuthToken
from storytrail.core.errors import UnauthorizedError
from storytrail.runtime.context import Context

TOKEN_LIFETIME = timedelta(days=180)
_SELECT_TOKEN_ACCOUNT = select(AuthToken.account_id).where(
    AuthToken.id == bindparam("token_id"), AuthToken.expires_at > bindparam("now")
)


@dataclass(frozen=True)
class Caller:
    account_id: UUID
    token_id: UUID


def _load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), "HS256")


@lru_cache(maxsize=10_000)
def _verify_signature(token: str, secret: SecretStr) -> UUID:
    """Return the token's id. Expiry and revocation are left to the database, so the result never changes."""
    try:
        claims = jwt.decode(token, _load_key(secret), options={"require": ["jti"], "verify_exp": False})
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("the bearer token is invalid") from error
    return UUID(claims["jti"])


def issue_token(context: Context, session: AsyncSession, *, account_id: UUID) -> str:
    record = AuthToken(account_id=account_id, expires_at=context.clock.now() + TOKEN_LIFETIME)
    session.add(record)
    claims = {"sub": str(account_id), "jti": str(record.id), "exp": record.expires_at}
    return jwt.encode(claims, _load_key(context.settings.jwt_secret))


async def authenticate_token(context: Context, token: str) -> Caller:
    token_id = _verify_signature(token, context.settings.jwt_secret)
    result = await context.database.execute(_SELECT_TOKEN_ACCOUNT, token_id=token_id, now=context.clock.now())
    account_id = result.scalar()
    if account_id is None:
        raise UnauthorizedError("the bearer token is expired or revoked")
    return Caller(account_id=account_id, token_id=token_id)


async def revoke_token(context: Context, token_id: UUID) -> None:
    async with context.database.begin() as session:
        await session.exec(delete(AuthToken).where(col(AuthToken.id) == token_id))
