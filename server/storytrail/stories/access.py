from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from storytrail.core.errors import NotFoundError
from storytrail.profiles.models import Profile
from storytrail.stories.models import Story

_SELECT_OWNED_STORY = (
    select(Story)
    .join(Profile)
    .where(Story.id == bindparam("story_id"), Profile.account_id == bindparam("account_id"))
)
_LOCK_OWNED_STORY = _SELECT_OWNED_STORY.with_for_update(of=Story).execution_options(populate_existing=True)


async def get_owned_story(
    session: AsyncSession, *, account_id: UUID, story_id: UUID, for_update: bool = False
) -> Story:
    """Return the account's story. `for_update` locks the story's row, but not its profile's."""
    statement = _LOCK_OWNED_STORY if for_update else _SELECT_OWNED_STORY
    story = (await session.exec(statement, params={"account_id": account_id, "story_id": story_id})).first()
    if story is None:
        raise NotFoundError(f"story {story_id} does not exist")
    return story
