"""The mail stand-in: writes each mail to a file in MAIL_DIRECTORY."""

import os
from pathlib import Path

from anyio import Path as AsyncPath

from ourela.mail.models import OutgoingMail


async def write_mail_file(mail: OutgoingMail) -> None:
    directory = AsyncPath(Path(os.environ["MAIL_DIRECTORY"]))
    await directory.mkdir(parents=True, exist_ok=True)
    path = directory / f"{mail.created_at:%Y%m%d-%H%M%S}-{mail.id}.txt"
    await path.write_text(f"To: {mail.recipient}\nSubject: {mail.subject}\n\n{mail.body}", "utf-8")
