"""A story with everything that the app needs to show it offline."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select

from storytrail.library.schemas import StoryResponse
from storytrail.quizzes.service import find_quiz
from storytrail.reading_sessions.models import ReadingSession
from storytrail.runtime.context import Context
from storytrail.stories.access import get_owned_story
from storytrail.stories.schemas import build_node_response
from storytrail.stories.state import list_nodes, list_story_words

_SELECT_READING_SESSIONS = (
    select(ReadingSession)
    .where(ReadingSession.story_id == bindparam("story_id"))
    .order_by(col(ReadingSession.started_at))
)


async def get_story(context: Context, *, account_id: UUID, story_id: UUID) -> StoryResponse:
    async with context.database.read() as session:
        story = await get_owned_story(session, account_id=account_id, story_id=story_id)
        nodes = await list_nodes(session, story_id)
        words = await list_story_words(session, story_id)
        quiz = await find_quiz(session, story_id)
        reading_sessions = (await session.exec(_SELECT_READING_SESSIONS, params={"story_id": story_id})).all()

    sprite_ids = {node.index: node.sprite_id for node in nodes}
    return StoryResponse.model_validate(
        {
            **story.model_dump(),
            # A node may have been added after the story's row was read.
            "node_count": len(nodes),
            "cover_sprite_id": sprite_ids.get(0),
            "current_sprite_id": sprite_ids.get(story.current_node_index),
            "nodes": [build_node_response(node, words) for node in nodes],
            "practice_words": words,
            "quiz": quiz,
            "sessions": reading_sessions,
        }
    )
