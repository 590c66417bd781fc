from fastapi import APIRouter

from storytrail.accounts.dependencies import CallerDep
from storytrail.exports import service
from storytrail.exports.schemas import ExportList, ExportResponse
from storytrail.runtime.context import ContextDep

router = APIRouter(tags=["exports"])


@router.post("/exports", status_code=202)
async def request_export(context: ContextDep, caller: CallerDep) -> ExportResponse:
    return await service.request_export(context, caller.account_id)


@router.get("/exports")
async def list_exports(context: ContextDep, caller: CallerDep) -> ExportList:
    return ExportList(items=await service.list_exports(context, caller.account_id))
