from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from anyio import CapacityLimiter, to_thread
from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.datastructures import UploadFile

from ourela.core.errors import RuleError, TooLargeError
from ourela.core.middleware import MEBIBYTE
from ourela.core.rate_limits import RateLimit
from ourela.uploads import file_types, storage
from ourela.uploads.models import Upload
from ourela.uploads.photos import write_photo, write_tiff
from ourela.uploads.videos import write_video

MAX_UPLOAD_SIZE = 25 * MEBIBYTE
# Room for the multipart boundaries and the other fields around a file of the maximum size.
MULTIPART_OVERHEAD = 64 * 1024
HEADER_SIZE = 8192

UPLOAD_LIMIT = RateLimit("upload", 60, timedelta(hours=1), "That was 60 uploads in an hour.")

# A decoded image at the pixel limit takes about 400 MB.
_image_limiter = CapacityLimiter(2)
_video_limiter = CapacityLimiter(2)


async def _copy_file(file: UploadFile, path: Path) -> None:
    async with aiofiles.open(path, "wb") as destination:
        while chunk := await file.read(MEBIBYTE):
            await destination.write(chunk)


async def _write_file(upload: Upload, file: UploadFile) -> None:
    """Images and videos lose their metadata, as a home atelier's GPS position is a home address."""
    path = storage.get_file_path(upload.id)
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    await file.seek(0)
    if upload.mime in file_types.PHOTO_MIME_TYPES:
        thumbnail_path = storage.get_thumbnail_path(upload.id)
        upload.width, upload.height = await to_thread.run_sync(
            write_photo, file.file, path, thumbnail_path, limiter=_image_limiter
        )
    elif upload.mime == file_types.TIFF_MIME_TYPE:
        await to_thread.run_sync(write_tiff, file.file, path, limiter=_image_limiter)
    elif upload.mime in file_types.VIDEO_MIME_TYPES:
        await to_thread.run_sync(write_video, file.file, path, upload.mime, limiter=_video_limiter)
    else:
        await _copy_file(file, path)
    upload.size = await aiofiles.os.path.getsize(path)


async def store_upload(
    session: AsyncSession,
    file: UploadFile,
    *,
    member_id: UUID | None,
    max_size: int = MAX_UPLOAD_SIZE,
) -> Upload:
    """Check and store `file`. `member_id` is None for the operator's content."""
    name = file_types.clean_file_name(file.filename or "")
    if (file.size or 0) > max_size:
        message = f"That is larger than the {max_size // MEBIBYTE} MB limit."
        raise TooLargeError("too_large", message, field="file", size=file.size, max_size=max_size)
    header = await file.read(HEADER_SIZE)
    if not header:
        raise RuleError("empty_file", "That file is empty.", field="file")
    file_types.reject_executable(name, header)
    file_types.reject_camera_raw(name)
    name, mime = file_types.detect_stored_type(name, header)
    upload = Upload(id=uuid4(), member_id=member_id, name=name, mime=mime, size=0)
    try:
        await _write_file(upload, file)
    except BaseException:
        storage.delete_files(upload.id)
        raise
    session.add(upload)
    await session.flush()
    return upload


async def get_own_upload(
    session: AsyncSession, *, member_id: UUID, upload_id: UUID, require_image: bool = False
) -> Upload:
    """Return an upload that `member_id` may attach to a record: only its uploader may."""
    # The share lock keeps the clean-up job from deleting it before the reference commits.
    upload = await session.get(Upload, upload_id, with_for_update={"key_share": True, "read": True})
    if upload is None or upload.member_id != member_id:
        raise RuleError(
            "upload_not_found",
            "That file is no longer available. Please add it again.",
            upload_id=upload_id,
            member_id=member_id,
        )
    if require_image and upload.width is None:
        raise RuleError("not_an_image", "Choose a JPEG, PNG or WebP photo.", mime=upload.mime)
    return upload
