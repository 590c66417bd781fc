from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from storytrail.runtime.context import Context
from storytrail.usage_events.models import UsageEvent, UsageEventName


def record_usage_event(
    context: Context, session: AsyncSession, account_id: UUID, name: UsageEventName
) -> None:
    session.add(UsageEvent(account_id=account_id, name=name, occurred_at=context.clock.now()))
