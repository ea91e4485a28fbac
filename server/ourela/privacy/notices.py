"""What a member is told about her pending erasure, at sign-in and by mail."""

from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.clock import get_local_date
from ourela.core.dates import format_date
from ourela.core.errors import InactiveError
from ourela.core.i18n import _
from ourela.mail.content import MailContent, render_body
from ourela.mail.models import OutgoingMail
from ourela.members.models import Member
from ourela.operator.queries import get_operator_profile
from ourela.privacy.models import DeletionRequest
from ourela.privacy.queries import find_deletion_request


async def describe_erasure(session: AsyncSession, member: Member, request: DeletionRequest) -> str:
    operator = await get_operator_profile(session)
    erases_on = get_local_date(request.erases_at, member.time_zone)
    return _(
        "Your account is closed, and your data will be erased on {date}. "
        "To keep it, get in touch before then: {contact}",
        date=format_date(erases_on, "long"),
        contact=operator.format_contact(),
    )


async def check_no_deletion_request(session: AsyncSession, member: Member) -> None:
    if request := await find_deletion_request(session, member.id):
        message = await describe_erasure(session, member, request)
        raise InactiveError(message, reason="deletion_pending", member_id=member.id)


async def build_deletion_mail(
    session: AsyncSession, member: Member, mail: OutgoingMail
) -> MailContent | None:
    request = await find_deletion_request(session, member.id)
    if request is None:
        return None
    body = render_body(mail, member, explanation=await describe_erasure(session, member, request))
    return MailContent(_("Your Ourela data will be erased"), body)
