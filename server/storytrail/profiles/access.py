"""Which profiles a caller may use, and which of them the plan covers."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from storytrail.core.errors import NotFoundError
from storytrail.profiles.errors import ProfileNotInPlanError
from storytrail.profiles.models import Profile
from storytrail.runtime.context import Context
from storytrail.subscriptions.entitlement import require_entitlement

_SELECT_OWNED_PROFILE = select(Profile).where(
    Profile.id == bindparam("profile_id"), Profile.account_id == bindparam("account_id")
)
_LOCK_OWNED_PROFILE = _SELECT_OWNED_PROFILE.with_for_update()
_SELECT_PROFILE_IDS_BY_PRIORITY = (
    select(Profile.id)
    .where(Profile.account_id == bindparam("account_id"))
    .order_by(col(Profile.activated_at).desc().nulls_last(), col(Profile.created_at), col(Profile.id))
)


async def get_owned_profile(
    session: AsyncSession, *, account_id: UUID, profile_id: UUID, for_update: bool = False
) -> Profile:
    statement = _LOCK_OWNED_PROFILE if for_update else _SELECT_OWNED_PROFILE
    profile = (
        await session.exec(statement, params={"account_id": account_id, "profile_id": profile_id})
    ).first()
    if profile is None:
        raise NotFoundError(f"profile {profile_id} does not exist")
    return profile


async def list_uncovered_profile_ids(context: Context, *, account_id: UUID, profile_limit: int) -> list[UUID]:
    """Return the profiles beyond profile_limit. The adult's latest pick is covered first, then the oldest."""
    result = await context.database.execute(_SELECT_PROFILE_IDS_BY_PRIORITY, account_id=account_id)
    return list(result.scalars())[profile_limit:]


async def require_generation_access(context: Context, *, account_id: UUID, profile_id: UUID) -> None:
    entitlement = await require_entitlement(context, account_id)
    uncovered_ids = await list_uncovered_profile_ids(
        context, account_id=account_id, profile_limit=entitlement.profile_limit
    )
    if profile_id in uncovered_ids:
        raise ProfileNotInPlanError(f"the plan does not cover profile {profile_id}")
