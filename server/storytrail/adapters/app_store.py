"""Reads subscriptions from the App Store Server API."""

import re
from datetime import datetime, timedelta
from typing import Annotated, Any, Literal

import httpx
import jwt
from pydantic import BeforeValidator
from pydantic_settings import BaseSettings, SettingsConfigDict

from storytrail.adapters.store_client import (
    PLANS_BY_PRODUCT_ID,
    EcPrivateKey,
    StoreReply,
    parse_account_id,
    translate_store_errors,
)
from storytrail.core.enums import Store, SubscriptionStatus
from storytrail.runtime.account_protocols import InvalidPurchaseError, Purchase
from storytrail.runtime.protocols import Clock
from storytrail.subscriptions.rules import ENTITLED_STATUSES

_API_TOKEN_LIFETIME = timedelta(minutes=5)
_GRACE_PERIOD_STATUS = 4
_STATUSES = {
    1: SubscriptionStatus.ACTIVE,
    2: SubscriptionStatus.EXPIRED,
    3: SubscriptionStatus.PAST_DUE,
    _GRACE_PERIOD_STATUS: SubscriptionStatus.ACTIVE,
    5: SubscriptionStatus.CANCELED,
}


class AppStoreSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="APP_STORE_", env_ignore_empty=True, hide_input_in_errors=True
    )

    bundle_id: str
    issuer_id: str
    key_id: str
    private_key: EcPrivateKey
    base_url: str = "https://api.storekit.apple.com"
    sandbox_base_url: str = "https://api.storekit-sandbox.apple.com"


def _decode_jws(token: str) -> dict[str, Any]:
    """The signature adds nothing here: the reply comes from Apple over TLS, not through a device."""
    return jwt.decode(token, options={"verify_signature": False})


class _Transaction(StoreReply):
    original_transaction_id: str
    bundle_id: str
    product_id: str
    app_account_token: str = ""
    expires_date: datetime
    offer_discount_type: str | None = None


class _Renewal(StoreReply):
    auto_renew_status: bool
    grace_period_expires_date: datetime | None = None


class _LastTransaction(StoreReply):
    status: Literal[1, 2, 3, 4, 5]
    signed_transaction_info: Annotated[_Transaction, BeforeValidator(_decode_jws)]
    signed_renewal_info: Annotated[_Renewal, BeforeValidator(_decode_jws)]


class _SubscriptionGroup(StoreReply):
    last_transactions: list[_LastTransaction]


class _StatusReply(StoreReply):
    data: list[_SubscriptionGroup]


class AppStoreClient:
    def __init__(self, settings: AppStoreSettings, http_client: httpx.AsyncClient, clock: Clock) -> None:
        self._settings = settings
        self._http_client = http_client
        self._clock = clock

    async def read_purchase(self, transaction_id: str) -> Purchase:
        if not re.fullmatch(r"[0-9]{1,30}", transaction_id):
            raise InvalidPurchaseError("purchaseToken must be a decimal transaction id")
        with translate_store_errors("the App Store"):
            reply = _StatusReply.model_validate_json((await self._request_statuses(transaction_id)).content)
        purchases = [
            _build_purchase(item)
            for group in reply.data
            for item in group.last_transactions
            if item.signed_transaction_info.bundle_id == self._settings.bundle_id
            and item.signed_transaction_info.product_id in PLANS_BY_PRODUCT_ID
        ]
        if not purchases:
            raise InvalidPurchaseError("the transaction is not a subscription of this app")
        # The reply lists all of the buyer's subscriptions, and transaction_id may be that of a renewal.
        return max(
            purchases,
            key=lambda purchase: (
                purchase.external_id == transaction_id,
                purchase.status in ENTITLED_STATUSES,
                purchase.current_period_end,
            ),
        )

    async def _request_statuses(self, transaction_id: str) -> httpx.Response:
        """App Review and TestFlight buy in the sandbox with the release build, so it is asked second."""
        path = f"/inApps/v1/subscriptions/{transaction_id}"
        headers = {"Authorization": f"Bearer {self._create_api_token()}"}
        response = await self._http_client.get(self._settings.base_url + path, headers=headers)
        # A 401 counts too, in case production does not serve an app that has no release yet.
        if response.status_code in (401, 404):
            sandbox_response = await self._http_client.get(
                self._settings.sandbox_base_url + path, headers=headers
            )
            if sandbox_response.status_code != 404:
                response = sandbox_response
        if response.status_code in (400, 404):
            raise InvalidPurchaseError("the App Store does not know the transaction")
        return response.raise_for_status()

    def _create_api_token(self) -> str:
        settings = self._settings
        now = self._clock.now()
        claims = {
            "iss": settings.issuer_id,
            "iat": now,
            "exp": now + _API_TOKEN_LIFETIME,
            "aud": "appstoreconnect-v1",
            "bid": settings.bundle_id,
        }
        return jwt.encode(claims, settings.private_key, headers={"kid": settings.key_id})


def _build_purchase(item: _LastTransaction) -> Purchase:
    transaction, renewal = item.signed_transaction_info, item.signed_renewal_info
    status = _STATUSES[item.status]
    period_end = transaction.expires_date
    if item.status == _GRACE_PERIOD_STATUS:
        period_end = renewal.grace_period_expires_date or period_end
    elif status == SubscriptionStatus.ACTIVE and transaction.offer_discount_type == "FREE_TRIAL":
        status = SubscriptionStatus.TRIALING
    return Purchase(
        store=Store.APP_STORE,
        external_id=transaction.original_transaction_id,
        account_id=parse_account_id(transaction.app_account_token),
        plan=PLANS_BY_PRODUCT_ID[transaction.product_id],
        status=status,
        current_period_end=period_end,
        will_renew=renewal.auto_renew_status,
    )
