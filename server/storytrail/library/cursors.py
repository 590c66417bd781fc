"""The paging cursor: the sort key of the last story on a page."""

from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from storytrail.library.schemas import StorySummary

CURSOR_PATTERN = r"^[01]_[0-9]{1,17}_[0-9a-f]{32}$"
_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
_MICROSECOND = timedelta(microseconds=1)


class SortKey(NamedTuple):
    """The Library lists stories in descending order of this key."""

    is_unfinished: bool
    sorted_at: datetime
    story_id: UUID


MAX_SORT_KEY = SortKey(True, datetime(9999, 1, 1, tzinfo=UTC), UUID(int=0))


def encode_cursor(story: StorySummary) -> str:
    microseconds = ((story.completed_at or story.last_read_at) - _EPOCH) // _MICROSECOND
    return f"{story.completed_at is None:d}_{microseconds}_{story.id.hex}"


def decode_cursor(cursor: str) -> SortKey:
    """Parse a cursor that matches CURSOR_PATTERN."""
    is_unfinished, microseconds, story_id = cursor.split("_")
    return SortKey(is_unfinished == "1", _EPOCH + int(microseconds) * _MICROSECOND, UUID(story_id))
