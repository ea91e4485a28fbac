from functools import partial
from pathlib import Path

from fastapi.responses import FileResponse

from ourela.core.errors import NotFoundError
from ourela.uploads import photos, processing, storage
from ourela.uploads.file_types import PHOTO_MIME_TYPES, VIDEO_MIME_TYPES
from ourela.uploads.models import Upload
from ourela.uploads.previews import PREVIEW_MIME_TYPE, PREVIEW_SIZE
from ourela.uploads.variants import Variant, write_variant
from ourela.uploads.video_thumbnails import write_video_thumbnail

FILE_HEADERS = {
    "Cache-Control": "private, max-age=3600",
    "Vary": "Authorization, Cookie",
    "Content-Security-Policy": "default-src 'none'; media-src 'self'; sandbox",
}


def build_file_response(upload: Upload, *, thumbnail: bool = False) -> FileResponse:
    """Serve an upload after its authorization. Range requests are supported."""
    path = storage.get_thumbnail_path(upload.id) if thumbnail else storage.get_file_path(upload.id)
    if not path.exists():
        raise NotFoundError(upload_id=upload.id, thumbnail=thumbnail)
    if thumbnail:
        return FileResponse(path, media_type=PREVIEW_MIME_TYPE, headers=FILE_HEADERS)
    # iOS plays a voice message only with its real type, since the address has no extension.
    is_inline = upload.mime in PHOTO_MIME_TYPES | VIDEO_MIME_TYPES or bool(upload.waveform)
    return FileResponse(
        path,
        media_type=upload.mime if is_inline else "application/octet-stream",
        filename=upload.name,
        content_disposition_type="inline" if is_inline else "attachment",
        headers=FILE_HEADERS,
    )


async def build_thumbnail_response(upload: Upload) -> FileResponse:
    """A photo's thumbnail is written with its upload, and a video's on the first request."""
    if upload.mime in VIDEO_MIME_TYPES:
        write_copy = partial(write_video_thumbnail, mime=upload.mime)
        path = storage.get_thumbnail_path(upload.id)
        await processing.write_missing_copy(upload, path, write_copy)
    return build_file_response(upload, thumbnail=True)


async def build_small_thumbnail_response(upload: Upload) -> FileResponse:
    """It is reduced from the thumbnail, on the first request."""
    thumbnail = await build_thumbnail_response(upload)
    path = storage.get_small_thumbnail_path(upload.id)
    await processing.write_missing_small_thumbnail(Path(thumbnail.path), path)
    return FileResponse(path, media_type=PREVIEW_MIME_TYPE, headers=FILE_HEADERS)


def _get_photo_size(upload: Upload) -> tuple[int, int]:
    """Raise NotFoundError unless `upload` is a photo whose file exists."""
    if not (upload.width and upload.height and storage.get_file_path(upload.id).exists()):
        raise NotFoundError(upload_id=upload.id)
    return upload.width, upload.height


async def build_preview_response(upload: Upload) -> FileResponse:
    """Serve a photo with no side above PREVIEW_SIZE. A copy is written on the first request."""
    if max(_get_photo_size(upload)) <= PREVIEW_SIZE and upload.mime in PHOTO_MIME_TYPES:
        return build_file_response(upload)
    path = storage.get_preview_path(upload.id)
    await processing.write_missing_copy(upload, path, photos.write_preview)
    return FileResponse(path, media_type=PREVIEW_MIME_TYPE, headers=FILE_HEADERS)


async def build_variant_response(upload: Upload, variant: Variant) -> FileResponse:
    """Serve a photo as `variant`, which is written on the first request."""
    path = storage.get_variant_path(upload.id, variant.name)
    write_copy = partial(write_variant, size=_get_photo_size(upload), variant=variant)
    await processing.write_missing_copy(upload, path, write_copy, is_public=True)
    return FileResponse(path, media_type=f"image/{variant.image_format}", headers=FILE_HEADERS)
