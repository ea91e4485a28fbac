"""One action on many members, in short transactions. Administrators are always skipped."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID, uuid5

from dateutil.relativedelta import relativedelta
from sqlalchemy import ColumnElement, true
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.audit.models import AuditEntry
from ourela.auth.service import set_account_status
from ourela.community.chat.notifications import delete_inaccessible_notifications
from ourela.core.clock import get_today
from ourela.core.database import open_transaction
from ourela.core.events import queue_reauthentication
from ourela.core.reads import is_any_of
from ourela.mail.models import MailKind, OutgoingMail
from ourela.mail.service import queue_mail
from ourela.members.conditions import IS_ACTIVE
from ourela.members.models import AccountStatus, Member, Role
from ourela.memberships.queries import build_filter_condition
from ourela.memberships.renewals import set_paid_until
from ourela.memberships.schemas import MemberFilter
from ourela.plans.queries import list_plans

BATCH_SIZE = 100


class Action(StrEnum):
    EXTEND = "extend"
    CHANGE_PLAN = "change-plan"
    RESEND_INVITATION = "resend-invitation"
    DEACTIVATE = "deactivate"


@dataclass(frozen=True)
class BulkRequest:
    """A member is changed at most once for one `submission_id`."""

    action: Action
    actor_id: UUID
    submission_id: UUID
    month_count: int = 0
    plan_id: UUID | None = None


def _build_eligibility(action: Action) -> ColumnElement[bool]:
    has_queued_invitation = col(Member.id).in_(
        select(OutgoingMail.member_id).filter_by(kind=MailKind.INVITATION, last_error=None)
    )
    conditions = {
        Action.RESEND_INVITATION: IS_ACTIVE
        & col(Member.password_hash).is_(None)
        & col(Member.email).is_not(None)
        & ~has_queued_invitation,
        Action.DEACTIVATE: IS_ACTIVE | col(Member.lapsed_at).is_not(None),
    }
    return (col(Member.role) != Role.ADMIN) & conditions.get(action, true())


async def list_eligible_ids(
    session: AsyncSession, action: Action, member_filter: MemberFilter
) -> Sequence[UUID]:
    condition = build_filter_condition(member_filter) & _build_eligibility(action)
    return (await session.exec(select(Member.id).where(condition).order_by(col(Member.id)))).all()


async def _change_member(
    session: AsyncSession, member: Member, request: BulkRequest, plan_names: dict[UUID, str]
) -> tuple[str, str]:
    """Return the `action` and the `detail` of the audit entry."""
    if request.action == Action.EXTEND:
        previous_date, today = member.paid_until, get_today(member.time_zone)
        paid_until = max(previous_date or today, today) + relativedelta(months=request.month_count)
        await set_paid_until(session, member, paid_until)
        return "member.paid_until_changed", f"{previous_date or '-'} → {paid_until}"
    if request.action == Action.CHANGE_PLAN and request.plan_id:
        detail = f"{plan_names[member.plan_id]} → {plan_names[request.plan_id]}"
        member.plan_id = request.plan_id
        return "member.plan_changed", detail
    if request.action == Action.RESEND_INVITATION:
        queue_mail(session, member, MailKind.INVITATION)
        return "member.invitation_resent", ""
    detail = f"{member.account_status} → {AccountStatus.INACTIVE}"
    await set_account_status(session, member, AccountStatus.INACTIVE)
    return "member.status_changed", detail


async def _apply_to_batch(
    session: AsyncSession, member_ids: Sequence[UUID], request: BulkRequest
) -> None:
    statement = (
        select(Member)
        .where(is_any_of(Member.id, member_ids), _build_eligibility(request.action))
        .order_by(col(Member.id))
        .with_for_update(key_share=True)
    )
    members_by_entry_id = {
        uuid5(request.submission_id, str(member.id)): member
        for member in await session.exec(statement)
    }
    recorded_ids = set(
        await session.exec(
            select(AuditEntry.id).where(is_any_of(AuditEntry.id, members_by_entry_id))
        )
    )
    plan_names = {plan.id: plan.name for plan in await list_plans(session)}
    for entry_id, member in members_by_entry_id.items():
        if entry_id not in recorded_ids:
            action, detail = await _change_member(session, member, request, plan_names)
            session.add(
                AuditEntry(
                    id=entry_id,
                    actor_id=request.actor_id,
                    subject_member_id=member.id,
                    action=action,
                    detail=detail,
                )
            )
    await delete_inaccessible_notifications(session, member_ids)
    queue_reauthentication(session, member_ids)


async def apply_action(member_ids: Sequence[UUID], request: BulkRequest) -> None:
    for start in range(0, len(member_ids), BATCH_SIZE):
        async with open_transaction() as session:
            await _apply_to_batch(session, member_ids[start : start + BATCH_SIZE], request)
