import asyncio

import pytest

from storytrail.exports.models import Export
from storytrail.exports.tasks import build_export, delete_expired_exports, requeue_pending_exports
from storytrail.runtime.protocols import Event, EventType


@pytest.fixture
def storage(adapters):
    return adapters.file_storage


@pytest.fixture
def create_export(client, context, job_queue):
    async def create_export():
        export_id = (await client.post("/exports")).json()["id"]
        await job_queue.run_pending(context)
        return export_id

    return create_export


async def list_exports(client, field):
    return [item[field] for item in (await client.get("/exports")).json()["items"]]


async def test_export_is_pending_until_its_job_runs(client):
    response = await client.post("/exports")

    assert (response.status_code, response.json()["status"], response.json()["url"]) == (202, "pending", None)


async def test_finished_export_is_announced(create_export, factory, event_bus, account):
    await create_export()

    [export] = await factory.list_rows(Export)
    assert event_bus.published == [(account.id, Event(EventType.EXPORT_CHANGED, export.id))]


async def test_link_expires_with_the_export(create_export, client, clock):
    export_id = await create_export()
    clock.advance(hours=23)

    assert await list_exports(client, "url") == [
        f"https://files.test/exports/storytrail-{export_id}.zip?lifetime=3600"
    ]


async def test_parallel_requests_share_one_pending_export(client):
    responses = await asyncio.gather(client.post("/exports"), client.post("/exports"))

    assert responses[0].json() == responses[1].json()


async def test_three_newest_exports_are_kept(create_export, client, context, clock, storage):
    export_ids = []
    for _ in range(4):
        export_ids.insert(0, await create_export())
        clock.advance(minutes=1)

    await delete_expired_exports(context)

    assert await list_exports(client, "id") == export_ids[:3]
    assert len(storage.files) == 3


async def test_exports_of_another_account_are_not_listed(create_export, client, factory):
    await create_export()
    headers = await factory.create_headers(await factory.create_account())

    assert (await client.get("/exports", headers=headers)).json() == {"items": []}


async def test_export_needs_no_subscription(create_export, client, factory, account):
    await factory.set_subscription(account, status="expired")

    await create_export()

    assert await list_exports(client, "status") == ["ready"]


async def test_export_recovers_when_its_job_was_lost(client, context, job_queue):
    await client.post("/exports")
    job_queue.pending.clear()

    await requeue_pending_exports(context)
    await job_queue.run_pending(context)

    assert await list_exports(client, "status") == ["ready"]


@pytest.mark.parametrize(("failure_count", "expected_status"), [(2, "ready"), (3, "failed")])
async def test_upload_gets_three_attempts(client, context, clock, storage, failure_count, expected_status):
    export_id = (await client.post("/exports")).json()["id"]

    for attempt_index in range(4):
        storage.is_available = attempt_index >= failure_count
        await build_export(context, export_id)
        clock.advance(minutes=2)

    assert await list_exports(client, "status") == [expected_status]


async def test_file_is_removed_a_day_after_the_request_however_late_it_was_built(
    client, context, clock, job_queue, storage, factory
):
    await client.post("/exports")
    clock.advance(hours=23)
    await job_queue.run_pending(context)
    await delete_expired_exports(context)
    assert len(storage.files) == 1

    clock.advance(hours=1)
    await delete_expired_exports(context)

    assert (storage.files, await factory.list_rows(Export)) == ({}, [])


async def test_removal_is_retried_after_a_storage_outage(create_export, context, clock, storage):
    await create_export()
    clock.advance(days=1)

    for storage.is_available in (False, True):
        await delete_expired_exports(context)

    assert storage.files == {}


async def test_account_deleted_during_the_upload_leaves_no_file(
    create_export, client, context, job_queue, storage
):
    write_file = storage.write_file

    async def delete_account_then_write(*args, **kwargs):
        await client.delete("/account")
        await job_queue.run_pending(context)
        await write_file(*args, **kwargs)

    storage.write_file = delete_account_then_write

    await create_export()

    assert storage.files == {}
