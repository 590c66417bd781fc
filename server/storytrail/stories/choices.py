from collections.abc import Sequence
from string import ascii_lowercase
from typing import Any

from sqlmodel import or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from storytrail.stories.models import Story, StoryNode
from storytrail.stories.schemas import Choice


async def build_choices(
    session: AsyncSession, story: Story, *, node_index: int, labels: Sequence[str]
) -> list[dict[str, Any]]:
    """Assign ids to the labels, and mark those taken at `node_index` in another reading of the story."""
    chosen_labels = await _list_chosen_labels(session, story, node_index) if story.source_story_id else []
    return [
        Choice(id=choice_id, label=label, was_chosen_before=label in chosen_labels).model_dump()
        for choice_id, label in zip(ascii_lowercase, labels, strict=False)
    ]


async def _list_chosen_labels(session: AsyncSession, story: Story, node_index: int) -> list[str | None]:
    original_id = story.original_story_id
    statement = (
        select(StoryNode)
        .join(Story)
        .where(or_(Story.id == original_id, Story.source_story_id == original_id))
        .where(StoryNode.index == node_index)
    )
    return [node.find_choice_label(node.chosen_choice_id) for node in await session.exec(statement)]
