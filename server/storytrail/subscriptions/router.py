from fastapi import APIRouter

from storytrail.accounts.dependencies import CallerDep
from storytrail.runtime.context import ContextDep
from storytrail.subscriptions import entitlement, notifications, purchases
from storytrail.subscriptions.schemas import AppStoreNotification, Entitlement, PurchaseRequest

router = APIRouter(tags=["subscriptions"])


@router.get("/entitlement")
async def get_entitlement(context: ContextDep, caller: CallerDep) -> Entitlement:
    return await entitlement.get_entitlement(context, caller.account_id)


@router.post("/purchases")
async def register_purchase(context: ContextDep, caller: CallerDep, body: PurchaseRequest) -> Entitlement:
    return await purchases.register_purchase(
        context, caller.account_id, store=body.store, purchase_token=body.purchase_token
    )


@router.post("/notifications/app-store", status_code=204)
async def receive_app_store_notification(context: ContextDep, body: AppStoreNotification) -> None:
    await notifications.handle_app_store_notification(context, body.signed_payload)
