from collections.abc import Iterable
from datetime import date
from uuid import UUID

from sqlalchemy import literal
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.clock import get_week_start
from ourela.core.reads import is_any_of, select_columns
from ourela.members.models import ActiveWeek, Member


async def record_last_seen(session: AsyncSession, member_ids: Iterable[UUID], day: date) -> None:
    """Never waits for a lock: a locked member is recorded at her next request."""
    unlocked_ids = (
        select(Member.id)
        .where(is_any_of(Member.id, member_ids))
        .with_for_update(key_share=True, skip_locked=True)
    )
    updated = (
        update(Member)
        .where(col(Member.id).in_(unlocked_ids))
        .values(last_seen_on=day)
        .returning(col(Member.id))
        .cte()
    )
    weeks = select_columns(literal(get_week_start(day)), updated.c.id)
    await session.exec(
        insert(ActiveWeek).from_select(["week_start", "member_id"], weeks).on_conflict_do_nothing()
    )
