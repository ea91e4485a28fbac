from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from ourela.core.errors import NotFoundError
from ourela.core.i18n import _
from ourela.core.pagination import Page, PageQuery
from ourela.core.reads import fetch_all, is_any_of, select_columns
from ourela.core.records import get_record
from ourela.core.search import build_scan_condition
from ourela.members.conditions import IS_ACTIVE
from ourela.members.models import STATUS_NAMES, AccountStatus, Member
from ourela.memberships.renewals import CAN_LAPSE
from ourela.memberships.schemas import MemberFilter, MemberListItem, Segment
from ourela.plans.models import Plan
from ourela.spreadsheets.writing import DATE_FORMAT, Column, Sheet

ENDING_SOON_PERIOD = timedelta(days=14)
QUIET_PERIOD = timedelta(days=30)

_BY_NAME = PageQuery(MemberListItem, [Member.search_text, Member.id])
_IS_LISTED = col(Member.erased_at).is_(None)


async def get_member(session: AsyncSession, member_id: UUID, *, for_update: bool = False) -> Member:
    member = await get_record(session, Member, member_id, for_update=for_update)
    if member.erased_at:
        raise NotFoundError(member_id=member_id, erased_at=member.erased_at)
    return member


async def count_plan_members(
    session: AsyncSession, member_filter: MemberFilter | None = None
) -> dict[UUID, int]:
    condition = build_filter_condition(member_filter) if member_filter else _IS_LISTED
    statement = select(Member.plan_id, func.count()).where(condition).group_by(col(Member.plan_id))
    return dict((await session.exec(statement)).all())


def _build_segment_conditions(today: date) -> dict[Segment, ColumnElement[bool]]:
    status, last_seen_on = col(Member.account_status), col(Member.last_seen_on)
    return {
        Segment.ACTIVE: IS_ACTIVE & last_seen_on.is_not(None),
        Segment.ENDING_SOON: CAN_LAPSE & (col(Member.paid_until) <= today + ENDING_SOON_PERIOD),
        Segment.NEVER_SIGNED_IN: IS_ACTIVE & last_seen_on.is_(None),
        Segment.QUIET: IS_ACTIVE & (last_seen_on <= today - QUIET_PERIOD),
        Segment.INACTIVE: status == AccountStatus.INACTIVE,
        Segment.SUSPENDED: status == AccountStatus.SUSPENDED,
    }


def build_filter_condition(member_filter: MemberFilter) -> ColumnElement[bool]:
    texts = [Member.display_name, func.concat("@", Member.username), Member.email]
    condition = _IS_LISTED & build_scan_condition(texts, member_filter.query)
    if member_filter.segment:
        condition &= _build_segment_conditions(member_filter.today)[member_filter.segment]
    if member_filter.plan_id:
        condition &= col(Member.plan_id) == member_filter.plan_id
    if member_filter.member_ids is not None:
        condition &= is_any_of(Member.id, member_filter.member_ids)
    return condition


async def count_segments(
    session: AsyncSession, member_filter: MemberFilter
) -> dict[Segment | None, int]:
    """The count that `member_filter` gives with each segment, and under None without one."""
    conditions = _build_segment_conditions(member_filter.today)
    statement = select_columns(
        func.count(), *(func.count().filter(condition) for condition in conditions.values())
    ).where(build_filter_condition(member_filter.model_copy(update={"segment": None})))
    counts = (await session.exec(statement)).one()
    return dict(zip([None, *conditions], counts, strict=True))


def _select_members(member_filter: MemberFilter) -> Select[Any]:
    return (
        select_columns(
            Member.id,
            Member.username,
            Member.display_name,
            Member.email,
            Member.account_status,
            Member.role,
            col(Plan.name).label("plan_name"),
            Member.paid_until,
            Member.last_seen_on,
            col(Member.lapsed_at).is_not(None).label("has_lapsed"),
        )
        .join_from(Member, Plan)
        .where(build_filter_condition(member_filter))
    )


async def list_members(
    session: AsyncSession, member_filter: MemberFilter, *, cursor: str | None, limit: int
) -> Page[MemberListItem]:
    statement = _select_members(member_filter)
    return await _BY_NAME.fetch_page(session, statement, cursor=cursor, limit=limit)


async def build_members_sheet(session: AsyncSession, member_filter: MemberFilter) -> Sheet:
    """Its first five columns import again unchanged."""
    statement = _select_members(member_filter).order_by(col(Member.search_text))
    rows = [
        (
            member.display_name,
            member.email,
            member.username,
            member.plan_name,
            member.paid_until,
            str(STATUS_NAMES[member.account_status]),
            member.last_seen_on,
        )
        for member in await fetch_all(session, MemberListItem, statement)
    ]
    columns = [
        Column("name", _("Name"), 32),
        Column("email", _("Email"), 36),
        Column("username", _("Username"), 24),
        Column("plan", _("Plan"), 18),
        Column("paid_until", _("Paid until"), 14, DATE_FORMAT),
        Column("status", _("Status"), 14),
        Column("last_seen_on", _("Last seen"), 14, DATE_FORMAT),
    ]
    return Sheet(_("Members"), columns, rows)
