"""A page of the Library, read from one range of ix_story_library_order."""

from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Label, Text, bindparam, cast, exists, func, inspect, select, tuple_
from sqlmodel import col

from storytrail.library.cursors import MAX_SORT_KEY, SortKey, decode_cursor, encode_cursor
from storytrail.library.schemas import StoryPage, StoryScope, StorySummary
from storytrail.profiles.access import get_owned_profile
from storytrail.profiles.models import Profile
from storytrail.runtime.context import Context
from storytrail.stories.models import Story, StoryNode


def _select_sprite_id(node_index: Any, label: str) -> Label[str]:
    return (
        select(col(StoryNode.sprite_id))
        .where(col(StoryNode.story_id) == Story.id, col(StoryNode.index) == node_index)
        .label(label)
    )


_SORT_COLUMNS = (
    col(Story.completed_at).is_(None),
    func.coalesce(Story.completed_at, Story.last_read_at),
    col(Story.id),
)
_page = (
    select(
        *(
            column
            for column in inspect(Story, raiseerr=True).columns
            if column.name in StorySummary.model_fields
        ),
        _select_sprite_id(0, "cover_sprite_id"),
        _select_sprite_id(Story.current_node_index, "current_sprite_id"),
    )
    .where(
        exists().where(
            col(Profile.id) == bindparam("profile_id"), col(Profile.account_id) == bindparam("account_id")
        ),
        col(Story.profile_id) == bindparam("profile_id"),
        col(Story.reported_at).is_not(None) == bindparam("is_reported"),
        tuple_(*_SORT_COLUMNS) < tuple_(*(bindparam(name) for name in SortKey._fields)),
    )
    .order_by(*(column.desc() for column in _SORT_COLUMNS))
    .limit(bindparam("row_limit"))
    .subquery()
)
# Parsing one JSON array costs less than converting each column of each row in Python.
_SELECT_PAGE_JSON = select(cast(func.json_agg(_page.table_valued()), Text))
_SUMMARY_LIST = TypeAdapter(list[StorySummary])


async def list_stories(
    context: Context, *, account_id: UUID, profile_id: UUID, scope: StoryScope, cursor: str | None, limit: int
) -> StoryPage:
    """List unfinished stories by the time last read, then completed ones by the time of completion."""
    parameters = {
        "account_id": account_id,
        "profile_id": profile_id,
        "is_reported": scope == StoryScope.REPORTED,
        "row_limit": limit + 1,
        **(decode_cursor(cursor) if cursor else MAX_SORT_KEY)._asdict(),
    }
    page_json = (await context.database.execute(_SELECT_PAGE_JSON, **parameters)).scalar_one()
    summaries = _SUMMARY_LIST.validate_json(page_json or "[]")
    if not summaries:
        # Tells an empty page from a profile that the account does not have.
        async with context.database.read() as session:
            await get_owned_profile(session, account_id=account_id, profile_id=profile_id)
    items = summaries[:limit]
    return StoryPage(items=items, next_cursor=encode_cursor(items[-1]) if len(summaries) > limit else None)
