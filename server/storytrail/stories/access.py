from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from storytrail.core.errors import NotFoundError
from storytrail.profiles.models import Profile
from storytrail.stories.models import Story


async def get_owned_story(
    session: AsyncSession, *, account_id: UUID, story_id: UUID, for_update: bool = False
) -> Story:
    """Return the account's story. `for_update` locks the story's row, but not its profile's."""
    statement = select(Story).join(Profile).where(Story.id == story_id, Profile.account_id == account_id)
    if for_update:
        statement = statement.with_for_update(of=Story).execution_options(populate_existing=True)
    story = (await session.exec(statement)).first()
    if story is None:
        raise NotFoundError(f"story {story_id} does not exist")
    return story
