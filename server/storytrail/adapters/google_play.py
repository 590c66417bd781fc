"""Reads, acknowledges and cancels subscriptions through the Google Play Developer API."""

import re
from datetime import timedelta

import httpx
import jwt
from pydantic import BaseModel
from pydantic_settings import BaseSettings, SettingsConfigDict

from storytrail.adapters.google_play_replies import parse_purchase
from storytrail.adapters.store_client import PLANS_BY_PRODUCT_ID, RsaPrivateKey, translate_store_errors
from storytrail.runtime.account_protocols import InvalidPurchaseError, Purchase
from storytrail.runtime.protocols import Clock

_STORE_NAME = "Google Play"
_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
_ASSERTION_LIFETIME = timedelta(minutes=5)
_ACCESS_TOKEN_MARGIN = timedelta(minutes=1)
# The answers for a token that is malformed, of another app, or ended more than 60 days ago.
_UNKNOWN_TOKEN_STATUS_CODES = (400, 404, 410)
_PRODUCT_IDS_BY_PLAN = {plan: product_id for product_id, plan in PLANS_BY_PRODUCT_ID.items()}


class GooglePlaySettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="GOOGLE_PLAY_", env_ignore_empty=True, hide_input_in_errors=True
    )

    package_name: str
    client_email: str
    private_key: RsaPrivateKey
    base_url: str = "https://androidpublisher.googleapis.com"
    token_url: str = "https://oauth2.googleapis.com/token"


class _TokenReply(BaseModel):
    access_token: str
    expires_in: timedelta


class GooglePlayClient:
    def __init__(self, settings: GooglePlaySettings, http_client: httpx.AsyncClient, clock: Clock) -> None:
        self._settings = settings
        self._http_client = http_client
        self._clock = clock
        self._access_token: str | None = None
        self._access_token_expires_at = clock.now()

    async def read_purchase(self, purchase_token: str) -> Purchase | None:
        # The token becomes a path segment.
        if not re.fullmatch(r"[\w-][\w.-]*", purchase_token, re.ASCII):
            raise InvalidPurchaseError("purchaseToken must hold only letters, digits, '.', '-' and '_'")
        with translate_store_errors(_STORE_NAME):
            response = await self._send_request("GET", f"subscriptionsv2/tokens/{purchase_token}")
            if response.status_code in _UNKNOWN_TOKEN_STATUS_CODES:
                raise InvalidPurchaseError("Google Play does not know the purchase token")
            return parse_purchase(response.raise_for_status().content, purchase_token, self._clock.now())

    async def acknowledge_purchase(self, purchase: Purchase) -> None:
        path = (
            f"subscriptions/{_PRODUCT_IDS_BY_PLAN[purchase.plan]}/tokens/{purchase.external_id}:acknowledge"
        )
        with translate_store_errors(_STORE_NAME):
            (await self._send_request("POST", path, body={})).raise_for_status()

    async def cancel_purchase(self, purchase_token: str) -> None:
        """This cancellation type keeps the paid period, and lets the buyer resume the subscription."""
        body = {"cancellationContext": {"cancellationType": "USER_REQUESTED_STOP_RENEWALS"}}
        with translate_store_errors(_STORE_NAME):
            response = await self._send_request(
                "POST", f"subscriptionsv2/tokens/{purchase_token}:cancel", body=body
            )
            if response.status_code not in _UNKNOWN_TOKEN_STATUS_CODES:
                response.raise_for_status()

    async def _send_request(self, method: str, path: str, *, body: object = None) -> httpx.Response:
        settings = self._settings
        response = await self._http_client.request(
            method,
            f"{settings.base_url}/androidpublisher/v3/applications/{settings.package_name}/purchases/{path}",
            headers={"Authorization": f"Bearer {await self._get_access_token()}"},
            json=body,
        )
        if response.status_code == 401:
            self._access_token = None
        return response

    async def _get_access_token(self) -> str:
        settings = self._settings
        now = self._clock.now()
        if self._access_token is None or self._access_token_expires_at <= now:
            claims = {
                "iss": settings.client_email,
                "scope": _SCOPE,
                "aud": settings.token_url,
                "iat": now,
                "exp": now + _ASSERTION_LIFETIME,
            }
            response = await self._http_client.post(
                settings.token_url,
                data={
                    "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
                    "assertion": jwt.encode(claims, settings.private_key),
                },
            )
            reply = _TokenReply.model_validate_json(response.raise_for_status().content)
            self._access_token = reply.access_token
            self._access_token_expires_at = now + reply.expires_in - _ACCESS_TOKEN_MARGIN
        return self._access_token
