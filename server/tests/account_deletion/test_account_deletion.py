import pytest
from sqlmodel import SQLModel, func, select

from storytrail.account_deletion.tasks import purge_account, requeue_deleted_accounts
from storytrail.accounts.models import Account
from storytrail.exports.tasks import delete_expired_exports
from storytrail.profiles.models import LevelChange
from storytrail.stories.models import NodeDraft, StoryPracticeWord
from storytrail.subscriptions.models import Subscription


@pytest.fixture
def count_rows(context):
    async def count_rows():
        async with context.database.read() as session:
            tables = SQLModel.metadata.tables.items()
            return {
                name: await session.scalar(select(func.count()).select_from(table)) for name, table in tables
            }

    return count_rows


@pytest.fixture
def fill_account(factory, client, context, job_queue):
    """Give the account a row in every table, and a file."""

    async def fill_account(account):
        profile = await factory.create_profile(account)
        story = await factory.create_story(profile)
        word = await factory.create_word(profile)
        await factory.create_quiz(story)
        await factory.create_reading_session(story)
        await factory.save(StoryPracticeWord(story_id=story.id, practice_word_id=word.id))
        await factory.save(
            NodeDraft(story_id=story.id, input_hash="hash", status="ready", started_at=factory.now)
        )
        level_change = {"sequence_number": 1, "from_lexile": 450, "to_lexile": 500, "reason": "auto"}
        await factory.save(LevelChange(profile_id=profile.id, at=factory.now, **level_change))
        await client.post("/auth/code", json={"email": account.email})
        await client.post("/exports", headers=await factory.create_headers(account))
        await job_queue.run_pending(context)

    return fill_account


@pytest.fixture
def run_sweep(context, job_queue):
    async def run_sweep():
        await requeue_deleted_accounts(context)
        await job_queue.run_pending(context)

    return run_sweep


async def test_deletion_revokes_every_token_at_once(client, factory, account):
    other_device_headers = await factory.create_headers(account)

    assert (await client.delete("/account")).status_code == 204

    assert (await client.get("/profiles")).status_code == 401
    assert (await client.get("/profiles", headers=other_device_headers)).status_code == 401


async def test_deletion_leaves_no_row_and_no_file(
    client, context, job_queue, adapters, account, fill_account, count_rows
):
    await fill_account(account)
    assert [name for name, row_count in (await count_rows()).items() if row_count == 0] == []
    assert adapters.file_storage.files

    await client.delete("/account")
    await job_queue.run_pending(context)

    assert [name for name, row_count in (await count_rows()).items() if row_count > 0] == []
    assert adapters.file_storage.files == {}


async def test_deletion_keeps_other_accounts(client, factory, adapters, fill_account, count_rows, run_sweep):
    other_account = await factory.create_account()
    await factory.set_subscription(other_account)
    await fill_account(other_account)

    await client.delete("/account")
    await run_sweep()

    assert [name for name, row_count in (await count_rows()).items() if row_count == 0] == []
    assert len(adapters.file_storage.files) == 1


async def test_purge_ignores_a_live_account(context, factory, account):
    await purge_account(context, str(account.id))

    assert len(await factory.list_rows(Account)) == 1


async def test_sweep_finishes_a_deletion_whose_job_was_lost(client, job_queue, factory, run_sweep):
    await client.delete("/account")
    job_queue.pending.clear()

    await run_sweep()

    assert await factory.list_rows(Account) == []


async def test_removal_waits_for_the_cancellation(client, adapters, factory, run_sweep):
    [subscription] = await factory.list_rows(Subscription)
    adapters.purchase_verifier.is_available = False
    await client.delete("/account")
    await run_sweep()
    assert len(await factory.list_rows(Account)) == 1

    adapters.purchase_verifier.is_available = True
    await run_sweep()

    assert adapters.purchase_verifier.canceled_ids == [subscription.external_id]
    assert await factory.list_rows(Account) == []


async def test_data_is_removed_after_seven_days_if_the_store_never_answers(
    client, adapters, factory, clock, run_sweep
):
    adapters.purchase_verifier.is_available = False
    await client.delete("/account")
    clock.advance(days=7)

    await run_sweep()

    assert await factory.list_rows(Account) == []


async def test_storage_outage_delays_only_the_file(
    client, context, adapters, factory, account, fill_account, run_sweep
):
    await fill_account(account)
    adapters.file_storage.is_available = False
    await client.delete("/account")
    await run_sweep()
    assert await factory.list_rows(Account) == []

    adapters.file_storage.is_available = True
    await delete_expired_exports(context)

    assert adapters.file_storage.files == {}


@pytest.mark.parametrize("is_purged", [False, True])
async def test_signing_up_again_starts_empty(client, adapters, account, profile, run_sweep, is_purged):
    await client.delete("/account")
    if is_purged:
        await run_sweep()

    await client.post("/auth/code", json={"email": account.email})
    response = await client.post(
        "/auth/verify", json={"email": account.email, "code": adapters.mailer.last_code}
    )
    client.headers["Authorization"] = f"Bearer {response.json()['token']}"
    await run_sweep()

    assert (await client.get("/profiles")).json()["items"] == []
    assert (await client.get("/entitlement")).json()["status"] is None
