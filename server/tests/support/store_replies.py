"""The documented replies of both stores for a StoreSubscription."""

from datetime import timedelta

import jwt
from cryptography.hazmat.primitives.asymmetric import ec

GRACE_PERIOD = timedelta(days=16)

_SIGNING_KEY = jwt.Key.load(ec.generate_private_key(ec.SECP256R1()), "ES256")
_APP_STORE_STATUSES = {"trial": 1, "active": 1, "expired": 2, "hold": 3, "grace": 4, "refunded": 5}
_GOOGLE_PLAY_STATES = {
    "trial": "ACTIVE",
    "active": "ACTIVE",
    "grace": "IN_GRACE_PERIOD",
    "hold": "ON_HOLD",
    "refunded": "EXPIRED",
    "expired": "EXPIRED",
    "pending": "PENDING",
}


def sign_payload(payload):
    return jwt.encode(payload, _SIGNING_KEY)


def _to_milliseconds(timestamp):
    return int(timestamp.timestamp() * 1000)


def build_app_store_reply(subscription):
    transaction = {
        "originalTransactionId": subscription.token,
        "bundleId": subscription.app_id,
        "productId": f"storytrail.{subscription.plan}.monthly",
        "expiresDate": _to_milliseconds(subscription.expires_at),
    }
    renewal = {"autoRenewStatus": int(subscription.will_renew)}
    if subscription.account_id:
        transaction["appAccountToken"] = str(subscription.account_id)
    if subscription.state == "trial":
        transaction["offerDiscountType"] = "FREE_TRIAL"
    if subscription.state == "grace":
        renewal["gracePeriodExpiresDate"] = _to_milliseconds(subscription.expires_at + GRACE_PERIOD)
    last_transaction = {
        "originalTransactionId": subscription.token,
        "status": _APP_STORE_STATUSES[subscription.state],
        "signedTransactionInfo": sign_payload(transaction),
        "signedRenewalInfo": sign_payload(renewal),
    }
    return {
        "environment": subscription.environment.title(),
        "bundleId": subscription.app_id,
        "data": [{"subscriptionGroupIdentifier": "21000001", "lastTransactions": [last_transaction]}],
    }


def build_app_store_notification(subscription, notification_type):
    [last_transaction] = build_app_store_reply(subscription)["data"][0]["lastTransactions"]
    return {"signedPayload": sign_payload({"notificationType": notification_type, "data": last_transaction})}


def build_google_play_reply(subscription):
    state = _GOOGLE_PLAY_STATES[subscription.state]
    if state == "ACTIVE" and not subscription.will_renew:
        state = "CANCELED"
    expires_at = subscription.expires_at + (GRACE_PERIOD if subscription.state == "grace" else timedelta(0))
    line_item = {
        "productId": f"storytrail.{subscription.plan}.monthly",
        "expiryTime": expires_at.strftime("%Y-%m-%dT%H:%M:%S.000Z"),
        "offerPhase": {"freeTrial" if subscription.state == "trial" else "basePrice": {}},
        # Google's JSON leaves out a false value.
        "autoRenewingPlan": {"autoRenewEnabled": True} if subscription.will_renew else {},
    }
    acknowledgement_state = "ACKNOWLEDGED" if subscription.is_acknowledged else "PENDING"
    reply = {
        "kind": "androidpublisher#subscriptionPurchaseV2",
        "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
        "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{acknowledgement_state}",
        "lineItems": [line_item],
    }
    if subscription.account_id:
        reply["externalAccountIdentifiers"] = {"obfuscatedExternalAccountId": str(subscription.account_id)}
    if subscription.linked_token:
        reply["linkedPurchaseToken"] = subscription.linked_token
    return reply
