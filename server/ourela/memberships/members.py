"""An administrator's changes to members. Each is recorded in the audit log."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.accounts.profile import change_email
from ourela.audit.service import record_action
from ourela.auth.service import set_account_status
from ourela.community.chat.notifications import delete_inaccessible_notifications
from ourela.core.clock import get_today
from ourela.core.errors import RuleError
from ourela.core.events import queue_reauthentication
from ourela.core.i18n import _
from ourela.core.records import get_record
from ourela.members.administrators import check_not_last_administrator
from ourela.members.models import AccountStatus, Member, Role
from ourela.members.service import index_card, rename_member
from ourela.memberships.renewals import is_past_grace, set_paid_until
from ourela.memberships.schemas import MemberChanges
from ourela.operator.queries import get_operator_profile
from ourela.plans.models import Plan
from ourela.privacy.queries import find_deletion_request


async def _check_access_change(
    session: AsyncSession, member: Member, status: AccountStatus, role: Role
) -> None:
    if role != Role.ADMIN or status != AccountStatus.ACTIVE:
        await check_not_last_administrator(
            session,
            member.id,
            message=_("This is the only administrator. Make someone else an administrator first."),
            field="role" if role != Role.ADMIN else "status",
        )
    if status != member.account_status and await find_deletion_request(session, member.id):
        raise RuleError(
            "deletion_pending",
            _("This member asked for deletion. Cancel the deletion first."),
            field="status",
            member_id=member.id,
        )


async def _check_activation(session: AsyncSession, member: Member, changes: MemberChanges) -> None:
    grace_days = (await get_operator_profile(session)).grace_days
    would_lapse = is_past_grace(changes.paid_until, get_today(member.time_zone), grace_days)
    if would_lapse and changes.status == AccountStatus.ACTIVE and changes.role != Role.ADMIN:
        message = _("This date has passed. Change or clear it to make the member active.")
        raise RuleError("lapsed", message, field="paid_until", paid_until=changes.paid_until)


def _update_card(
    session: AsyncSession, member: Member, changes: MemberChanges, actor_id: UUID
) -> None:
    card = changes.model_dump(include={"craft", "city", "about"})
    if changes.remove_avatar:
        card["avatar_id"] = None
    if card != member.model_dump(include=set(card)):
        record_action(session, actor_id, "member.card_changed", member.id)
        index_card(member.sqlmodel_update(card))


async def update_member(
    session: AsyncSession, member: Member, changes: MemberChanges, *, actor_id: UUID
) -> None:
    await _check_access_change(session, member, changes.status, changes.role)
    old_plan = await session.get_one(Plan, member.plan_id)
    new_plan = await get_record(session, Plan, changes.plan_id)
    for action, old_value, new_value in (
        ("member.plan_changed", old_plan.name, new_plan.name),
        ("member.status_changed", member.account_status, changes.status),
        ("member.role_changed", member.role, changes.role),
        ("member.paid_until_changed", member.paid_until or "-", changes.paid_until or "-"),
    ):
        if old_value != new_value:
            record_action(session, actor_id, action, member.id, f"{old_value} → {new_value}")
    if (changes.display_name, changes.email) != (member.display_name, member.email):
        record_action(session, actor_id, "member.profile_changed", member.id)
    rename_member(member, changes.display_name)
    _update_card(session, member, changes, actor_id)
    if changes.email != member.email:
        await change_email(session, member, changes.email)
        member.operator_email = changes.email
    if changes.status != member.account_status:
        await _check_activation(session, member, changes)
        await set_account_status(session, member, changes.status)
    await set_paid_until(session, member, changes.paid_until)
    queue_reauthentication(session, [member.id])
    member.plan_id = changes.plan_id
    member.role = changes.role
    member.language = changes.language
    member.time_zone = changes.time_zone
    await delete_inaccessible_notifications(session, [member.id])
