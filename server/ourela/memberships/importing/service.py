"""The steps of a member import, up to its confirmation. `tasks` then applies it."""

from collections.abc import Mapping
from uuid import UUID

from anyio import CapacityLimiter, to_thread
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.reads import fetch_all, select_columns
from ourela.core.records import acquire_lock, get_record
from ourela.members.models import Member
from ourela.memberships.importing.layout import Layout, read_layout
from ourela.memberships.importing.models import ImportStatus, MemberImport
from ourela.memberships.importing.planning import Community, plan_import
from ourela.memberships.importing.schemas import (
    ImportOptions,
    KnownMember,
    Person,
    PlannedRow,
    RowStatus,
)
from ourela.plans.queries import list_plans
from ourela.spreadsheets.tables import check_row_count

# Bounds the memory of the child processes that read workbooks.
_reading_limiter = CapacityLimiter(1)


async def load_layout(content: bytes, options: ImportOptions) -> Layout:
    return await to_thread.run_sync(read_layout, content, options, limiter=_reading_limiter)


async def store_draft(session: AsyncSession, draft: MemberImport) -> None:
    """Refuse a file that cannot be read. A repeat replaces the earlier draft with that id."""
    check_row_count([(await load_layout(draft.content, ImportOptions())).table])
    await acquire_lock(session, str(draft.id))
    status = await session.exec(select(MemberImport.status).filter_by(id=draft.id))
    if status.first() in (None, ImportStatus.DRAFT):
        await session.merge(draft)


async def preview_import(
    session: AsyncSession, layout: Layout, options: ImportOptions, administrator: Caller
) -> list[PlannedRow]:
    statement = select_columns(*(getattr(Member, name) for name in KnownMember.model_fields))
    community = Community(
        members=await fetch_all(
            session, KnownMember, statement.where(col(Member.erased_at).is_(None))
        ),
        plan_names={plan.id: plan.name for plan in await list_plans(session)},
        today=administrator.today,
    )
    return await to_thread.run_sync(plan_import, layout, options, community)


def _resolve_person(row: PlannedRow, chosen_id: str | None) -> Person | None:
    if row.status != RowStatus.UNCONFIRMED:
        return row.person if row.status in (RowStatus.NEW, RowStatus.UPDATED) else None
    member = next((match for match in row.matches if str(match.id) == chosen_id), None)
    return row.person.model_copy(update={"member_id": member.id}) if row.person and member else None


async def queue_import(
    session: AsyncSession, import_id: UUID, rows: list[PlannedRow], chosen_ids: Mapping[int, str]
) -> None:
    """`chosen_ids` maps the number of an unconfirmed row to its member. A repeat does nothing."""
    member_import = await get_record(session, MemberImport, import_id, for_update=True)
    if member_import.status != ImportStatus.DRAFT:
        return
    people = (_resolve_person(row, chosen_ids.get(row.number)) for row in rows)
    member_import.people = [person.model_dump(mode="json") for person in people if person]
    member_import.total_count = len(member_import.people)
    member_import.status, member_import.content = ImportStatus.QUEUED, b""
