from datetime import timedelta

import structlog
from sqlalchemy import ColumnElement
from sqlmodel import SQLModel, col, delete, exists, func, or_, select

from ourela.core.clock import get_now
from ourela.core.database import open_read_session, open_transaction
from ourela.uploads import storage
from ourela.uploads.models import Upload

UNREFERENCED_RETENTION = timedelta(days=1)

logger = structlog.get_logger()


def _build_referenced_condition() -> ColumnElement[bool]:
    """True for an upload that any foreign key in the schema refers to."""
    return or_(
        *(
            exists().where(foreign_key.parent == Upload.id)
            for table in SQLModel.metadata.tables.values()
            for foreign_key in table.foreign_keys
            if foreign_key.target_fullname == "uploads.id"
        )
    )


async def delete_unreferenced_uploads() -> None:
    async with open_transaction() as session:
        unreferenced_ids = (
            select(Upload.id)
            .where(
                func.coalesce(Upload.released_at, Upload.created_at)
                < get_now() - UNREFERENCED_RETENTION
            )
            .where(~_build_referenced_condition())
            .with_for_update(skip_locked=True)
        )
        statement = delete(Upload).where(col(Upload.id).in_(unreferenced_ids))
        deleted_ids = (await session.exec(statement.returning(col(Upload.id)))).scalars().all()
        for upload_id in deleted_ids:
            storage.mark_pending(upload_id)
    for upload_id in deleted_ids:
        storage.delete_files(upload_id)
        logger.info("unreferenced_upload_deleted", upload_id=str(upload_id))


async def delete_orphaned_files() -> None:
    """Delete the pending files that a rollback or a killed process left without a row."""
    cutoff = (get_now() - UNREFERENCED_RETENTION).timestamp()
    async with open_read_session() as session:
        for upload_id in storage.list_pending_ids(marked_before=cutoff):
            if await session.get(Upload, upload_id):
                storage.clear_pending(upload_id)
            else:
                storage.delete_files(upload_id)
                logger.info("orphaned_upload_deleted", upload_id=str(upload_id))
