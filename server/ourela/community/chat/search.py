"""Lists of messages across a member's channels: search results, files and saved messages."""

from enum import StrEnum
from functools import cache
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.community.chat.access import IS_OWN_CHANNEL, IS_UNBLOCKED, READER_ID, get_message
from ourela.community.chat.channels import CHANNEL_NAME, IS_PEER, PEER
from ourela.community.chat.json_columns import MESSAGE_JSON
from ourela.community.chat.models import Channel, Message, SavedMessage
from ourela.community.chat.posting_rules import check_not_removed
from ourela.core.clock import get_now
from ourela.core.reads import select_columns
from ourela.core.search import build_search_pattern
from ourela.core.sql_json import build_item_column, serialize_page
from ourela.core.untyped_rows import RowPageQuery
from ourela.uploads.models import Upload


class Content(StrEnum):
    MESSAGE = "message"
    FILE = "file"
    PHOTO = "photo"
    DOCUMENT = "document"


_CHANNEL_NAME = (
    select(CHANNEL_NAME)
    .select_from(Channel)
    .outerjoin(PEER, IS_PEER)
    .where(Channel.id == Message.channel_id)
    .correlate(Message)
    .scalar_subquery()
)
# MessageResult.
_RESULT_JSON = build_item_column(id=Message.id, channel_name=_CHANNEL_NAME, message=MESSAGE_JSON)
_RESULTS = select_columns(Message.id, _RESULT_JSON).where(
    col(Message.channel_id).in_(select(Channel.id).where(IS_OWN_CHANNEL)),
    ~col(Message.removed),
    IS_UNBLOCKED,
)
_SAVED_PAGE = RowPageQuery(
    _RESULTS.add_columns(col(SavedMessage.saved_at))
    .join_from(Message, SavedMessage)
    .where(col(SavedMessage.member_id) == READER_ID),
    [SavedMessage.saved_at, Message.id],
    descending=True,
)
# A scalar subquery is a filter, not a join, so the scan keeps its order and stops at the limit.
_IS_PHOTO = (
    select(col(Upload.width).is_not(None))
    .where(Upload.id == Message.attachment_id)
    .correlate(Message)
    .scalar_subquery()
)


@cache
def _build_search_query(content: Content, has_query: bool, has_channel: bool) -> RowPageQuery:
    statement = _RESULTS.add_columns(col(Message.created_at))
    if content != Content.MESSAGE:
        statement = statement.where(col(Message.attachment_id).is_not(None))
    if content in (Content.PHOTO, Content.DOCUMENT):
        statement = statement.where(_IS_PHOTO if content == Content.PHOTO else ~_IS_PHOTO)
    if has_query:
        statement = statement.where(col(Message.search_text).like(bindparam("pattern")))
        # PostgreSQL then plans for each term: the trigram index for a rare one, the date index
        # for a common one.
        statement = statement.execution_options(prepare=False)
    if has_channel:
        statement = statement.where(col(Message.channel_id) == bindparam("channel_id"))
    return RowPageQuery(statement, [Message.created_at, Message.id], descending=True)


async def search_messages(
    session: AsyncSession,
    *,
    member_id: UUID,
    content: Content,
    query: str,
    channel_id: UUID | None,
    cursor: str | None,
    limit: int,
) -> str:
    page_query = _build_search_query(content, bool(query), channel_id is not None)
    page = await page_query.fetch_page(
        session,
        cursor=cursor,
        limit=limit,
        member_id=member_id,
        channel_id=channel_id,
        pattern=build_search_pattern(query),
    )
    return serialize_page(page)


async def list_saved_messages(
    session: AsyncSession, *, member_id: UUID, cursor: str | None, limit: int
) -> str:
    page = await _SAVED_PAGE.fetch_page(session, cursor=cursor, limit=limit, member_id=member_id)
    return serialize_page(page)


async def save_message(session: AsyncSession, *, member_id: UUID, message_id: UUID) -> None:
    check_not_removed(await get_message(session, member_id=member_id, message_id=message_id))
    await session.exec(
        insert(SavedMessage)
        .values(member_id=member_id, message_id=message_id, saved_at=get_now())
        .on_conflict_do_nothing()
    )


async def unsave_message(session: AsyncSession, *, member_id: UUID, message_id: UUID) -> None:
    await session.exec(delete(SavedMessage).filter_by(member_id=member_id, message_id=message_id))
