from storytrail.usage_events.models import UsageEvent, UsageEventName
from storytrail.usage_events.tasks import delete_old_usage_events


async def test_events_are_deleted_after_thirteen_months(context, factory, account, clock):
    for name in (UsageEventName.SIGNED_IN, UsageEventName.STORY_CREATED):
        await factory.save(UsageEvent(account_id=account.id, name=name, occurred_at=clock.now()))
        clock.advance(days=1)
    clock.advance(days=391)

    await delete_old_usage_events(context)

    assert [event.name for event in await factory.list_rows(UsageEvent)] == ["story_created"]
