"""An administrator's changes to members. Each is recorded in the audit log."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.audit.models import AuditEntry
from ourela.auth.codes import revoke_codes
from ourela.auth.models import CodePurpose
from ourela.auth.password_service import invite_member
from ourela.core.errors import NotFoundError, RuleError
from ourela.core.events import queue_reauthentication
from ourela.core.records import get_record
from ourela.core.search import normalize_search_text
from ourela.members.administrators import check_not_last_administrator
from ourela.members.models import AccountStatus, Member, Role
from ourela.members.service import create_member
from ourela.plans.models import Plan
from ourela.privacy.service import find_deletion_request


async def get_member(session: AsyncSession, member_id: UUID) -> Member:
    member = await get_record(session, Member, member_id)
    if member.erased_at:
        raise NotFoundError(member_id=member_id, erased_at=member.erased_at)
    return member


def _record_action(
    session: AsyncSession, actor_id: UUID, member: Member, action: str, detail: str = ""
) -> None:
    session.add(
        AuditEntry(actor_id=actor_id, subject_member_id=member.id, action=action, detail=detail)
    )


async def create_invited_member(
    session: AsyncSession,
    *,
    actor_id: UUID,
    username: str,
    display_name: str | None,
    email: str | None,
    plan_id: UUID,
) -> tuple[Member, str]:
    """Return the new member and their sign-in link."""
    plan = await get_record(session, Plan, plan_id)
    member = await create_member(
        session, username=username, display_name=display_name, email=email, plan_id=plan.id
    )
    _record_action(session, actor_id, member, "member.invited", plan.name)
    return member, await invite_member(session, member)


async def create_sign_in_link(session: AsyncSession, *, actor_id: UUID, member: Member) -> str:
    _record_action(session, actor_id, member, "member.link_created")
    return await invite_member(session, member)


async def _check_access_change(
    session: AsyncSession, member: Member, status: AccountStatus, role: Role
) -> None:
    if role != Role.ADMIN or status != AccountStatus.ACTIVE:
        await check_not_last_administrator(
            session,
            member.id,
            message="This is the only administrator. Make someone else an administrator first.",
            field="role" if role != Role.ADMIN else "status",
        )
    if status != member.account_status and await find_deletion_request(session, member.id):
        raise RuleError(
            "deletion_pending",
            "This member asked for deletion. Cancel that under Deletions first.",
            field="status",
            member_id=member.id,
        )


async def update_member(
    session: AsyncSession,
    member: Member,
    *,
    actor_id: UUID,
    display_name: str,
    email: str | None,
    plan_id: UUID,
    status: AccountStatus,
    role: Role,
) -> None:
    await _check_access_change(session, member, status, role)
    old_plan = await session.get_one(Plan, member.plan_id)
    new_plan = await get_record(session, Plan, plan_id)
    for action, old_value, new_value in (
        ("member.plan_changed", old_plan.name, new_plan.name),
        ("member.status_changed", member.account_status, status),
        ("member.role_changed", member.role, role),
    ):
        if old_value != new_value:
            _record_action(session, actor_id, member, action, f"{old_value} → {new_value}")
    if (display_name, email) != (member.display_name, member.email):
        _record_action(session, actor_id, member, "member.profile_changed")
    if member.email not in (None, email):
        # A link that was mailed to a mistyped address must not open the account.
        await revoke_codes(session, CodePurpose.SET_PASSWORD, member.id)
    member.display_name = display_name
    member.search_text = normalize_search_text(display_name, member.username)
    member.email = email
    member.plan_id = plan_id
    member.account_status = status
    member.role = role
    queue_reauthentication(session, [member.id])
