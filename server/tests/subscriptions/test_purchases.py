import asyncio

import pytest

from storytrail.runtime.protocols import Event, EventType
from storytrail.subscriptions.entitlement import SubscriptionRequiredError, require_entitlement
from storytrail.subscriptions.models import Subscription


async def test_new_account_has_no_entitlement_and_may_start_a_trial(read_entitlement):
    assert await read_entitlement("plan", "isEntitled", "isTrialEligible") == (None, False, True)


async def test_require_entitlement_refuses_an_account_without_subscription(context, account):
    with pytest.raises(SubscriptionRequiredError):
        await require_entitlement(context, account.id)


async def test_trial_purchase_entitles_the_account(store_server, account, post_purchase, store):
    subscription = store_server.add_subscription(account.id, state="trial", plan="individual", days=7)

    response = await post_purchase(subscription)

    assert response.json() == {
        "plan": "individual",
        "status": "trialing",
        "isEntitled": True,
        "trialEndsAt": "2027-01-17T12:00:00Z",
        "currentPeriodEnd": "2027-01-17T12:00:00Z",
        "willRenew": True,
        "store": store,
        "profileLimit": 1,
        "isTrialEligible": False,
    }


async def test_repeated_purchase_publishes_one_event(subscribe, post_purchase, event_bus, account):
    await post_purchase(await subscribe())

    assert event_bus.published == [(account.id, Event(EventType.ENTITLEMENT_CHANGED))]


@pytest.mark.parametrize("fields", [{"app_id": "com.example.other"}, {"plan": "unknown"}])
async def test_purchase_of_another_app_is_refused(store_server, account, post_purchase, fields):
    response = await post_purchase(store_server.add_subscription(account.id, **fields))

    assert (response.status_code, response.json()["code"]) == (422, "invalid_purchase")


@pytest.mark.parametrize("token", ["404", "..", "1/../2", "1?x=1"])
async def test_unknown_or_malformed_token_is_refused(client, store, token):
    response = await client.post("/purchases", json={"store": store, "purchaseToken": token})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_purchase")


@pytest.mark.parametrize("status_code", [200, 401, 429, 500])
async def test_purchase_without_a_usable_reply_is_a_store_outage(
    store_server, account, post_purchase, status_code
):
    store_server.failures["read"] = status_code

    response = await post_purchase(store_server.add_subscription(account.id))

    assert (response.status_code, response.json()["code"]) == (503, "store_unavailable")


async def test_purchase_made_for_another_account_is_refused(store_server, factory, post_purchase):
    buyer = await factory.create_account()

    response = await post_purchase(store_server.add_subscription(buyer.id))

    assert (response.status_code, response.json()["code"]) == (409, "purchase_of_other_account")


async def test_purchase_without_a_buyer_goes_to_one_of_two_parallel_claims(
    store_server, factory, post_purchase
):
    subscription = store_server.add_subscription(None)
    other_headers = await factory.create_headers(await factory.create_account())

    responses = await asyncio.gather(
        post_purchase(subscription), post_purchase(subscription, headers=other_headers)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_purchase_moves_to_the_account_that_bought_it_again(
    subscribe, factory, post_purchase, read_entitlement
):
    subscription = await subscribe()
    new_buyer = await factory.create_account()
    subscription.account_id = new_buyer.id

    response = await post_purchase(subscription, headers=await factory.create_headers(new_buyer))

    assert response.json()["isEntitled"]
    assert await read_entitlement("isEntitled", "isTrialEligible") == (False, False)


@pytest.mark.parametrize("is_purged", [False, True])
async def test_new_account_restores_the_purchase_of_a_deleted_one(
    subscribe, client, context, factory, job_queue, post_purchase, is_purged
):
    subscription = await subscribe()
    await client.delete("/account")
    if is_purged:
        await job_queue.run_pending(context)
    new_account = await factory.create_account()

    await post_purchase(subscription, headers=await factory.create_headers(new_account))
    await job_queue.run_pending(context)

    [row] = await factory.list_rows(Subscription)
    assert (row.account_id, row.status) == (new_account.id, "active")


async def test_expired_purchase_does_not_replace_a_live_one(subscribe, read_entitlement):
    await subscribe(plan="individual")

    await subscribe(plan="family", state="expired", days=-1)

    assert await read_entitlement("plan", "status") == ("individual", "active")


async def test_refunded_purchase_with_a_later_end_does_not_replace_a_live_one(subscribe, read_entitlement):
    await subscribe(days=5)

    await subscribe(state="refunded", days=30)

    assert await read_entitlement("status") == ("active",)


@pytest.mark.parametrize("plans", [("family", "individual"), ("individual", "family")])
async def test_larger_of_two_live_purchases_is_kept(subscribe, read_entitlement, plans):
    for plan in plans:
        await subscribe(plan=plan)

    assert await read_entitlement("plan") == ("family",)


async def test_smaller_purchase_replaces_one_that_was_refunded_unnoticed(subscribe, read_entitlement):
    (await subscribe(plan="family")).state = "refunded"

    await subscribe(plan="individual")

    assert await read_entitlement("plan", "status") == ("individual", "active")


async def test_account_gets_one_trial(subscribe, clock, read_entitlement):
    (await subscribe(state="trial", days=7)).state = "expired"
    clock.advance(days=8)
    assert await read_entitlement("status", "isTrialEligible") == ("expired", False)

    await subscribe(state="trial", days=7)

    assert await read_entitlement("status", "trialEndsAt") == ("active", "2027-01-17T12:00:00Z")
