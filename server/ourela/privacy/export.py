"""A streamed ZIP of a member's records, as JSON, and files."""

from collections.abc import AsyncIterable, AsyncIterator
from contextlib import suppress
from pathlib import Path, PurePosixPath
from stat import S_IFREG
from typing import Any
from uuid import UUID

import aiofiles
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Table
from sqlmodel import SQLModel, col, select
from sqlmodel.sql.expression import Select
from stream_zip import ZIP_AUTO, AsyncMemberFile, async_stream_zip

from ourela.accounts.queries import get_profile
from ourela.community.moderation.models import Report
from ourela.community.privacy import export_messages
from ourela.core.clock import get_now
from ourela.core.database import open_read_session
from ourela.core.errors import RuleError
from ourela.core.reads import select_columns
from ourela.uploads import storage
from ourela.uploads.models import Upload
from ourela.uploads.service import sanitize_earlier_upload

# Credentials, and bookkeeping that says nothing about the member.
EXCLUDED_TABLES = {"login_sessions", "one_time_codes", "outgoing_mail"}
EXCLUDED_COLUMNS = {
    "link_token",
    "member_id",
    "name_key",
    "push_token",
    "request_digest",
    "search_text",
    "source_sale_id",
}
# The limit of common file systems.
MAX_FILE_NAME_BYTES = 255
CHUNK_SIZE = 1024 * 1024
FILE_MODE = S_IFREG | 0o600


def _build_ownership_condition(table: Table, member_id: UUID) -> ColumnElement[bool] | None:
    """Match the rows that have the member's `member_id`, or whose parent row has it."""
    cascading_keys = [key for key in table.foreign_keys if key.ondelete == "CASCADE"]
    if any(key.parent.name == "member_id" for key in cascading_keys):
        return table.c.member_id == member_id
    for key in cascading_keys:
        parent_condition = _build_ownership_condition(key.column.table, member_id)
        if parent_condition is not None:
            return key.parent.in_(select_columns(key.column).where(parent_condition))
    return None


def _select_exported_columns(table: Table) -> Select[Any]:
    return select_columns(
        *(column for column in table.columns if column.name not in EXCLUDED_COLUMNS)
    )


def _build_record_statements(member_id: UUID) -> dict[str, Select[Any]]:
    statements = {
        table.name: _select_exported_columns(table).where(condition)
        for table in SQLModel.metadata.sorted_tables
        if table.name not in EXCLUDED_TABLES
        and (condition := _build_ownership_condition(table, member_id)) is not None
    }
    # The copy of a reported message is another member's text, so it stays out.
    statements["reports"] = select_columns(
        Report.id, Report.reason, Report.note, Report.message_id, Report.created_at
    ).where(col(Report.reporter_id) == member_id)
    return statements


def shorten_file_name(name: str) -> str:
    """Cut the stem of `name` to fit MAX_FILE_NAME_BYTES in UTF-8."""
    suffix = PurePosixPath(name).suffix[:16]
    stem = name.removesuffix(suffix).encode()[: MAX_FILE_NAME_BYTES - len(suffix.encode())]
    return stem.decode(errors="ignore") + suffix


def _build_json_entry(name: str, content: object) -> AsyncMemberFile:
    data = to_json(content, indent=2)

    async def read_chunks() -> AsyncIterator[bytes]:
        yield data

    return f"{name}.json", get_now(), FILE_MODE, ZIP_AUTO(len(data), level=6), read_chunks()


async def _read_file_chunks(path: Path) -> AsyncIterator[bytes]:
    async with aiofiles.open(path, "rb") as file:
        while chunk := await file.read(CHUNK_SIZE):
            yield chunk


async def _generate_entries(member_id: UUID) -> AsyncIterator[AsyncMemberFile]:
    """No connection is held across a `yield`, which waits for the client."""
    async with open_read_session() as session:
        profile = await get_profile(session, member_id)
        messages = await export_messages(session, member_id)
        uploads = (await session.exec(select(Upload).filter_by(member_id=member_id))).all()
    yield _build_json_entry("profile", profile)
    yield _build_json_entry("messages", messages)
    for name, statement in _build_record_statements(member_id).items():
        async with open_read_session() as session:
            rows: Any = (await session.exec(statement)).all()
        if rows:
            yield _build_json_entry(name, [row._asdict() for row in rows])
    for upload in uploads:
        # A file that cannot be cleaned is still hers, so it is exported as stored.
        with suppress(RuleError):
            await sanitize_earlier_upload(upload)
        path = storage.get_file_path(upload.id)
        if path.exists():
            name = f"files/{upload.id}/{shorten_file_name(upload.name)}"
            method = ZIP_AUTO(path.stat().st_size, level=0)
            yield name, upload.created_at, FILE_MODE, method, _read_file_chunks(path)


def stream_export_archive(member_id: UUID) -> AsyncIterable[bytes]:
    return async_stream_zip(_generate_entries(member_id))
