"""Lists of messages across a member's channels: search, files and saved messages."""

from collections.abc import Callable
from functools import lru_cache
from typing import Any, Literal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ARRAY, ColumnElement, Text, Uuid, any_, bindparam, null
from sqlmodel import and_, cast, col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from ourela.community.chat.access import (
    CHANNEL_ID,
    build_membership_condition,
    build_unblocked_condition,
)
from ourela.community.chat.channel_queries import CHANNEL_NAME, PEER, build_peer_condition
from ourela.community.chat.models import Channel, Message, SavedMessage
from ourela.community.chat.sql_json import MESSAGE_JSON, build_json, build_page_json
from ourela.core.pagination import PageQuery
from ourela.core.reads import MEMBER_ID, fetch_all, select_columns
from ourela.core.search import build_search_pattern, normalize_search_text
from ourela.members.models import Member
from ourela.uploads.models import Upload

AttachmentKind = Literal["file", "photo", "document"]


class _Match(BaseModel):
    id: UUID


class _Name(BaseModel):
    """The name of a channel or of a member."""

    channel_id: UUID | None
    member_id: UUID | None
    name: str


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
# The ways in which a word matches, each a function of a parameter's name. With the ids as values,
# PostgreSQL can combine the three indexes; a join prevents that.
_WORD_CONDITIONS: dict[str, Callable[[str], ColumnElement[bool]]] = {
    "pattern": lambda name: col(Message.search_text).like(bindparam(name)),
    "sender_ids": lambda name: col(Message.sender_id) == any_(bindparam(name, type_=ARRAY(Uuid))),
    "channel_ids": lambda name: col(Message.channel_id) == any_(bindparam(name, type_=ARRAY(Uuid))),
}
_MATCHES = (
    select_columns(Message.id)
    .join_from(Message, Channel)
    .where(
        build_membership_condition(MEMBER_ID),
        ~col(Message.removed),
        build_unblocked_condition(MEMBER_ID),
    )
)
_SAVED_MATCHES = _MATCHES.join(SavedMessage, col(SavedMessage.message_id) == Message.id).where(
    col(SavedMessage.member_id) == MEMBER_ID
)
_NAMES: Any = (
    select_columns(
        col(Channel.id).label("channel_id"), null().label("member_id"), CHANNEL_NAME.label("name")
    )
    .outerjoin(PEER, build_peer_condition(MEMBER_ID))
    .where(build_membership_condition(MEMBER_ID))
    .union_all(
        select_columns(null(), Member.id, Member.search_text).where(
            col(Member.search_text).like(any_(bindparam("patterns", type_=ARRAY(Text))))
        )
    )
)


def _select_page_json() -> Select[Any]:
    message_ids = bindparam("message_ids", type_=ARRAY(Uuid))
    result = build_json(id=Message.id, channel_name=CHANNEL_NAME, message=MESSAGE_JSON)
    page = build_page_json(
        result,
        func.array_position(message_ids, Message.id),
        next_cursor=cast(bindparam("next_cursor"), Text),
    )
    return (
        select_columns(page)
        .join_from(Message, Channel)
        .outerjoin(PEER, build_peer_condition(MEMBER_ID))
        .where(col(Message.id) == any_(message_ids), ~col(Message.removed))
    )


_PAGE_JSON = _select_page_json()


async def _fetch_page_json(
    session: AsyncSession,
    pages: PageQuery[_Match],
    statement: Select[Any],
    *,
    member_id: UUID,
    cursor: str | None,
    limit: int,
    **match_parameters: Any,
) -> str:
    """Return a serialized page of MessageResult. Finding and loading have separate plans."""
    matches = await pages.fetch_page(
        session, statement, cursor=cursor, limit=limit, member_id=member_id, **match_parameters
    )
    parameters = {
        "member_id": member_id,
        "message_ids": [match.id for match in matches.items],
        "next_cursor": matches.next_cursor,
    }
    page: str = (await session.exec(_PAGE_JSON, params=parameters)).one()[0]
    return page


@lru_cache(maxsize=256)
def _select_matches(
    attachment_kind: AttachmentKind | None,
    has_channel: bool,
    word_keys: tuple[tuple[str, ...], ...],
) -> Select[Any]:
    """`word_keys` has each word's keys of `_WORD_CONDITIONS`, bound as `<key>_<index>`."""
    statement = _MATCHES
    if attachment_kind:
        statement = statement.where(_ATTACHMENT_CONDITIONS[attachment_kind])
    if has_channel:
        statement = statement.where(col(Message.channel_id) == CHANNEL_ID)
    for index, keys in enumerate(word_keys):
        statement = statement.where(or_(*(_WORD_CONDITIONS[key](f"{key}_{index}") for key in keys)))
    return statement


async def _resolve_words(
    session: AsyncSession, member_id: UUID, words: list[str], *, in_channel_names: bool
) -> list[dict[str, str | list[UUID]]]:
    """Return each word's pattern, and the senders and channels with a name that it begins."""
    prefixes = [word.removeprefix("@") for word in words]
    patterns = list(map(build_search_pattern, prefixes))
    names = await fetch_all(session, _Name, _NAMES, member_id=member_id, patterns=patterns)
    # A member's name is read from `search_text`, which is already normalized.
    texts = [f" {row.name if row.member_id else normalize_search_text(row.name)}" for row in names]
    resolved_words = []
    for word, prefix in zip(words, map(normalize_search_text, prefixes), strict=True):
        named = [name for name, text in zip(names, texts, strict=True) if f" {prefix}" in text]
        values: dict[str, str | list[UUID]] = {
            "pattern": build_search_pattern(word),
            "sender_ids": [name.member_id for name in named if name.member_id],
            "channel_ids": [
                name.channel_id for name in named if name.channel_id and in_channel_names
            ],
        }
        resolved_words.append({key: value for key, value in values.items() if value})
    return resolved_words


async def search_messages(
    session: AsyncSession,
    *,
    member_id: UUID,
    query: str,
    attachment_kind: AttachmentKind | None,
    channel_id: UUID | None,
    cursor: str | None,
    limit: int,
) -> str:
    resolved_words = []
    if words := sorted(set(query.split())):
        resolved_words = await _resolve_words(
            session, member_id, words, in_channel_names=not channel_id
        )
    word_keys = tuple(tuple(values) for values in resolved_words)
    word_parameters = {
        f"{key}_{index}": value
        for index, values in enumerate(resolved_words)
        for key, value in values.items()
    }
    return await _fetch_page_json(
        session,
        _SEARCH_PAGES,
        _select_matches(attachment_kind, bool(channel_id), word_keys),
        member_id=member_id,
        cursor=cursor,
        limit=limit,
        channel_id=channel_id,
        **word_parameters,
    )


async def list_saved_messages(
    session: AsyncSession, *, member_id: UUID, cursor: str | None, limit: int
) -> str:
    return await _fetch_page_json(
        session, _SAVED_PAGES, _SAVED_MATCHES, member_id=member_id, cursor=cursor, limit=limit
    )
