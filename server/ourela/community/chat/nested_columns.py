"""Columns that load the nested models of a response from joined tables."""

from collections.abc import Callable
from typing import Any

from sqlalchemy import ColumnElement, Text, any_, cast, literal_column
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Bundle, aliased
from sqlmodel import case, col, func, select
from sqlmodel.sql.expression import Select

from ourela.community.chat.models import Block, Message
from ourela.community.chat.schemas import MessageResponse
from ourela.core.reads import MEMBER_ID
from ourela.members.models import Member
from ourela.uploads.models import Upload
from ourela.uploads.schemas import UploadResponse
from ourela.uploads.urls import build_url_column


class NestedColumn(Bundle[Any]):
    """Loads `columns` as one dictionary, or as None when an outer join left `id` NULL."""

    def __init__(self, name: str, /, **columns: Any) -> None:
        super().__init__(name, *columns.values())
        self._field_names = list(columns)

    def create_row_processor(self, query: Any, procs: Any, labels: Any) -> Callable[[Any], Any]:
        def read_fields(row: Any) -> Any:
            fields = {name: read(row) for name, read in zip(self._field_names, procs, strict=True)}
            return fields if fields["id"] else None

        return read_fields


def build_member_column(name: str, member: type[Member]) -> NestedColumn:
    """MemberSummary."""
    avatar_url = build_url_column(member.avatar_id).label(None)
    return NestedColumn(name, id=member.id, display_name=member.display_name, avatar_url=avatar_url)


def build_upload_column(name: str, upload: type[Upload]) -> NestedColumn:
    """UploadResponse."""
    return NestedColumn(
        name, **{field: getattr(upload, field) for field in UploadResponse.model_fields}
    )


def build_mentioned_usernames_column() -> ColumnElement[Any]:
    member = aliased(Member)
    usernames = (
        select(member.username).where(member.id == any_(col(Message.mentions))).correlate(Message)
    )
    return case(
        (
            func.cardinality(Message.mentions) > literal_column("0"),
            func.array(usernames.scalar_subquery()),
        ),
        else_=literal_column("'{}'"),
    )


def _build_reactions_column() -> ColumnElement[Any]:
    """The reactions of those whom MEMBER_ID has not blocked."""
    blocked_ids = select(cast(Block.blocked_member_id, Text)).where(Block.member_id == MEMBER_ID)
    blocked_keys = func.array(blocked_ids.correlate(None).scalar_subquery())
    return col(Message.reactions).op("-", return_type=JSONB)(blocked_keys)


_SENDER = aliased(Member)
_ORIGINAL, _ORIGINAL_SENDER, _ORIGINAL_UPLOAD = aliased(Message), aliased(Member), aliased(Upload)
_JOINED_COLUMNS = {
    "sender": build_member_column("sender", _SENDER),
    "mentioned_usernames": build_mentioned_usernames_column().label("mentioned_usernames"),
    "attachment": build_upload_column("attachment", Upload),
    "reactions": _build_reactions_column().label("reactions"),
    "reply_to": NestedColumn(
        "reply_to",
        id=_ORIGINAL.id,
        sequence=_ORIGINAL.sequence,
        sender_id=_ORIGINAL.sender_id,
        sender_name=_ORIGINAL_SENDER.display_name,
        text=_ORIGINAL.text,
        attachment=build_upload_column("attachment", _ORIGINAL_UPLOAD),
        removed=_ORIGINAL.removed,
    ),
}
# MessageResponse, by field name, as MEMBER_ID sees it. These need `join_message_relations`.
MESSAGE_COLUMNS = {
    name: _JOINED_COLUMNS[name] if name in _JOINED_COLUMNS else getattr(Message, name)
    for name in MessageResponse.model_fields
}


def join_message_relations(statement: Select[Any]) -> Select[Any]:
    return (
        statement.outerjoin(_SENDER, col(_SENDER.id) == Message.sender_id)
        .outerjoin(Upload, col(Upload.id) == Message.attachment_id)
        .outerjoin(_ORIGINAL, col(_ORIGINAL.id) == Message.reply_to_id)
        .outerjoin(_ORIGINAL_SENDER, col(_ORIGINAL_SENDER.id) == _ORIGINAL.sender_id)
        .outerjoin(_ORIGINAL_UPLOAD, col(_ORIGINAL_UPLOAD.id) == _ORIGINAL.attachment_id)
    )
