"""A lesson's images and downloads. The links in its body decide which uploads it refers to."""

import re
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlmodel import col, delete, exists, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.academy.models import Lesson, LessonFile
from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.uploads.file_types import PHOTO_MIME_TYPES
from ourela.uploads.models import Upload
from ourela.uploads.service import release_uploads
from ourela.uploads.urls import build_upload_url

# The look-behind skips a path inside another site's address.
UPLOAD_LINK_PATTERN = re.compile(
    r"(?<![\w/-])/uploads/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})"
)
MARKDOWN_SYNTAX_PATTERN = re.compile(r"[\\`*_~&<>\[\]/]")


def build_file_link(upload: Upload) -> str:
    """Return the Markdown that shows a photo, or that downloads any other file."""
    label = MARKDOWN_SYNTAX_PATTERN.sub(r"\\\g<0>", upload.name)
    prefix = "!" if upload.width and upload.mime in PHOTO_MIME_TYPES else ""
    return f"{prefix}[{label}]({build_upload_url(upload.id)})"


async def _check_linked_uploads(session: AsyncSession, upload_ids: Collection[UUID]) -> None:
    """Refuse an upload that no lesson has had, so that a link cannot publish a member's file."""
    is_linked = exists().where(col(LessonFile.upload_id) == Upload.id)
    statement = select(Upload.id).where(
        col(Upload.id).in_(upload_ids), or_(is_linked, col(Upload.released_at).is_not(None))
    )
    unknown_ids = set(upload_ids) - set((await session.exec(statement)).all())
    if unknown_ids:
        url = build_upload_url(min(unknown_ids))
        message = _(
            "{url} is not a lesson’s file. Remove that link and add the file below.", url=url
        )
        raise RuleError("unknown_file", message, field="body", upload_ids=unknown_ids)


async def delete_file_references(session: AsyncSession, lesson_id: UUID) -> None:
    statement = delete(LessonFile).filter_by(lesson_id=lesson_id)
    result = await session.exec(statement.returning(col(LessonFile.upload_id)))
    await release_uploads(session, result.scalars().all())


async def store_file_references(
    session: AsyncSession, lesson: Lesson, new_uploads: Sequence[Upload]
) -> None:
    """Append links to `new_uploads` to the body, and make the lesson's references match it."""
    linked_ids = {UUID(text) for text in UPLOAD_LINK_PATTERN.findall(lesson.body)}
    await _check_linked_uploads(session, linked_ids)
    # A form that is sent again after a lost response carries the same files.
    statement = select(Upload.name, Upload.size).where(col(Upload.id).in_(linked_ids))
    linked_files = set(await session.exec(statement))
    new_uploads = [new for new in new_uploads if (new.name, new.size) not in linked_files]
    lesson.body = "\n\n".join([lesson.body, *map(build_file_link, new_uploads)]).strip()
    await delete_file_references(session, lesson.id)
    session.add_all(
        LessonFile(lesson_id=lesson.id, upload_id=upload_id)
        for upload_id in linked_ids | {upload.id for upload in new_uploads}
    )
