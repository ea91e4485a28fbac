"""MessageResponse as JSON that PostgreSQL builds, for the lists of messages.

These are the most requested lists, and PostgreSQL serializes them several times faster than Python.
A test compares the result with the schema.
"""

from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, Text, literal_column
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import aliased
from sqlmodel import case, cast, func, select

from ourela.community.chat.models import Message
from ourela.community.chat.nested_columns import MESSAGE_COLUMNS
from ourela.core.reads import select_columns
from ourela.members.models import Member
from ourela.uploads.models import Upload
from ourela.uploads.schemas import UploadResponse
from ourela.uploads.urls import build_url_column


def build_json(**fields: Any) -> ColumnElement[Any]:
    """Compact JSON of the enclosing select's columns; `json_build_object` would add spaces."""
    columns = (value.label(to_camel(name)) for name, value in fields.items())
    row = select_columns(*columns).correlate_except(None).subquery()
    return select(func.row_to_json(row.table_valued())).scalar_subquery()


def build_page_json(item: Any, ordering: Any, **fields: Any) -> ColumnElement[str]:
    """Aggregate `item` into the text of a page that also has `fields`."""
    items = func.coalesce(
        func.json_agg(aggregate_order_by(item, ordering)), func.json_build_array()
    )
    arguments: list[Any] = []
    for name, value in {"items": items, **fields}.items():
        arguments += [literal_column(f"'{to_camel(name)}'"), value]
    return cast(func.json_build_object(*arguments), Text)


def _format_timestamp(timestamp: Any) -> ColumnElement[Any]:
    """Pydantic's format, with `Z`. Every database session is in UTC."""
    return func.to_char(timestamp, literal_column("""'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'"""))


def _build_lookup(value: Any, table: Any, record_id: Any) -> ColumnElement[Any]:
    """`value` from the row of `table` with `record_id`. A NULL `record_id` costs no lookup."""
    row = select_columns(value).where(table.id == record_id).correlate_except(table)
    return case((record_id.is_not(None), row.scalar_subquery()))


def _build_sender_json() -> ColumnElement[Any]:
    sender = aliased(Member)
    avatar_url = build_url_column(sender.avatar_id)
    summary = build_json(id=sender.id, display_name=sender.display_name, avatar_url=avatar_url)
    return _build_lookup(summary, sender, Message.sender_id)


def _build_upload_json(upload_id: Any) -> ColumnElement[Any]:
    upload = aliased(Upload)
    columns = {name: getattr(upload, name) for name in UploadResponse.model_fields}
    return _build_lookup(build_json(url=build_url_column(upload.id), **columns), upload, upload_id)


def _build_reply_preview_json() -> ColumnElement[Any]:
    original, sender = aliased(Message), aliased(Member)
    preview = build_json(
        id=original.id,
        sequence=original.sequence,
        sender_id=original.sender_id,
        sender_name=_build_lookup(sender.display_name, sender, original.sender_id),
        text=original.text,
        attachment=_build_upload_json(original.attachment_id),
        removed=original.removed,
    )
    return _build_lookup(preview, original, Message.reply_to_id)


MESSAGE_JSON = build_json(
    **MESSAGE_COLUMNS
    | {
        "sender": _build_sender_json(),
        "attachment": _build_upload_json(Message.attachment_id),
        "reply_to": _build_reply_preview_json(),
        "created_at": _format_timestamp(Message.created_at),
        "edited_at": _format_timestamp(Message.edited_at),
    }
)
