from uuid import UUID

from sqlmodel import col, func, select

from storytrail.accounts.service import lock_account
from storytrail.core.enums import Plan
from storytrail.core.errors import NotFoundError
from storytrail.leveling.level_change import Level, get_default_lexile
from storytrail.profiles.access import get_owned_profile, list_uncovered_profile_ids
from storytrail.profiles.errors import ProfileLimitReachedError, UpgradeRequiredError
from storytrail.profiles.levels import set_level
from storytrail.profiles.models import LevelChangeReason, Profile
from storytrail.profiles.schemas import (
    BirthYearDefault,
    ProfileCreate,
    ProfileDefaults,
    ProfileResponse,
    ProfileUpdate,
)
from storytrail.profiles.validation import list_birth_years, validate_birth_year, validate_name
from storytrail.runtime.context import Context
from storytrail.runtime.protocols import Event, EventType
from storytrail.subscriptions.entitlement import get_entitlement, require_entitlement
from storytrail.usage_events.models import UsageEventName
from storytrail.usage_events.service import record_usage_event

PASSAGE_MODE_MAX_LEXILE = 400


def get_profile_defaults(context: Context) -> ProfileDefaults:
    current_year = context.clock.now().year
    items = [
        BirthYearDefault(birth_year=year, lexile=get_default_lexile(current_year - year))
        for year in list_birth_years(current_year)
    ]
    return ProfileDefaults(items=items, passage_mode_max_lexile=PASSAGE_MODE_MAX_LEXILE)


async def list_profiles(context: Context, *, account_id: UUID) -> list[ProfileResponse]:
    entitlement = await get_entitlement(context, account_id)
    async with context.database.read() as session:
        profiles = await session.exec(
            select(Profile)
            .where(Profile.account_id == account_id)
            .order_by(col(Profile.created_at), col(Profile.id))
        )
        responses = [ProfileResponse.model_validate(profile) for profile in profiles]
    if entitlement.is_entitled and len(responses) > entitlement.profile_limit:
        uncovered_ids = await list_uncovered_profile_ids(
            context, account_id=account_id, profile_limit=entitlement.profile_limit
        )
        for response in responses:
            response.can_generate = response.id not in uncovered_ids
    return responses


async def get_profile(context: Context, *, account_id: UUID, profile_id: UUID) -> ProfileResponse:
    for profile in await list_profiles(context, account_id=account_id):
        if profile.id == profile_id:
            return profile
    raise NotFoundError(f"profile {profile_id} does not exist")


async def create_profile(context: Context, *, account_id: UUID, fields: ProfileCreate) -> ProfileResponse:
    entitlement = await require_entitlement(context, account_id)
    now = context.clock.now()
    validate_birth_year(fields.birth_year, now.year)
    lexile = fields.lexile or get_default_lexile(now.year - fields.birth_year)
    defaults = {"lexile": lexile, "passage_mode": lexile <= PASSAGE_MODE_MAX_LEXILE}
    profile = Profile.model_validate(
        defaults | fields.model_dump(exclude_none=True),
        update={
            "account_id": account_id,
            "hero_name": fields.hero_name or fields.name,
            "confirmed_lexile": lexile,
            "created_at": now,
        },
    )
    _validate_names(profile)

    async with context.database.begin() as session:
        # The lock makes concurrent requests count the profiles one after another.
        account = await lock_account(session, account_id)
        profile_count = (
            await session.exec(select(func.count()).where(Profile.account_id == account_id))
        ).one()
        if profile_count >= entitlement.profile_limit:
            error_class = (
                UpgradeRequiredError if entitlement.plan == Plan.INDIVIDUAL else ProfileLimitReachedError
            )
            raise error_class(f"the {entitlement.plan} plan allows {entitlement.profile_limit} profiles")
        # The app shows the privacy notice before it creates the first profile.
        account.consented_at = account.consented_at or now
        session.add(profile)
        record_usage_event(context, session, account_id, UsageEventName.PROFILE_CREATED)
    await publish_profile_change(context, profile)
    return ProfileResponse.model_validate(profile)


async def update_profile(
    context: Context, *, account_id: UUID, profile_id: UUID, fields: ProfileUpdate
) -> ProfileResponse:
    now = context.clock.now()
    if fields.birth_year is not None:
        validate_birth_year(fields.birth_year, now.year)

    async with context.database.begin() as session:
        profile = await get_owned_profile(
            session, account_id=account_id, profile_id=profile_id, for_update=True
        )
        if fields.lexile is not None and fields.lexile != profile.lexile:
            level = Level(fields.lexile, confirmed_lexile=fields.lexile)
            await set_level(session, profile, level, reason=LevelChangeReason.MANUAL, at=now)
            profile.level_edited_at = now
        profile.sqlmodel_update(fields.model_dump(exclude_none=True))
        if "tts_voice" in fields.model_fields_set:
            profile.tts_voice = fields.tts_voice
        profile.hero_name = profile.hero_name or profile.name
        if fields.model_fields_set & {"name", "hero_name", "language"}:
            _validate_names(profile)
    await publish_profile_change(context, profile)
    return await get_profile(context, account_id=account_id, profile_id=profile_id)


async def activate_profile(context: Context, *, account_id: UUID, profile_id: UUID) -> None:
    """Make the profile the first that the plan covers."""
    async with context.database.begin() as session:
        profile = await get_owned_profile(
            session, account_id=account_id, profile_id=profile_id, for_update=True
        )
        profile.activated_at = context.clock.now()
    await publish_profile_change(context, profile)


async def delete_profile(context: Context, *, account_id: UUID, profile_id: UUID) -> None:
    """Delete the profile. Foreign keys cascade to everything that belongs to it."""
    async with context.database.begin() as session:
        profile = await get_owned_profile(
            session, account_id=account_id, profile_id=profile_id, for_update=True
        )
        await session.delete(profile)
        record_usage_event(context, session, account_id, UsageEventName.PROFILE_DELETED)
    await publish_profile_change(context, profile)


async def publish_profile_change(context: Context, profile: Profile) -> None:
    await context.adapters.event_bus.publish(profile.account_id, Event(EventType.PROFILE_CHANGED, profile.id))


def _validate_names(profile: Profile) -> None:
    validate_name(profile.name, profile.language, field="name")
    validate_name(profile.hero_name, profile.language, field="heroName")
