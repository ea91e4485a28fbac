"""Mail delivery over SMTP, and the sender that this process uses."""

from collections.abc import Awaitable, Callable
from email.message import EmailMessage
from email.policy import Policy
from email.utils import formataddr, formatdate, make_msgid

from email_validator import validate_email
from fastapi_mail import ConnectionConfig
from fastapi_mail.connection import Connection

from ourela.core.settings import Settings
from ourela.mail.content import MailContent

TIMEOUT_SECONDS = 10

# Takes the recipient's address.
SendMail = Callable[[str, MailContent], Awaitable[None]]

_sender: SendMail | None = None


def set_sender(send_mail: SendMail | None) -> None:
    """Each process calls this at start-up. Without a sender, no mail is queued."""
    global _sender
    _sender = send_mail


def has_sender() -> bool:
    return _sender is not None


class _UnsubscribeHeader(str):
    """Stays on one line. `email` would turn a long URL into encoded words, which break the link."""

    name = "List-Unsubscribe"  # untranslated

    def fold(self, *, policy: Policy) -> str:
        return f"{self.name}: {self}{policy.linesep}"


def _build_message(sender: str, recipient: str, content: MailContent) -> EmailMessage:
    """fastapi-mail's own MessageSchema garbles an address whose local part is not ASCII."""
    address = validate_email(recipient, check_deliverability=False)
    message = EmailMessage()
    message["From"] = formataddr(("Ourela", sender))
    # Only an address without an ASCII form needs the server's SMTPUTF8 extension.
    message["To"] = address.ascii_email or address.normalized
    message["Subject"] = content.subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=sender.rpartition("@")[2])
    if content.unsubscribe_url:
        message["List-Unsubscribe"] = _UnsubscribeHeader(f"<{content.unsubscribe_url}>")
        message["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    message.set_content(content.body, cte="quoted-printable")
    return message


def create_smtp_sender(settings: Settings) -> SendMail | None:
    """Return None when SMTP_HOST is not set."""
    if settings.smtp_host is None:
        return None
    config = ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        MAIL_FROM=settings.smtp_sender,
        MAIL_STARTTLS=settings.smtp_security == "starttls",
        MAIL_SSL_TLS=settings.smtp_security == "tls",
        USE_CREDENTIALS=bool(settings.smtp_username),
        TIMEOUT=TIMEOUT_SECONDS,
    )

    async def send_mail(recipient: str, content: MailContent) -> None:
        async with Connection(config) as connection:
            await connection.session.send_message(
                _build_message(settings.smtp_sender, recipient, content)
            )

    return send_mail
