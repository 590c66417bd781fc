import asyncio
from datetime import timedelta

import pytest

from storytrail.subscriptions import entitlement
from storytrail.subscriptions.models import Subscription
from storytrail.subscriptions.tasks import refresh_due_subscriptions
from tests.support.store_server import HANG


async def test_entitlement_within_its_period_does_not_ask_the_store(
    subscribe, store_server, clock, read_entitlement
):
    await subscribe()
    clock.advance(days=29)

    assert await read_entitlement("isEntitled") == (True,)
    assert store_server.read_count == 1


async def test_trial_converts_after_seven_days(subscribe, clock, read_entitlement):
    subscription = await subscribe(state="trial", days=7)
    subscription.state = "active"
    subscription.expires_at += timedelta(days=30)

    clock.advance(days=7)

    assert await read_entitlement("status", "currentPeriodEnd") == ("active", "2027-02-16T12:00:00Z")


async def test_renewal_extends_the_period(subscribe, clock, read_entitlement):
    (await subscribe()).expires_at += timedelta(days=30)

    clock.advance(days=30)

    assert await read_entitlement("status", "currentPeriodEnd") == ("active", "2027-03-11T12:00:00Z")


async def test_grace_period_keeps_access_until_it_ends(subscribe, clock, read_entitlement):
    (await subscribe()).state = "grace"

    clock.advance(days=40)

    assert await read_entitlement("status", "currentPeriodEnd") == ("active", "2027-02-25T12:00:00Z")


async def test_hold_ends_access(subscribe, clock, read_entitlement):
    (await subscribe()).state = "hold"

    clock.advance(days=30)

    assert await read_entitlement("status", "isEntitled") == ("past_due", False)


async def test_payment_after_a_hold_restores_access_within_an_hour(
    subscribe, context, clock, read_entitlement
):
    subscription = await subscribe(state="hold", days=-1)
    subscription.state = "active"
    subscription.expires_at += timedelta(days=30)
    clock.advance(hours=1)

    await refresh_due_subscriptions(context)

    assert await read_entitlement("isEntitled") == (True,)


async def test_trial_with_renewal_off_keeps_its_status(subscribe, read_entitlement):
    await subscribe(state="trial", days=7, will_renew=False)

    assert await read_entitlement("status", "willRenew") == ("trialing", False)


async def test_scheduled_refresh_notices_a_refund(subscribe, context, clock, read_entitlement, event_bus):
    (await subscribe()).state = "refunded"
    event_bus.published.clear()
    clock.advance(days=1)

    await refresh_due_subscriptions(context)

    assert await read_entitlement("isEntitled") == (False,)
    assert [event.type for _, event in event_bus.published] == ["entitlement_changed"]


async def test_scheduled_refresh_skips_a_recently_read_subscription(subscribe, context, clock, store_server):
    await subscribe(is_acknowledged=True)
    clock.advance(hours=23)

    await refresh_due_subscriptions(context)

    assert store_server.read_count == 1


async def test_refresh_stops_sixty_days_after_expiry(subscribe, factory):
    await subscribe(state="expired", days=-60)

    assert [row.refresh_at for row in await factory.list_rows(Subscription)] == [None]


async def test_refresh_ends_a_subscription_bought_again_by_another_account(
    subscribe, context, clock, factory, read_entitlement
):
    (await subscribe()).account_id = (await factory.create_account()).id
    clock.advance(days=1)

    await refresh_due_subscriptions(context)

    assert await read_entitlement("isEntitled") == (False,)


@pytest.mark.parametrize(("days", "expected_status"), [(1, "active"), (30, "expired")])
async def test_purchase_that_the_store_forgets_runs_to_its_end(
    subscribe, store_server, context, clock, read_entitlement, days, expected_status
):
    await subscribe()
    store_server.subscriptions.clear()
    clock.advance(days=days)

    await refresh_due_subscriptions(context)

    assert await read_entitlement("status") == (expected_status,)


@pytest.mark.parametrize(
    ("will_renew", "days", "is_entitled"), [(True, 36, True), (True, 37, False), (False, 30, False)]
)
async def test_outage_extends_a_renewing_subscription_by_seven_days(
    subscribe, store_server, clock, read_entitlement, will_renew, days, is_entitled
):
    await subscribe(will_renew=will_renew)
    store_server.failures["read"] = 503

    clock.advance(days=days)

    assert await read_entitlement("isEntitled") == (is_entitled,)


async def test_outage_makes_one_request_ask_the_store(subscribe, store_server, clock, read_entitlement):
    await subscribe()
    store_server.failures["read"] = 503
    store_server.read_count = 0
    clock.advance(days=30)

    await asyncio.gather(*(read_entitlement() for _ in range(5)))
    await read_entitlement()

    assert store_server.read_count == 1


async def test_refresh_is_retried_after_an_outage(subscribe, store_server, clock, read_entitlement):
    (await subscribe()).state = "expired"
    store_server.failures["read"] = 503
    clock.advance(days=30)
    await read_entitlement()
    store_server.failures.clear()

    clock.advance(minutes=10)

    assert await read_entitlement("status") == ("expired",)


async def test_store_that_never_answers_keeps_access(
    subscribe, store_server, clock, read_entitlement, monkeypatch
):
    monkeypatch.setattr(entitlement, "REFRESH_TIMEOUT_SECONDS", 0.05)
    await subscribe()
    store_server.failures["read"] = HANG
    clock.advance(days=30)

    assert await read_entitlement("isEntitled") == (True,)


async def test_reply_older_than_the_stored_state_is_ignored(
    subscribe, post_purchase, clock, read_entitlement
):
    subscription = await subscribe(plan="family")
    subscription.plan = "individual"
    clock.advance(seconds=-1)

    await post_purchase(subscription)

    assert await read_entitlement("plan") == ("family",)
