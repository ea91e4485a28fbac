"""The members of the community, as other members see them."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.community.chat.access import IS_COMMUNITY_MEMBER, READER_ID
from ourela.community.moderation.models import Block
from ourela.community.moderation.mutes import build_mute_end_column
from ourela.core.clock import get_now
from ourela.core.errors import NotFoundError
from ourela.core.reads import select_columns
from ourela.core.search import build_search_pattern
from ourela.core.untyped_rows import Row, RowPageQuery, fetch_row, fetch_rows
from ourela.members.models import Member
from ourela.uploads.urls import build_url_column

_MEMBERS = select_columns(
    Member.id,
    Member.username,
    Member.display_name,
    Member.role,
    build_url_column(Member.avatar_id).label("avatar_url"),
)
_MEMBERS_PAGE = RowPageQuery(
    _MEMBERS.add_columns(col(Member.search_text)).where(
        IS_COMMUNITY_MEMBER,
        col(Member.id) != READER_ID,
        (" " + col(Member.search_text)).like(bindparam("pattern")),
    ),
    [Member.search_text, Member.id],
)
_MEMBER_CARD = _MEMBERS.add_columns(
    col(Member.created_at),
    IS_COMMUNITY_MEMBER.label("is_available"),
    build_mute_end_column(Member.id).label("muted_until"),
).where(col(Member.id) == bindparam("subject_id"))
_BLOCKED_MEMBERS = (
    _MEMBERS.join(Block, col(Block.blocked_member_id) == Member.id)
    .where(col(Block.member_id) == READER_ID)
    .order_by(col(Member.search_text))
)


async def search_members(
    session: AsyncSession, *, member_id: UUID, query: str, cursor: str | None, limit: int
) -> Row:
    """List the members with a name or username that starts with `query`."""
    pattern = "% " + build_search_pattern(query.strip().removeprefix("@")).removeprefix("%")
    return await _MEMBERS_PAGE.fetch_page(
        session, cursor=cursor, limit=limit, member_id=member_id, pattern=pattern
    )


async def get_member_card(session: AsyncSession, caller: Caller, subject_id: UUID) -> Row:
    card = await fetch_row(session, _MEMBER_CARD, subject_id=subject_id, now=get_now())
    if card is None:
        raise NotFoundError(subject_id=subject_id)
    return card if caller.is_moderator else card | {"muted_until": None}


async def list_blocked_members(session: AsyncSession, member_id: UUID) -> Row:
    rows = await fetch_rows(session, _BLOCKED_MEMBERS, member_id=member_id)
    return {"items": rows, "next_cursor": None}
