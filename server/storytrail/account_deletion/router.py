from fastapi import APIRouter

from storytrail.account_deletion.service import close_account
from storytrail.accounts.dependencies import CallerDep
from storytrail.runtime.context import ContextDep

router = APIRouter(tags=["account_deletion"])


@router.delete("/account", status_code=204)
async def delete_account(context: ContextDep, caller: CallerDep) -> None:
    await close_account(context, caller.account_id)
