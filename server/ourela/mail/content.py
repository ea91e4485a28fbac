"""The text of a mail. The package that owns a MailKind builds it at delivery."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Any

from jinja2 import Environment, PackageLoader, StrictUndefined
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.i18n import _, ngettext
from ourela.mail.models import OutgoingMail
from ourela.members.models import Member

_templates = Environment(
    loader=PackageLoader("ourela.mail"), undefined=StrictUndefined, trim_blocks=True
)
_templates.globals.update(_=_, ngettext=ngettext)


@dataclass(frozen=True)
class MailContent:
    subject: str
    body: str
    # Accepts a POST without credentials, as RFC 8058 requires.
    unsubscribe_url: str | None = None
    # Runs in the transaction that deletes the delivered mail.
    record_delivery: Callable[[AsyncSession], Awaitable[None]] | None = None


# Returns None if there is no longer anything to send.
BuildContent = Callable[[AsyncSession, Member, OutgoingMail], Awaitable[MailContent | None]]


def render_body(mail: OutgoingMail, member: Member, **context: Any) -> str:
    return _templates.get_template(f"{mail.kind}.txt").render(member=member, **context)
