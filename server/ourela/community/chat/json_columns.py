"""SQL expressions that build chat's response schemas as JSON."""

from typing import Any

from sqlalchemy import ColumnElement
from sqlalchemy.orm import aliased
from sqlmodel import case

from ourela.community.chat.models import Message
from ourela.core.reads import select_columns
from ourela.core.sql_json import build_json, format_timestamp
from ourela.members.models import Member
from ourela.uploads.models import Upload
from ourela.uploads.urls import build_url_column


def _look_up(value: Any, table: Any, record_id: Any) -> ColumnElement[Any]:
    """`value` from the row of `table` with `record_id`. A NULL `record_id` costs no lookup."""
    row = select_columns(value).where(table.id == record_id).correlate_except(table)
    return case((record_id.is_not(None), row.scalar_subquery()))


def build_member_json(member_id: Any) -> ColumnElement[Any]:
    """MemberSummary."""
    member = aliased(Member)
    summary = build_json(
        id=member.id,
        display_name=member.display_name,
        avatar_url=build_url_column(member.avatar_id),
    )
    return _look_up(summary, member, member_id)


def build_upload_json(upload_id: Any) -> ColumnElement[Any]:
    """UploadResponse."""
    upload = aliased(Upload)
    response = build_json(
        id=upload.id,
        url=build_url_column(upload.id),
        name=upload.name,
        mime=upload.mime,
        size=upload.size,
        width=upload.width,
        height=upload.height,
    )
    return _look_up(response, upload, upload_id)


def _build_quote_json(message_id: Any) -> ColumnElement[Any]:
    """QuotedMessage."""
    quoted, sender = aliased(Message), aliased(Member)
    quote = build_json(
        id=quoted.id,
        sequence=quoted.sequence,
        sender_id=quoted.sender_id,
        sender_name=_look_up(sender.display_name, sender, quoted.sender_id),
        text=quoted.text,
        attachment=build_upload_json(quoted.attachment_id),
        removed=quoted.removed,
    )
    return _look_up(quote, quoted, message_id)


def build_message_json(message: Any) -> ColumnElement[Any]:
    """MessageResponse, from the Message model or from columns of the same names."""
    return build_json(
        id=message.id,
        channel_id=message.channel_id,
        client_message_id=message.client_message_id,
        sequence=message.sequence,
        revision=message.revision,
        sender_id=message.sender_id,
        sender=build_member_json(message.sender_id),
        text=message.text,
        mentions=message.mentions,
        attachment=build_upload_json(message.attachment_id),
        reply_to_id=message.reply_to_id,
        reply_to=_build_quote_json(message.reply_to_id),
        reactions=message.reactions,
        created_at=format_timestamp(message.created_at),
        edited_at=format_timestamp(message.edited_at),
        removed=message.removed,
    )


MESSAGE_JSON = build_message_json(Message)
