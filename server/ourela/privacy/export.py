"""A ZIP of a member's records, as JSON, and files."""

from collections.abc import Sequence
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import Any
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from anyio import to_thread
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Table
from sqlmodel import SQLModel, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.community.chat.privacy import export_messages
from ourela.core.reads import select_columns
from ourela.core.untyped_rows import fetch_rows
from ourela.members.service import build_member_response
from ourela.uploads import storage
from ourela.uploads.models import Upload

# Credentials, and bookkeeping that says nothing about the member.
EXCLUDED_TABLES = {"login_sessions", "one_time_codes", "outgoing_mail"}
EXCLUDED_COLUMNS = {"member_id", "name_key", "request_digest", "search_text"}


def _build_ownership_condition(table: Table, member_id: UUID) -> ColumnElement[bool] | None:
    """Match the rows that have the member's `member_id`, or that hang from such a row."""
    cascading_keys = [key for key in table.foreign_keys if key.ondelete == "CASCADE"]
    if any(key.parent.name == "member_id" for key in cascading_keys):
        return table.c.member_id == member_id
    for key in cascading_keys:
        parent_condition = _build_ownership_condition(key.column.table, member_id)
        if parent_condition is not None:
            return key.parent.in_(select_columns(key.column).where(parent_condition))
    return None


async def _collect_records(session: AsyncSession, member_id: UUID) -> dict[str, Any]:
    records: dict[str, Any] = {
        "profile": await build_member_response(session, member_id),
        "messages": await export_messages(session, member_id),
    }
    for table in SQLModel.metadata.sorted_tables:
        condition = _build_ownership_condition(table, member_id)
        if condition is None or table.name in EXCLUDED_TABLES:
            continue
        columns = [column for column in table.columns if column.name not in EXCLUDED_COLUMNS]
        if rows := await fetch_rows(session, select_columns(*columns).where(condition)):
            records[table.name] = rows
    return records


def _write_archive(records: dict[str, Any], uploads: Sequence[Upload]) -> Path:
    with NamedTemporaryFile(suffix=".zip", delete=False) as file, ZipFile(file, "w") as archive:
        for name, content in records.items():
            archive.writestr(f"{name}.json", to_json(content, indent=2), ZIP_DEFLATED)
        for upload in uploads:
            path = storage.get_file_path(upload.id)
            if path.exists():
                archive.write(path, f"files/{upload.id}/{upload.name}", ZIP_STORED)
    return Path(file.name)


async def create_export_archive(session: AsyncSession, member_id: UUID) -> Path:
    """Return the path of a temporary file, which the caller deletes."""
    records = await _collect_records(session, member_id)
    uploads = (await session.exec(select(Upload).filter_by(member_id=member_id))).all()
    return await to_thread.run_sync(_write_archive, records, uploads)
