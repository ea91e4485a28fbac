"""Mail delivery over SMTP."""

from collections.abc import Awaitable, Callable

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType

from ourela.core.settings import Settings
from ourela.mail.models import OutgoingMail

SendMail = Callable[[OutgoingMail], Awaitable[None]]


def create_smtp_sender(settings: Settings) -> SendMail | None:
    """Return None when SMTP_HOST is not set."""
    if settings.smtp_host is None:
        return None
    client = FastMail(
        ConnectionConfig(
            MAIL_SERVER=settings.smtp_host,
            MAIL_PORT=settings.smtp_port,
            MAIL_USERNAME=settings.smtp_username,
            MAIL_PASSWORD=settings.smtp_password,
            MAIL_FROM=settings.smtp_sender,
            MAIL_FROM_NAME="Ourela",
            MAIL_STARTTLS=settings.smtp_security == "starttls",
            MAIL_SSL_TLS=settings.smtp_security == "tls",
            USE_CREDENTIALS=bool(settings.smtp_username),
            TIMEOUT=20,
        )
    )

    async def send_mail(mail: OutgoingMail) -> None:
        message = MessageSchema(
            recipients=[mail.recipient],
            subject=mail.subject,
            body=mail.body,
            subtype=MessageType.plain,
        )
        await client.send_message(message)

    return send_mail
