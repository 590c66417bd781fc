from uuid import UUID

from fastapi import APIRouter

from storytrail.accounts.dependencies import CallerDep
from storytrail.reading_sessions import service
from storytrail.reading_sessions.schemas import ReadingSessionResponse, ReadingSessionSave
from storytrail.runtime.context import ContextDep

router = APIRouter(tags=["reading_sessions"])


@router.put("/reading-sessions/{session_id}")
async def save_reading_session(
    context: ContextDep, caller: CallerDep, session_id: UUID, body: ReadingSessionSave
) -> ReadingSessionResponse:
    """The app creates the id, so a repeated request stores one session."""
    record = await service.save_reading_session(
        context, account_id=caller.account_id, session_id=session_id, fields=body
    )
    return ReadingSessionResponse.model_validate(record)
