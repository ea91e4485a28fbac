from collections.abc import Collection
from datetime import timedelta
from uuid import UUID, uuid4

from anyio import to_thread
from sqlalchemy import event
from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.datastructures import UploadFile

from ourela.core.clock import get_now
from ourela.core.database import open_transaction
from ourela.core.errors import RuleError, TooLargeError
from ourela.core.i18n import _, lazy_gettext
from ourela.core.middleware import MEBIBYTE
from ourela.core.rate_limits import RateLimit
from ourela.uploads import file_types, processing, storage, videos
from ourela.uploads.models import Upload

MAX_UPLOAD_SIZE = 25 * MEBIBYTE
# The multipart boundaries and the other fields around a file of the maximum size.
MULTIPART_OVERHEAD = 64 * 1024

UPLOAD_LIMIT = RateLimit(
    "upload", 60, timedelta(hours=1), lazy_gettext("That was 60 uploads in an hour.")
)


def _clear_pending_on_commit(session: AsyncSession, upload: Upload) -> None:
    upload_id = upload.id

    def clear_pending(_: object) -> None:
        # A rollback before this commit has removed `upload` from the session.
        if upload in session:
            storage.clear_pending(upload_id)

    event.listen(session.sync_session, "after_commit", clear_pending, once=True)


async def store_upload(
    session: AsyncSession,
    file: UploadFile,
    *,
    member_id: UUID | None,
    max_size: int = MAX_UPLOAD_SIZE,
    is_document: bool = False,
) -> Upload:
    """Check and store `file`. `member_id` is None for the operator's content."""
    name = file_types.clean_file_name(file.filename or "")
    if (file.size or 0) > max_size:
        message = _("That is larger than the {limit} MB limit.", limit=max_size // MEBIBYTE)
        raise TooLargeError("too_large", message, field="file", size=file.size, max_size=max_size)
    header = await file.read(file_types.HEADER_SIZE)
    if not header:
        raise RuleError("empty_file", _("That file is empty."), field="file")
    file_types.reject_executable(name, header)
    file_types.reject_camera_raw(name)
    mime = file_types.detect_mime_type(name, header)
    upload = Upload(id=uuid4(), member_id=member_id, name=name, mime=mime, size=0)
    storage.mark_pending(upload.id)
    try:
        await processing.write_files(upload, file.file, is_document=is_document)
    except BaseException:
        storage.delete_files(upload.id)
        raise
    session.add(upload)
    await session.flush()
    _clear_pending_on_commit(session, upload)
    return upload


async def sanitize_earlier_upload(upload: Upload) -> None:
    """Remove the position from a file of an earlier release, which did so for photos only."""
    path = storage.get_file_path(upload.id)
    if upload.is_sanitized or upload.width or not path.exists():
        return
    with path.open("rb") as source:
        mime = file_types.detect_mime_type(upload.name, source.read(file_types.HEADER_SIZE))
        if mime in file_types.CLEANED_MIME_TYPES:
            upload.mime = mime
            try:
                await processing.write_files(upload, source, is_document=True)
            except RuleError:
                # A file that cannot be parsed stays available, unless it visibly holds a position.
                if await to_thread.run_sync(videos.contains_position_marker, source):
                    raise
    values = upload.model_dump(include={"mime", "size", "width", "height"})
    async with open_transaction() as session:
        await session.exec(
            update(Upload).filter_by(id=upload.id).values(is_sanitized=True, **values)
        )


async def can_play_on_phones(video: Upload) -> bool:
    path = storage.get_file_path(video.id)
    return await to_thread.run_sync(videos.can_play_on_phones, path, video.mime)


async def release_uploads(session: AsyncSession, upload_ids: Collection[UUID]) -> None:
    """Keep uploads whose lesson dropped them for another day, so that their links can be moved."""
    await session.exec(
        update(Upload).where(col(Upload.id).in_(upload_ids)).values(released_at=get_now())
    )


async def get_own_upload(
    session: AsyncSession, *, member_id: UUID, upload_id: UUID, require_image: bool = False
) -> Upload:
    """Return an upload that `member_id` may attach to a record: only its uploader may."""
    # The share lock keeps the clean-up job from deleting it before the reference commits.
    upload = await session.get(Upload, upload_id, with_for_update={"key_share": True, "read": True})
    if upload is None or upload.member_id != member_id:
        raise RuleError(
            "upload_not_found",
            _("That file is no longer available. Please add it again."),
            upload_id=upload_id,
            member_id=member_id,
        )
    if require_image and upload.width is None:
        raise RuleError("not_an_image", _("Choose a JPEG, PNG or WebP photo."), mime=upload.mime)
    return upload
