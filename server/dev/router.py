"""Routes that only the dev entry has."""

from typing import cast

from fastapi import APIRouter
from fastapi.responses import FileResponse

from dev.file_storage import LocalFileStorage
from dev.purchase_verifier import build_dev_purchase
from storytrail.accounts.dependencies import CallerDep
from storytrail.core.enums import Plan, Store, SubscriptionStatus
from storytrail.core.schemas import ApiModel
from storytrail.runtime.context import ContextDep
from storytrail.subscriptions.records import build_subscription, lock_subscription, publish_entitlement_change
from storytrail.subscriptions.rules import build_entitlement
from storytrail.subscriptions.schemas import Entitlement

router = APIRouter(prefix="/dev", tags=["dev"])


class DevSubscriptionRequest(ApiModel):
    plan: Plan
    status: SubscriptionStatus


@router.post("/subscription")
async def set_subscription(
    context: ContextDep, caller: CallerDep, body: DevSubscriptionRequest
) -> Entitlement:
    """Replace the caller's subscription, whatever it was."""
    now = context.clock.now()
    async with context.database.begin() as session:
        current = await lock_subscription(session, caller.account_id)
        store = current.store if current else Store.APP_STORE
        purchase = build_dev_purchase(store, f"dev:{body.plan}:{body.status}:{caller.account_id}", now)
        subscription = await session.merge(
            build_subscription(caller.account_id, None, purchase, verified_at=now)
        )
    await publish_entitlement_change(context, caller.account_id)
    return build_entitlement(subscription, now)


@router.get("/files/{link_token}")
async def download_file(context: ContextDep, link_token: str) -> FileResponse:
    path = cast(LocalFileStorage, context.adapters.file_storage).resolve_link(link_token)
    return FileResponse(path, filename=path.name)
