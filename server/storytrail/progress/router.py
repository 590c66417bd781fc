from typing import Annotated
from uuid import UUID
from zoneinfo import ZoneInfo, available_timezones

from fastapi import APIRouter, Query

from storytrail.accounts.dependencies import CallerDep
from storytrail.core.errors import InvalidRequestError
from storytrail.progress import service
from storytrail.progress.schemas import LevelChangePage, ProgressResponse
from storytrail.runtime.context import ContextDep

router = APIRouter(tags=["progress"])

_TIME_ZONES = available_timezones()


@router.get("/profiles/{profile_id}/progress")
async def get_progress(
    context: ContextDep,
    caller: CallerDep,
    profile_id: UUID,
    time_zone: Annotated[str, Query(alias="timeZone")] = "UTC",
) -> ProgressResponse:
    if time_zone not in _TIME_ZONES:
        raise InvalidRequestError("timeZone must be an IANA time zone name")
    return await service.get_progress(
        context, account_id=caller.account_id, profile_id=profile_id, time_zone=ZoneInfo(time_zone)
    )


@router.get("/profiles/{profile_id}/level-changes")
async def list_level_changes(
    context: ContextDep,
    caller: CallerDep,
    profile_id: UUID,
    cursor: Annotated[str | None, Query(pattern=r"^[0-9]{1,9}$")] = None,
) -> LevelChangePage:
    return await service.get_level_change_page(
        context, account_id=caller.account_id, profile_id=profile_id, cursor=int(cursor) if cursor else None
    )
