"""Inviting members, and their sign-in links.

Member ids and link codes are derived from the form's `submission_id`, so a repeated submission
finds the same members and shows the same links.
"""

from dataclasses import dataclass
from uuid import UUID, uuid5

from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.accounts.password_links import INVITATION_LIFETIME, build_password_link
from ourela.accounts.profile import change_email
from ourela.audit.service import record_action
from ourela.auth.codes import create_code, find_code, revoke_codes
from ourela.auth.models import CodePurpose
from ourela.core.errors import RuleError
from ourela.core.records import acquire_lock, get_record
from ourela.core.signing import calculate_keyed_hash
from ourela.mail.models import MailKind
from ourela.mail.service import cancel_member_mail, queue_mail
from ourela.members.models import Member
from ourela.members.service import create_member, rename_member
from ourela.members.usernames import normalize_username
from ourela.memberships.invitation_list import build_line_error, parse_invitation_list
from ourela.memberships.schemas import Invitee
from ourela.operator.queries import get_operator_profile
from ourela.plans.models import Plan


@dataclass(frozen=True)
class Invitation:
    member: Member
    link: str


def _derive_code(member: Member, submission_id: UUID) -> str:
    return calculate_keyed_hash(f"invitation:{submission_id}:{member.id}:{member.email}")


async def _replace_links(session: AsyncSession, member: Member, code: str) -> None:
    await revoke_codes(session, CodePurpose.SET_PASSWORD, member.id)
    await cancel_member_mail(session, member.id, MailKind.INVITATION, MailKind.PASSWORD_RESET)
    create_code(
        session,
        CodePurpose.SET_PASSWORD,
        member_id=member.id,
        lifetime=INVITATION_LIFETIME,
        code=code,
    )
    queue_mail(session, member, MailKind.INVITATION)


async def create_sign_in_link(
    session: AsyncSession, member: Member, *, actor_id: UUID, submission_id: UUID
) -> Invitation:
    """Replace the member's earlier links, and mail one if possible."""
    code = _derive_code(member, submission_id)
    if not await find_code(session, CodePurpose.SET_PASSWORD, code):
        record_action(session, actor_id, "member.link_created", member.id)
        await _replace_links(session, member, code)
    return Invitation(member, build_password_link(code))


async def invite_member(
    session: AsyncSession, invitee: Invitee, *, plan_id: UUID, actor_id: UUID, submission_id: UUID
) -> Invitation:
    await acquire_lock(session, str(submission_id))
    plan = await get_record(session, Plan, plan_id)
    member_id = uuid5(submission_id, normalize_username(invitee.username))
    if member := await session.get(Member, member_id):
        rename_member(member, invitee.display_name or member.username)
        await change_email(session, member, invitee.email)
        member.operator_email, member.plan_id = invitee.email, plan.id
    else:
        member = await create_member(
            session, **invitee.model_dump(), plan_id=plan.id, member_id=member_id
        )
        member.language = (await get_operator_profile(session)).language
        record_action(session, actor_id, "member.invited", member.id, plan.name)
    code = _derive_code(member, submission_id)
    is_link_issued = await find_code(session, CodePurpose.SET_PASSWORD, code)
    if not is_link_issued and member.password_hash is None:
        await _replace_links(session, member, code)
    return Invitation(member, build_password_link(code))


async def invite_listed_members(
    session: AsyncSession, text: str, *, plan_id: UUID, actor_id: UUID, submission_id: UUID
) -> list[Invitation]:
    invitations = []
    for line_number, invitee in parse_invitation_list(text).items():
        try:
            invitations.append(
                await invite_member(
                    session,
                    invitee,
                    plan_id=plan_id,
                    actor_id=actor_id,
                    submission_id=submission_id,
                )
            )
        except RuleError as error:
            raise build_line_error(line_number, error.message) from error
    return invitations
