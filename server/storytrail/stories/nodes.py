"""Adds a node to a story, together with the choice that leads to it."""

from collections.abc import Sequence
from functools import partial
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from storytrail.core.errors import InvalidRequestError
from storytrail.generation.types import ValidatedNode
from storytrail.practice_words.models import PracticeWord
from storytrail.practice_words.schemas import PracticeWordResponse
from storytrail.profiles.access import require_generation_access
from storytrail.runtime.context import Context
from storytrail.stories.access import get_owned_story
from storytrail.stories.choices import build_choices
from storytrail.stories.draft_inputs import DraftInput, build_draft_input
from storytrail.stories.drafts import delete_drafts, find_draft_content
from storytrail.stories.errors import ChoiceConflictError
from storytrail.stories.models import Story, StoryNode, StoryStatus
from storytrail.stories.on_demand import serve_from_draft
from storytrail.stories.schemas import NodeCreate, NodeCreateResponse, build_node_response
from storytrail.stories.state import StoryState
from storytrail.stories.tasks import enqueue_drafts
from storytrail.stories.word_tracking import find_word_spans, record_seen_words


async def request_node(
    context: Context, *, account_id: UUID, story_id: UUID, body: NodeCreate
) -> NodeCreateResponse:
    """Return the requested node, and generate it first unless the story or a draft already holds it."""
    async with context.database.read() as session:
        story = await get_owned_story(session, account_id=account_id, story_id=story_id)
    max_index = min(story.node_count, story.length_nodes - 1)
    if body.index > max_index:
        raise InvalidRequestError(f"index must be in 0..{max_index}, got {body.index}")

    is_new = body.index == story.node_count
    if is_new:
        await require_generation_access(context, account_id=account_id, profile_id=story.profile_id)
    response = await serve_from_draft(
        context, account_id=account_id, story=story, promote_draft=partial(_promote_draft, context, body)
    )
    if is_new:
        await enqueue_drafts(context, story_id)
    return response


async def _promote_draft(
    context: Context, body: NodeCreate, session: AsyncSession, state: StoryState
) -> NodeCreateResponse | DraftInput:
    _check_choice(state.nodes, body)
    if body.index < len(state.nodes):
        return _build_response(state.story, state.nodes[body.index], state.story_words)

    draft_input = build_draft_input(state, body.choice_id, context.clock.now())
    content = await find_draft_content(session, draft_input)
    if content is None:
        return draft_input

    draft = ValidatedNode.model_validate(content)
    await delete_drafts(session, state.story.id)
    story_words = await record_seen_words(session, state, draft.text)
    node = StoryNode(
        **draft.model_dump(include={"text", "word_count", "is_ending", "sprite_id", "estimated_lexile"}),
        story_id=state.story.id,
        index=body.index,
        choices=await build_choices(session, state.story, node_index=body.index, labels=draft.choices),
        practice_word_spans=[
            span.model_dump(mode="json") for span in find_word_spans(draft.text, story_words)
        ],
    )
    session.add(node)
    _advance_story(context, state, draft, body.choice_id)
    return _build_response(state.story, node, story_words)


def _check_choice(nodes: Sequence[StoryNode], body: NodeCreate) -> None:
    if body.index == 0:
        if body.choice_id is not None:
            raise InvalidRequestError("choiceId must be null when index is 0")
        return
    previous_node = nodes[body.index - 1]
    if previous_node.find_choice_label(body.choice_id) is None:
        raise InvalidRequestError(f"choiceId must be the id of a choice on node {previous_node.index}")
    if previous_node.chosen_choice_id not in (None, body.choice_id):
        raise ChoiceConflictError(f"node {previous_node.index} was decided with another choice")


def _advance_story(context: Context, state: StoryState, draft: ValidatedNode, choice_id: str | None) -> None:
    story = state.story
    if state.nodes:
        state.nodes[-1].chosen_choice_id = choice_id
    else:
        story.title = draft.title
        story.premise = draft.premise.model_dump() if draft.premise else None
        state.profile.story_count += 1
    story.status = StoryStatus.IN_PROGRESS
    story.current_node_index = story.node_count
    story.node_count += 1
    story.last_read_at = context.clock.now()


def _build_response(story: Story, node: StoryNode, story_words: Sequence[PracticeWord]) -> NodeCreateResponse:
    return NodeCreateResponse(
        **dict(build_node_response(node, story_words)),
        story_title=story.title,
        practice_words=[PracticeWordResponse.model_validate(word) for word in story_words],
    )
