"""A server for the App Store Server API and the Google Play Developer API, from their documentation."""

import itertools
from dataclasses import dataclass
from datetime import datetime, timedelta
from urllib.parse import parse_qs
from uuid import UUID

import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from starlette.applications import Starlette
from starlette.exceptions import HTTPException
from starlette.responses import JSONResponse, Response
from starlette.routing import Route

from tests.support.store_replies import build_app_store_reply, build_google_play_reply

APP_ID = "com.storytrail.app"
APPLE_KEY = ec.generate_private_key(ec.SECP256R1())
GOOGLE_KEY = rsa.generate_private_key(65537, 2048)
HANG = object()

_PLAY_PATH = "/androidpublisher/v3/applications/{package_name}/purchases"
# The test's clock, not the computer's, dates the tokens.
_JWT_OPTIONS = {"verify_exp": False, "verify_iat": False, "require": ["iss", "iat", "exp"]}


def export_pem(key):
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


@dataclass(kw_only=True)
class StoreSubscription:
    token: str
    account_id: UUID | None
    expires_at: datetime
    # One of trial, active, grace, hold, refunded, expired and pending.
    state: str = "active"
    plan: str = "family"
    will_renew: bool = True
    app_id: str = APP_ID
    environment: str = "production"
    linked_token: str | None = None
    is_acknowledged: bool = False


class StoreServer:
    def __init__(self):
        self.base_url = None
        self._tokens = map(str, itertools.count(2_000_000_000_000_001))
        self.app = Starlette(
            routes=[
                Route("/{environment}/inApps/v1/subscriptions/{token}", self._read_app_store),
                Route("/token", self._issue_access_token, methods=["POST"]),
                Route(_PLAY_PATH + "/subscriptionsv2/tokens/{token}", self._read_google_play),
                Route(_PLAY_PATH + "/subscriptionsv2/tokens/{token}:cancel", self._cancel, methods=["POST"]),
                Route(
                    _PLAY_PATH + "/subscriptions/{product_id}/tokens/{token}:acknowledge",
                    self._acknowledge,
                    methods=["POST"],
                ),
            ]
        )

    def reset(self, clock):
        self._clock = clock
        self.subscriptions = {}
        # By operation (read, read_production, acknowledge, cancel): an HTTP status code or HANG.
        self.failures = {}
        self.read_count = 0
        self.access_tokens = []

    def add_subscription(self, account_id, *, days=30, **fields):
        expires_at = self._clock.now() + timedelta(days=days)
        token = next(self._tokens)
        self.subscriptions[token] = StoreSubscription(
            token=token, account_id=account_id, expires_at=expires_at, **fields
        )
        return self.subscriptions[token]

    async def _find_subscription(self, request, operation):
        self.read_count += operation == "read"
        if self.failures.get(operation) is HANG:
            while (await request.receive())["type"] != "http.disconnect":
                pass
            raise HTTPException(504)
        if operation in self.failures:
            raise HTTPException(self.failures[operation])
        if request.path_params["token"] not in self.subscriptions:
            raise HTTPException(404)
        return self.subscriptions[request.path_params["token"]]

    async def _read_app_store(self, request):
        token = _get_bearer_token(request)
        claims = jwt.decode(
            token,
            jwt.Key.load(APPLE_KEY.public_key(), "ES256"),
            options=_JWT_OPTIONS,
            audience="appstoreconnect-v1",
        )
        if claims["bid"] != APP_ID or jwt.get_unverified_header(token)["kid"] != "KEY":
            raise HTTPException(401)
        if status_code := self.failures.get(f"read_{request.path_params['environment']}"):
            raise HTTPException(status_code)
        subscription = await self._find_subscription(request, "read")
        if subscription.environment != request.path_params["environment"]:
            return JSONResponse({"errorCode": 4040010, "errorMessage": "Transaction id not found."}, 404)
        return JSONResponse(build_app_store_reply(subscription))

    async def _issue_access_token(self, request):
        form = parse_qs((await request.body()).decode())
        claims = jwt.decode(
            form["assertion"][0],
            jwt.Key.load(GOOGLE_KEY.public_key(), "RS256"),
            options=_JWT_OPTIONS,
            audience=str(request.url),
        )
        assert form["grant_type"] == ["urn:ietf:params:oauth:grant-type:jwt-bearer"]
        assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
        self.access_tokens.append(f"access-{next(self._tokens)}")
        return JSONResponse(
            {"access_token": self.access_tokens[-1], "expires_in": 3599, "token_type": "Bearer"}
        )

    async def _find_play_subscription(self, request, operation):
        if _get_bearer_token(request) not in self.access_tokens:
            raise HTTPException(401)
        subscription = await self._find_subscription(request, operation)
        if subscription.app_id != request.path_params["package_name"]:
            raise HTTPException(400)
        return subscription

    async def _read_google_play(self, request):
        return JSONResponse(build_google_play_reply(await self._find_play_subscription(request, "read")))

    async def _acknowledge(self, request):
        subscription = await self._find_play_subscription(request, "acknowledge")
        assert request.path_params["product_id"] == f"storytrail.{subscription.plan}.monthly"
        subscription.is_acknowledged = True
        return Response(status_code=204)

    async def _cancel(self, request):
        subscription = await self._find_play_subscription(request, "cancel")
        assert (await request.json())["cancellationContext"][
            "cancellationType"
        ] == "USER_REQUESTED_STOP_RENEWALS"
        subscription.will_renew = False
        return JSONResponse({})


def _get_bearer_token(request):
    return request.headers["authorization"].removeprefix("Bearer ")
