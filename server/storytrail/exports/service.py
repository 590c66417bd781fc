"""Requests, lists and deletes exports."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from storytrail.accounts.service import lock_account
from storytrail.exports.models import Export, ExportStatus
from storytrail.exports.schemas import ExportResponse
from storytrail.runtime.account_protocols import FileStorageUnavailableError
from storytrail.runtime.context import Context
from storytrail.usage_events.models import UsageEventName
from storytrail.usage_events.service import record_usage_event

logger = structlog.get_logger()

# Counted from the request, so data that the adult deletes afterwards is in no archive a day later.
EXPORT_LIFETIME = timedelta(days=1)
MAX_EXPORTS_PER_ACCOUNT = 3


async def _read_current_exports(session: AsyncSession, account_id: UUID, now: datetime) -> Sequence[Export]:
    result = await session.exec(
        select(Export)
        .where(Export.account_id == account_id, Export.expires_at > now)
        .order_by(col(Export.created_at).desc())
    )
    return result.all()


async def request_export(context: Context, account_id: UUID) -> ExportResponse:
    """Return the pending export if there is one. A new export displaces the oldest beyond the limit."""
    now = context.clock.now()
    async with context.database.begin() as session:
        await lock_account(session, account_id)
        exports = await _read_current_exports(session, account_id, now)
        export = next((export for export in exports if export.status == ExportStatus.PENDING), None)
        if export is None:
            for displaced_export in exports[MAX_EXPORTS_PER_ACCOUNT - 1 :]:
                displaced_export.expires_at = now
            export = Export(
                account_id=account_id, attempt_at=now, created_at=now, expires_at=now + EXPORT_LIFETIME
            )
            session.add(export)
            record_usage_event(context, session, account_id, UsageEventName.EXPORT_REQUESTED)
    await context.adapters.job_queue.enqueue("build_export", export_id=str(export.id))
    return ExportResponse.model_validate(export)


async def list_exports(context: Context, account_id: UUID) -> list[ExportResponse]:
    now = context.clock.now()
    async with context.database.read() as session:
        exports = await _read_current_exports(session, account_id, now)
    return [await _build_response(context, export, now) for export in exports]


async def _build_response(context: Context, export: Export, now: datetime) -> ExportResponse:
    response = ExportResponse.model_validate(export)
    if export.status == ExportStatus.READY:
        response.url = await context.adapters.file_storage.create_download_url(
            export.file_key, lifetime=export.expires_at - now
        )
    return response


async def delete_exports(context: Context, exports: Sequence[Export]) -> None:
    """Delete each file, then its row. After a storage failure the remaining rows stay for a retry."""
    for export in exports:
        try:
            await context.adapters.file_storage.delete_file(export.file_key)
        except FileStorageUnavailableError as error:
            logger.warning("export_deletion_failed", export_id=str(export.id), detail=error.detail)
            return
        async with context.database.begin() as session:
            await session.exec(delete(Export).where(col(Export.id) == export.id))
