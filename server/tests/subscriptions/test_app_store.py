from dataclasses import replace

import pytest

from storytrail.subscriptions.tasks import refresh_due_subscriptions
from tests.support.store_replies import build_app_store_notification, sign_payload

NOTIFICATION_PATH = "/notifications/app-store"


@pytest.fixture
def store():
    return "app_store"


async def test_sandbox_purchase_is_accepted(subscribe, read_entitlement):
    await subscribe(environment="sandbox")

    assert await read_entitlement("isEntitled") == (True,)


async def test_refused_api_key_is_not_mistaken_for_an_unknown_purchase(store_server, account, post_purchase):
    store_server.failures["read_production"] = 401

    assert (await post_purchase(store_server.add_subscription(account.id))).status_code == 503


async def test_upgrade_changes_the_plan(subscribe, post_purchase):
    subscription = await subscribe(plan="individual")
    subscription.plan = "family"

    response = await post_purchase(subscription)

    assert response.json()["profileLimit"] == 5


async def test_transaction_id_of_a_renewal_names_the_same_purchase(
    store_server, client, factory, post_purchase
):
    subscription = store_server.add_subscription(None)
    await post_purchase(subscription, headers=await factory.create_headers(await factory.create_account()))
    store_server.subscriptions["777"] = subscription

    response = await client.post("/purchases", json={"store": "app_store", "purchaseToken": "777"})

    assert response.status_code == 409


async def test_notification_prompts_a_refresh(subscribe, anonymous_client, context, read_entitlement):
    subscription = await subscribe()
    subscription.state = "refunded"

    response = await anonymous_client.post(
        NOTIFICATION_PATH, json=build_app_store_notification(subscription, "REFUND")
    )
    await refresh_due_subscriptions(context)

    assert response.status_code == 204
    assert await read_entitlement("status") == ("canceled",)


async def test_content_of_a_notification_is_not_trusted(
    subscribe, anonymous_client, context, read_entitlement
):
    forged_subscription = replace(await subscribe(), state="refunded")

    await anonymous_client.post(
        NOTIFICATION_PATH, json=build_app_store_notification(forged_subscription, "REFUND")
    )
    await refresh_due_subscriptions(context)

    assert await read_entitlement("status") == ("active",)


@pytest.mark.parametrize(
    "payload",
    [
        {"notificationType": "TEST", "data": {}},
        {"data": []},
        {"data": {"signedTransactionInfo": sign_payload({"originalTransactionId": "1"})}},
        {"data": {"signedTransactionInfo": sign_payload({"originalTransactionId": "\0"})}},
    ],
)
async def test_notification_about_no_stored_subscription_is_accepted(anonymous_client, payload):
    response = await anonymous_client.post(NOTIFICATION_PATH, json={"signedPayload": sign_payload(payload)})

    assert response.status_code == 204


@pytest.mark.parametrize("body", [r'{"signedPayload": "a.b.c"}', r'{"signedPayload": "\ud800"}'])
async def test_malformed_notification_is_refused(anonymous_client, body):
    response = await anonymous_client.post(
        NOTIFICATION_PATH, content=body, headers={"content-type": "application/json"}
    )

    assert response.status_code == 422
