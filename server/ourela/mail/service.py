"""The mail outbox. A mail is stored with the change that causes it, and a job delivers it."""

from typing import Any

from jinja2 import Environment, PackageLoader, StrictUndefined
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.clock import get_now
from ourela.mail.models import OutgoingMail
from ourela.members.models import Member

_templates = Environment(
    loader=PackageLoader("ourela.mail"), undefined=StrictUndefined, trim_blocks=True
)


def queue_mail(
    session: AsyncSession, member: Member, *, subject: str, template: str, **context: Any
) -> None:
    """Store a plain-text mail for `member`. Does nothing for a member without an address."""
    if member.email is None:
        return
    session.add(
        OutgoingMail(
            member_id=member.id,
            recipient=member.email,
            subject=subject,
            body=_templates.get_template(template).render(member=member, **context),
            next_attempt_at=get_now(),
        )
    )
