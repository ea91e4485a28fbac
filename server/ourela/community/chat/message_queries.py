"""Single messages, and lists across a member's channels: search, files and saved messages."""

from typing import Any, Literal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, bindparam, literal
from sqlmodel import and_, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from ourela.community.chat.access import build_membership_condition, build_unblocked_condition
from ourela.community.chat.channel_queries import CHANNEL_NAME, PEER, build_peer_condition
from ourela.community.chat.member_queries import build_name_condition
from ourela.community.chat.models import Channel, Message, SavedMessage
from ourela.community.chat.nested_columns import (
    MESSAGE_COLUMNS,
    join_message_relations,
)
from ourela.community.chat.schemas import MessageResponse, MessageResult
from ourela.core.pagination import Page, PageQuery
from ourela.core.reads import fetch_all, select_columns
from ourela.core.search import build_search_condition, normalize_search_text
from ourela.members.models import Member
from ourela.uploads.models import Upload

AttachmentKind = Literal["file", "photo", "document"]


class _Match(BaseModel):
    id: UUID
    channel_name: str


# Built once: SQLAlchemy takes longer to hash this statement than PostgreSQL takes to run it.
_MESSAGES = join_message_relations(
    select_columns(*MESSAGE_COLUMNS.values()).select_from(Message)
).where(col(Message.id) == any_(bindparam("message_ids", type_=ARRAY(Uuid))))
_SEARCH_PAGES = PageQuery(_Match, [Message.created_at, Message.id], descending=True)
_SAVED_PAGES = PageQuery(_Match, [SavedMessage.saved_at, Message.id], descending=True)
_HAS_ATTACHMENT = col(Message.attachment_id).is_not(None)
# A scalar subquery is a filter, not a join, so the scan keeps its order and stops at the limit.
_IS_PHOTO = (
    select(col(Upload.width).is_not(None))
    .where(Upload.id == Message.attachment_id)
    .scalar_subquery()
)
_ATTACHMENT_CONDITIONS: dict[AttachmentKind, ColumnElement[bool]] = {
    "file": _HAS_ATTACHMENT,
    "photo": and_(_HAS_ATTACHMENT, _IS_PHOTO),
    "document": and_(_HAS_ATTACHMENT, ~_IS_PHOTO),
}


async def get_message_response(session: AsyncSession, message_id: UUID) -> MessageResponse:
    """The caller authorizes."""
    [message] = await fetch_all(session, MessageResponse, _MESSAGES, message_ids=[message_id])
    return message


async def find_sent_message(
    session: AsyncSession, *, sender_id: UUID, client_message_id: str
) -> MessageResponse | None:
    statement = select(Message.id).filter_by(
        sender_id=sender_id, client_message_id=client_message_id
    )
    message_id = (await session.exec(statement)).first()
    return await get_message_response(session, message_id) if message_id else None


def _select_matches(member_id: UUID) -> Select[Any]:
    return (
        select_columns(Message.id, CHANNEL_NAME.label("channel_name"))
        .join_from(Message, Channel)
        .outerjoin(PEER, build_peer_condition(member_id))
        .where(
            build_membership_condition(member_id),
            ~col(Message.removed),
            build_unblocked_condition(member_id),
        )
    )


async def _load_results(session: AsyncSession, matches: Page[_Match]) -> Page[MessageResult]:
    """A second query, because the joins of a whole message spoil the plan of the first."""
    message_ids = [match.id for match in matches.items]
    messages = await fetch_all(session, MessageResponse, _MESSAGES, message_ids=message_ids)
    message_by_id = {message.id: message for message in messages}
    results = [
        MessageResult(id=match.id, channel_name=match.channel_name, message=message)
        for match in matches.items
        if (message := message_by_id.get(match.id)) and not message.removed
    ]
    return Page(items=results, next_cursor=matches.next_cursor)


async def _list_channel_names(session: AsyncSession, member_id: UUID) -> dict[UUID, str]:
    statement = (
        select(Channel.id, CHANNEL_NAME)
        .outerjoin(PEER, build_peer_condition(member_id))
        .where(build_membership_condition(member_id))
    )
    return {
        channel_id: normalize_search_text(name)
        for channel_id, name in await session.exec(statement)
    }


async def _build_word_condition(
    session: AsyncSession, word: str, channel_names: dict[UUID, str]
) -> ColumnElement[bool]:
    """Match `word` in a message's text and file name, its sender's name or its channel's name."""
    # With the ids as values, PostgreSQL can combine the three indexes; a join prevents that.
    sender_ids = (await session.exec(select(Member.id).where(build_name_condition(word)))).all()
    prefix = f" {normalize_search_text(word)}"
    channel_ids = [key for key, name in channel_names.items() if prefix in f" {name}"]
    return or_(
        build_search_condition(col(Message.search_text), word),
        col(Message.sender_id) == any_(literal(sender_ids, ARRAY(Uuid))),
        col(Message.channel_id) == any_(literal(channel_ids, ARRAY(Uuid))),
    )


async def search_messages(
    session: AsyncSession,
    *,
    member_id: UUID,
    query: str,
    attachment_kind: AttachmentKind | None,
    channel_id: UUID | None,
    cursor: str | None,
    limit: int,
) -> Page[MessageResult]:
    statement = _select_matches(member_id)
    if attachment_kind:
        statement = statement.where(_ATTACHMENT_CONDITIONS[attachment_kind])
    if channel_id:
        statement = statement.where(col(Message.channel_id) == channel_id)
    channel_names = (
        await _list_channel_names(session, member_id) if query and not channel_id else {}
    )
    for word in sorted(set(query.split())):
        statement = statement.where(await _build_word_condition(session, word, channel_names))
    matches = await _SEARCH_PAGES.fetch_page(session, statement, cursor=cursor, limit=limit)
    return await _load_results(session, matches)


async def list_saved_messages(
    session: AsyncSession, *, member_id: UUID, cursor: str | None, limit: int
) -> Page[MessageResult]:
    statement = (
        _select_matches(member_id)
        .join(SavedMessage, col(SavedMessage.message_id) == Message.id)
        .where(col(SavedMessage.member_id) == member_id)
    )
    matches = await _SAVED_PAGES.fetch_page(session, statement, cursor=cursor, limit=limit)
    return await _load_results(session, matches)
