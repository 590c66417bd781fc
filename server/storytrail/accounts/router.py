from fastapi import APIRouter

from storytrail.accounts import service
from storytrail.accounts.dependencies import CallerDep
from storytrail.accounts.schemas import AccountResponse, AccountUpdate
from storytrail.runtime.context import ContextDep

router = APIRouter(tags=["accounts"])


@router.get("/account")
async def get_account(context: ContextDep, caller: CallerDep) -> AccountResponse:
    return AccountResponse.model_validate(await service.get_account(context, caller.account_id))


@router.patch("/account")
async def update_account(context: ContextDep, caller: CallerDep, body: AccountUpdate) -> AccountResponse:
    account = await service.set_interface_language(context, caller.account_id, body.interface_language)
    return AccountResponse.model_validate(account)
