"""Who may download an upload: its uploader, and whoever may see a record that refers to it."""

from collections.abc import Callable
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from sqlalchemy import ColumnElement
from sqlmodel import col, or_, select

from ourela.auth.caller import Caller
from ourela.auth.dependencies import DownloadCaller
from ourela.core.database import open_read_session
from ourela.core.errors import NotFoundError
from ourela.uploads.models import Upload

# True when a record of one domain lets the caller read the upload with that id.
AccessRule = Callable[[Caller, UUID], ColumnElement[bool]]


async def get_readable_upload(request: Request, caller: DownloadCaller, upload_id: UUID) -> Upload:
    """The session is closed on return, because preparing the file can take seconds."""
    rules: tuple[AccessRule, ...] = request.app.state.upload_access_rules
    is_readable = or_(
        col(Upload.member_id) == caller.id, *(rule(caller, upload_id) for rule in rules)
    )
    statement = select(Upload).where(Upload.id == upload_id, is_readable)
    async with open_read_session() as session:
        upload = (await session.exec(statement)).first()
    if upload is None:
        raise NotFoundError(upload_id=upload_id, member_id=caller.id)
    return upload


ReadableUpload = Annotated[Upload, Depends(get_readable_upload)]
