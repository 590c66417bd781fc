from uuid import UUID

from fastapi import APIRouter

from storytrail.accounts.dependencies import CallerDep
from storytrail.completion import service
from storytrail.completion.schemas import CompletionRequest, CompletionResponse
from storytrail.runtime.context import ContextDep

router = APIRouter(tags=["completion"])


@router.post("/stories/{story_id}/completion")
async def complete_story(
    context: ContextDep, caller: CallerDep, story_id: UUID, body: CompletionRequest | None = None
) -> CompletionResponse:
    """Send it after the last session and the quiz answers. A repeated request changes nothing."""
    completed_at = await service.complete_story(
        context,
        account_id=caller.account_id,
        story_id=story_id,
        completed_at=body.completed_at if body else None,
    )
    return CompletionResponse(story_id=story_id, completed_at=completed_at)
