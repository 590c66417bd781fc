"""Bearer tokens: a signed JWT whose id must still exist in the database."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt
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


def _load_key(context: Context) -> jwt.Key:
    return jwt.Key.load(context.settings.jwt_secret.get_secret_value(), "HS256")


def issue_token(context: Context, session: AsyncSession, *, account_id: UUID) -> str:
    record = AuthToken(account_id=account_id, expires_at=context.clock.now() + TOKEN_LIFETIME)
    session.add(record)
    claims = {"sub": str(account_id), "jti": str(record.id), "exp": record.expires_at}
    return jwt.encode(claims, _load_key(context))


async def authenticate_token(context: Context, token: str) -> Caller:
    try:
        # The query below checks the expiry against the context's clock.
        claims = jwt.decode(
            token,
            _load_key(context),
            options={"require": ["jti"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("the bearer token is invalid") from error

    token_id = UUID(claims["jti"])
    async with context.database.read() as session:
        result = await session.exec(
            _SELECT_TOKEN_ACCOUNT, params={"token_id": token_id, "now": context.clock.now()}
        )
        account_id = result.first()
    if account_id is None:
        raise UnauthorizedError("the bearer token is expired or revoked")
    return Caller(account_id=account_id, token_id=token_id)


async def revoke_token(context: Context, token_id: UUID) -> None:
    async with context.database.begin() as session:
        await session.exec(delete(AuthToken).where(col(AuthToken.id) == token_id))
