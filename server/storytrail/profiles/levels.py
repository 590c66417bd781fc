from datetime import datetime

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from storytrail.leveling.level_change import Level
from storytrail.profiles.models import LevelChange, LevelChangeReason, Profile


def get_level(profile: Profile) -> Level:
    return Level(profile.lexile, profile.confirmed_lexile)


async def set_level(
    session: AsyncSession,
    profile: Profile,
    level: Level,
    *,
    reason: LevelChangeReason,
    at: datetime,
    quiz_score: int | None = None,
    story_wpm: int | None = None,
    median_wpm: int | None = None,
) -> None:
    """Store level on the locked profile, and record a LevelChange if its lexile differs."""
    if level.lexile != profile.lexile:
        last_number = await session.scalar(
            select(func.max(LevelChange.sequence_number)).where(LevelChange.profile_id == profile.id)
        )
        session.add(
            LevelChange(
                profile_id=profile.id,
                sequence_number=(last_number or 0) + 1,
                from_lexile=profile.lexile,
                to_lexile=level.lexile,
                reason=reason,
                at=at,
                quiz_score=quiz_score,
                story_wpm=story_wpm,
                median_wpm=median_wpm,
            )
        )
    profile.lexile = level.lexile
    profile.confirmed_lexile = level.confirmed_lexile
