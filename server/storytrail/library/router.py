from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from storytrail.accounts.dependencies import CallerDep
from storytrail.library import detail, listing
from storytrail.library.cursors import CURSOR_PATTERN
from storytrail.library.schemas import StoryPage, StoryResponse, StoryScope
from storytrail.runtime.context import ContextDep
from storytrail.stories import creation
from storytrail.stories.schemas import StoryCreate

router = APIRouter(tags=["library"])


@router.get("/profiles/{profile_id}/stories")
async def list_stories(
    profile_id: UUID,
    context: ContextDep,
    caller: CallerDep,
    scope: StoryScope = StoryScope.LIBRARY,
    cursor: Annotated[str | None, Query(pattern=CURSOR_PATTERN)] = None,
    limit: Annotated[int, Query(ge=1, le=100)] = 20,
) -> StoryPage:
    """Unfinished stories come first, most recently read first; then completed ones, newest first."""
    return await listing.list_stories(
        context, account_id=caller.account_id, profile_id=profile_id, scope=scope, cursor=cursor, limit=limit
    )


@router.post("/profiles/{profile_id}/stories", status_code=201)
async def create_story(
    profile_id: UUID, body: StoryCreate, context: ContextDep, caller: CallerDep
) -> StoryResponse:
    """Creates a story without nodes. Request node 0 next."""
    story = await creation.create_story(
        context, account_id=caller.account_id, profile_id=profile_id, body=body
    )
    return await detail.get_story(context, account_id=caller.account_id, story_id=story.id)


@router.get("/stories/{story_id}")
async def get_story(story_id: UUID, context: ContextDep, caller: CallerDep) -> StoryResponse:
    return await detail.get_story(context, account_id=caller.account_id, story_id=story_id)


@router.post("/stories/{story_id}/read-again", status_code=201)
async def read_story_again(story_id: UUID, context: ContextDep, caller: CallerDep) -> StoryResponse:
    """Creates a story that starts from a copy of this story's first node."""
    story = await creation.copy_story(context, account_id=caller.account_id, story_id=story_id)
    return await detail.get_story(context, account_id=caller.account_id, story_id=story.id)
