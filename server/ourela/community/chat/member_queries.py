"""The members of the community, as other members see them."""

from uuid import UUID

from sqlalchemy import ColumnElement, Subquery, literal
from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.community.chat.access import (
    IS_COMMUNITY_MEMBER,
    build_mute_end_column,
    build_participant_condition,
    get_channel,
)
from ourela.community.chat.models import Block
from ourela.community.chat.schemas import DirectoryMember, MemberCard, MemberShowcase
from ourela.core.pagination import Page, PageQuery
from ourela.core.reads import fetch_all, fetch_first, fetch_one, select_columns
from ourela.core.search import build_search_pattern, build_word_list
from ourela.members.models import Member
from ourela.uploads.urls import build_url_column

_MEMBER_COLUMNS = (
    Member.id,
    Member.username,
    Member.display_name,
    Member.role,
    build_url_column(Member.avatar_id).label("avatar_url"),
)
_MEMBER_PAGES = PageQuery(DirectoryMember, [Member.search_text, Member.id])


def build_name_condition(word: str) -> ColumnElement[bool]:
    """True for a Member whose username, or a word of whose name, starts with `word`."""
    pattern = build_search_pattern(word.removeprefix("@")).removeprefix("%")
    return (" " + col(Member.search_text)).like(f"% {pattern}")


def _build_card_condition(word: str, showcases: Subquery) -> ColumnElement[bool]:
    """Like `build_name_condition`, also for the words of her card and of her showcase."""
    prefix = build_word_list(word)
    if not prefix or word.startswith("@"):
        return build_name_condition(word)
    pattern = f"%{prefix}%"
    showcase_owner_ids = select(showcases.c.member_id).where(showcases.c.words.like(pattern))
    return or_(
        build_name_condition(word),
        col(Member.card_words).like(pattern),
        col(Member.id).in_(showcase_owner_ids),
    )


async def search_members(
    session: AsyncSession,
    *,
    member_id: UUID,
    query: str,
    names_only: bool,
    showcases: Subquery,
    cursor: str | None,
    limit: int,
    channel_id: UUID | None,
) -> Page[DirectoryMember]:
    """`showcases` is the result of `select_public_showcases`, which `routes.py` hands in."""
    conditions = [
        build_name_condition(word) if names_only else _build_card_condition(word, showcases)
        for word in query.split()
    ]
    statement = select_columns(*_MEMBER_COLUMNS, Member.craft, Member.city).where(
        IS_COMMUNITY_MEMBER, col(Member.id) != member_id, *conditions
    )
    if channel_id:
        await get_channel(session, member_id=member_id, channel_id=channel_id)
        statement = statement.where(build_participant_condition(channel_id))
    return await _MEMBER_PAGES.fetch_page(session, statement, cursor=cursor, limit=limit)


async def get_member_card(
    session: AsyncSession, caller: Caller, member_id: UUID, showcases: Subquery
) -> MemberCard:
    """The card of a member who has left the community has only her name and picture."""
    muted_until = build_mute_end_column(member_id) if caller.is_moderator else literal(None)
    statement = select_columns(
        *_MEMBER_COLUMNS,
        Member.craft,
        Member.city,
        Member.about,
        Member.created_at,
        IS_COMMUNITY_MEMBER.label("is_available"),
        muted_until.label("muted_until"),
    )
    card = await fetch_one(session, MemberCard, statement.where(col(Member.id) == member_id))
    if not card.is_available:
        return card.model_copy(update={"craft": None, "city": None, "about": None})
    showcase = select_columns(showcases.c.name, showcases.c.headline, showcases.c.url)
    card.showcase = await fetch_first(
        session, MemberShowcase, showcase.where(showcases.c.member_id == member_id)
    )
    return card


async def list_blocked_members(session: AsyncSession, member_id: UUID) -> Page[DirectoryMember]:
    statement = (
        select_columns(*_MEMBER_COLUMNS)
        .join(Block, col(Block.blocked_member_id) == Member.id)
        .where(col(Block.member_id) == member_id)
        .order_by(col(Member.search_text))
    )
    return Page(items=await fetch_all(session, DirectoryMember, statement), next_cursor=None)
