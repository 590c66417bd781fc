import asyncio
from datetime import timedelta
from uuid import UUID

import structlog
from sqlmodel import col, or_, select, update

from storytrail.exports.archive import build_archive
from storytrail.exports.family_data import read_family_data
from storytrail.exports.models import Export, ExportStatus
from storytrail.exports.service import delete_exports
from storytrail.runtime.account_protocols import FileStorageUnavailableError
from storytrail.runtime.context import Context
from storytrail.runtime.jobs import Job
from storytrail.runtime.protocols import Event, EventType

logger = structlog.get_logger()

MAX_ATTEMPT_COUNT = 3
ATTEMPT_INTERVAL = timedelta(minutes=2)


async def build_export(context: Context, export_id: str) -> None:
    """An attempt that fails or is killed leaves the export pending for requeue_pending_exports."""
    export = await _claim_export(context, UUID(export_id))
    if export is None or export.account_id is None:
        return
    if export.attempt_count > MAX_ATTEMPT_COUNT:
        await _finish_export(context, export, ExportStatus.FAILED)
        return
    async with context.database.read() as session:
        family_data = await read_family_data(session, export.account_id)
    content = await asyncio.to_thread(build_archive, family_data)
    try:
        await context.adapters.file_storage.write_file(
            export.file_key, content, content_type="application/zip"
        )
    except FileStorageUnavailableError as error:
        logger.warning("export_upload_failed", export_id=export_id, detail=error.detail)
        return
    await _finish_export(context, export, ExportStatus.READY)


async def _claim_export(context: Context, export_id: UUID) -> Export | None:
    now = context.clock.now()
    async with context.database.begin() as session:
        return await session.scalar(
            update(Export)
            .where(
                col(Export.id) == export_id,
                col(Export.status) == ExportStatus.PENDING,
                col(Export.attempt_at) <= now,
            )
            .values(attempt_at=now + ATTEMPT_INTERVAL, attempt_count=Export.attempt_count + 1)
            .returning(Export)
        )


async def _finish_export(context: Context, export: Export, status: ExportStatus) -> None:
    async with context.database.begin() as session:
        account_id = await session.scalar(
            update(Export)
            .where(col(Export.id) == export.id)
            .values(status=status)
            .returning(col(Export.account_id))
        )
    if account_id is None:
        # The export or its account was deleted during the upload.
        await delete_exports(context, [export])
    else:
        await context.adapters.event_bus.publish(account_id, Event(EventType.EXPORT_CHANGED, export.id))


async def requeue_pending_exports(context: Context) -> None:
    async with context.database.read() as session:
        export_ids = await session.exec(
            select(Export.id).where(
                Export.status == ExportStatus.PENDING, Export.attempt_at <= context.clock.now()
            )
        )
    for export_id in export_ids:
        await context.adapters.job_queue.enqueue("build_export", export_id=str(export_id))


async def delete_expired_exports(context: Context) -> None:
    is_expired = or_(Export.expires_at <= context.clock.now(), col(Export.account_id).is_(None))
    async with context.database.read() as session:
        exports = (await session.exec(select(Export).where(is_expired))).all()
    await delete_exports(context, exports)


JOBS = [
    Job(build_export),
    Job(requeue_pending_exports, interval_minutes=1),
    Job(delete_expired_exports, interval_minutes=1),
]
