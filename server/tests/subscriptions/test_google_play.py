import json
from datetime import timedelta

import pytest

from storytrail.accounts.models import Account
from storytrail.adapters.google_play_replies import parse_purchase
from storytrail.runtime.account_protocols import StoreUnavailableError
from storytrail.subscriptions.tasks import refresh_due_subscriptions
from tests.support.store_replies import build_google_play_reply


@pytest.fixture
def store():
    return "google_play"


async def test_purchase_is_acknowledged(subscribe):
    assert (await subscribe()).is_acknowledged


async def test_failed_acknowledgement_is_retried(subscribe, store_server, context, clock):
    store_server.failures["acknowledge"] = 500
    subscription = await subscribe()
    store_server.failures.clear()
    clock.advance(minutes=10)

    await refresh_due_subscriptions(context)

    assert subscription.is_acknowledged


async def test_redundant_purchase_is_left_for_the_store_to_refund(subscribe):
    await subscribe(plan="family")

    assert not (await subscribe(plan="individual")).is_acknowledged


async def test_pending_purchase_grants_nothing(subscribe, read_entitlement):
    await subscribe(state="pending")

    assert await read_entitlement("status", "isTrialEligible") == (None, True)


async def test_downgrade_replaces_its_predecessor_for_good(subscribe, post_purchase, read_entitlement):
    predecessor = await subscribe(plan="family")
    await subscribe(plan="individual", linked_token=predecessor.token)

    await post_purchase(predecessor)

    assert await read_entitlement("plan") == ("individual",)


async def test_access_token_is_reused_until_it_expires(subscribe, post_purchase, store_server, clock):
    subscription = await subscribe()
    await post_purchase(subscription)
    clock.advance(hours=1)
    await post_purchase(subscription)

    assert len(store_server.access_tokens) == 2


async def test_revoked_access_token_is_replaced(subscribe, post_purchase, store_server):
    subscription = await subscribe()
    store_server.access_tokens.clear()

    assert [(await post_purchase(subscription)).status_code for _ in range(2)] == [503, 200]


async def test_account_deletion_stops_renewals(subscribe, client, context, job_queue):
    subscription = await subscribe()

    await client.delete("/account")
    await job_queue.run_pending(context)

    assert not subscription.will_renew


@pytest.mark.parametrize(("status_code", "expected_account_count"), [(410, 0), (503, 1)])
async def test_only_an_outage_postpones_account_deletion(
    subscribe, store_server, client, context, job_queue, factory, status_code, expected_account_count
):
    await subscribe()
    store_server.failures["cancel"] = status_code

    await client.delete("/account")
    await job_queue.run_pending(context)

    assert len(await factory.list_rows(Account)) == expected_account_count


@pytest.fixture
def reply(store_server):
    return build_google_play_reply(store_server.add_subscription(None, will_renew=False))


def test_deferred_plan_change_keeps_the_current_plan_and_renews(reply, clock):
    next_item = {"productId": "storytrail.individual.monthly", "autoRenewingPlan": {"autoRenewEnabled": True}}
    reply["lineItems"].insert(0, next_item)

    purchase = parse_purchase(json.dumps(reply), "token", clock.now())

    assert (purchase.plan, purchase.will_renew) == ("family", True)


@pytest.mark.parametrize(("state", "expected_status"), [("CANCELED", "expired"), ("PAUSED", "past_due")])
def test_state_after_the_period_grants_nothing(reply, clock, state, expected_status):
    reply["subscriptionState"] = f"SUBSCRIPTION_STATE_{state}"

    assert (
        parse_purchase(json.dumps(reply), "token", clock.now() + timedelta(days=30)).status == expected_status
    )


def test_unknown_state_counts_as_an_outage(reply, clock):
    reply["subscriptionState"] = "SUBSCRIPTION_STATE_UNSPECIFIED"

    with pytest.raises(StoreUnavailableError):
        parse_purchase(json.dumps(reply), "token", clock.now())
