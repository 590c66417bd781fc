from uuid import UUID

from fastapi import APIRouter

from storytrail.accounts.dependencies import CallerDep
from storytrail.profiles import service
from storytrail.profiles.schemas import (
    ProfileCreate,
    ProfileDefaults,
    ProfileList,
    ProfileResponse,
    ProfileUpdate,
)
from storytrail.runtime.context import ContextDep

router = APIRouter(tags=["profiles"])


@router.get("/profile-defaults")
async def get_profile_defaults(context: ContextDep, _caller: CallerDep) -> ProfileDefaults:
    """The allowed birth years, each with its starting level."""
    return service.get_profile_defaults(context)


@router.get("/profiles")
async def list_profiles(context: ContextDep, caller: CallerDep) -> ProfileList:
    return ProfileList(items=await service.list_profiles(context, account_id=caller.account_id))


@router.post("/profiles", status_code=201)
async def create_profile(context: ContextDep, caller: CallerDep, body: ProfileCreate) -> ProfileResponse:
    return await service.create_profile(context, account_id=caller.account_id, fields=body)


@router.get("/profiles/{profile_id}")
async def get_profile(context: ContextDep, caller: CallerDep, profile_id: UUID) -> ProfileResponse:
    return await service.get_profile(context, account_id=caller.account_id, profile_id=profile_id)


@router.patch("/profiles/{profile_id}")
async def update_profile(
    context: ContextDep, caller: CallerDep, profile_id: UUID, body: ProfileUpdate
) -> ProfileResponse:
    return await service.update_profile(
        context, account_id=caller.account_id, profile_id=profile_id, fields=body
    )


@router.delete("/profiles/{profile_id}", status_code=204)
async def delete_profile(context: ContextDep, caller: CallerDep, profile_id: UUID) -> None:
    await service.delete_profile(context, account_id=caller.account_id, profile_id=profile_id)


@router.post("/profiles/{profile_id}/activation", status_code=204)
async def activate_profile(context: ContextDep, caller: CallerDep, profile_id: UUID) -> None:
    """After a downgrade, picks the profile that can generate."""
    await service.activate_profile(context, account_id=caller.account_id, profile_id=profile_id)
