from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import SQLModel, col, delete, exists, or_, select

from ourela.core.clock import get_now
from ourela.core.database import open_read_session, open_transaction
from ourela.core.settings import get_settings
from ourela.uploads import storage
from ourela.uploads.models import Upload

UNREFERENCED_RETENTION = timedelta(days=1)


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
            .where(col(Upload.created_at) < get_now() - UNREFERENCED_RETENTION)
            .where(~_build_referenced_condition())
            .with_for_update(skip_locked=True)
        )
        statement = delete(Upload).where(col(Upload.id).in_(unreferenced_ids))
        deleted_ids = (await session.exec(statement.returning(col(Upload.id)))).scalars().all()
    for upload_id in deleted_ids:
        storage.delete_files(upload_id)


async def delete_orphaned_files() -> None:
    """Delete files that have no row, which a rollback or a killed process leaves behind."""
    cutoff = (get_now() - UNREFERENCED_RETENTION).timestamp()
    async with open_read_session() as session:
        stored_ids = set((await session.exec(select(Upload.id))).all())
    for path in get_settings().upload_directory.glob("[0-9a-f][0-9a-f]/" + "[0-9a-f]" * 32):
        upload_id = UUID(path.name)
        if upload_id not in stored_ids and path.stat().st_mtime < cutoff:
            storage.delete_files(upload_id)
