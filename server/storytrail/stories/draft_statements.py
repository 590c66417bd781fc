"""The statements on node_draft. A parameter of an INSERT or UPDATE must not have a column's name."""

from sqlalchemy import ARRAY, DateTime, String, bindparam, delete, func, literal, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select

from storytrail.stories.models import DraftStatus, NodeDraft, Story

_status = col(NodeDraft.status)
_now = bindparam("now", type_=DateTime(timezone=True))
_is_of_story = col(NodeDraft.story_id) == bindparam("draft_story_id")
_is_draft = _is_of_story & (col(NodeDraft.input_hash) == bindparam("draft_hash"))
_is_running = (_status == DraftStatus.STARTED) & (col(NodeDraft.started_at) > bindparam("takeover_time"))

SELECT_CONTENT = select(col(NodeDraft.content)).where(_is_draft)
SELECT_RUNNING_DRAFT = select(NodeDraft.input_hash).where(_is_draft, _is_running)
DELETE_STORY_DRAFTS = delete(NodeDraft).where(_is_of_story).execution_options(synchronize_session=False)
FINISH_DRAFT = (
    update(NodeDraft)
    .where(_is_draft, _status != DraftStatus.READY)
    .values(status=bindparam("new_status"), content=bindparam("new_content"))
)

# Has no row if the story was deleted or got another node after the drafts' inputs were built.
# A promotion locks the story and then its drafts, so a claim must lock them in that order too.
_current_story = (
    select(Story.id)
    .where(Story.id == bindparam("draft_story_id"), Story.node_count == bindparam("node_count"))
    .with_for_update(read=True, key_share=True)
    .subquery()
)
CLAIM_DRAFTS = (
    insert(NodeDraft)
    .from_select(
        ["story_id", "input_hash", "status", "started_at"],
        select(
            _current_story.c.id,
            func.unnest(bindparam("draft_hashes", type_=ARRAY(String))),
            literal(DraftStatus.STARTED.value),
            _now,
        ),
    )
    .on_conflict_do_update(
        index_elements=["story_id", "input_hash"],
        set_={"status": DraftStatus.STARTED, "started_at": _now},
        where=(_status != DraftStatus.READY) & ~_is_running,
    )
    .returning(col(NodeDraft.input_hash))
)
