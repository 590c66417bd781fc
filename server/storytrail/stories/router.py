from uuid import UUID

from fastapi import APIRouter

from storytrail.accounts.dependencies import CallerDep
from storytrail.runtime.context import ContextDep
from storytrail.stories import nodes, service
from storytrail.stories.schemas import NodeCreate, NodeCreateResponse, PositionUpdate

router = APIRouter(prefix="/stories/{story_id}", tags=["stories"])


@router.post("/nodes")
async def request_node(
    story_id: UUID, body: NodeCreate, context: ContextDep, caller: CallerDep
) -> NodeCreateResponse:
    """Stores the choice and returns the node that follows it. Repeating a request returns the same node."""
    return await nodes.request_node(context, account_id=caller.account_id, story_id=story_id, body=body)


@router.put("/position", status_code=204)
async def save_position(story_id: UUID, body: PositionUpdate, context: ContextDep, caller: CallerDep) -> None:
    """The position with the latest readAt wins. On the last node, this also starts missing drafts."""
    await service.save_position(context, account_id=caller.account_id, story_id=story_id, body=body)


@router.post("/report", status_code=204)
async def report_story(story_id: UUID, context: ContextDep, caller: CallerDep) -> None:
    """Hides the story from the reader and lists it for the adult."""
    await service.report_story(context, account_id=caller.account_id, story_id=story_id)


@router.delete("/report", status_code=204)
async def withdraw_report(story_id: UUID, context: ContextDep, caller: CallerDep) -> None:
    await service.withdraw_report(context, account_id=caller.account_id, story_id=story_id)
