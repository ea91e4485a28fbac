"""The mail stand-in: writes each mail to a file in MAIL_DIRECTORY."""

import os

from anyio import Path

from ourela.core.clock import get_now
from ourela.mail.content import MailContent


async def write_mail_file(recipient: str, content: MailContent) -> None:
    directory = Path(os.environ["MAIL_DIRECTORY"])
    await directory.mkdir(parents=True, exist_ok=True)
    text = f"To: {recipient}\nSubject: {content.subject}\n\n{content.body}"
    await (directory / f"{get_now():%Y%m%d-%H%M%S-%f}.txt").write_text(text, "utf-8")
