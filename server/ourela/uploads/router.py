from fastapi import APIRouter, Request
from fastapi.responses import FileResponse

from ourela.auth.dependencies import CurrentCaller
from ourela.core.database import WriteSession
from ourela.uploads import service
from ourela.uploads.access import ReadableUpload
from ourela.uploads.models import Upload
from ourela.uploads.multipart import MULTIPART_BODY, receive_file
from ourela.uploads.responses import (
    build_file_response,
    build_preview_response,
    build_small_thumbnail_response,
    build_thumbnail_response,
)
from ourela.uploads.schemas import UploadResponse

router = APIRouter(prefix="/uploads", tags=["uploads"])


@router.post(
    "",
    status_code=201,
    response_model=UploadResponse,
    openapi_extra=MULTIPART_BODY,
    max_body_size=service.MAX_UPLOAD_SIZE + service.MULTIPART_OVERHEAD,
)
async def create_upload(request: Request, session: WriteSession, caller: CurrentCaller) -> Upload:
    await service.UPLOAD_LIMIT.consume_attempt(caller.id)
    async with receive_file(request) as file:
        is_document = str((await request.form()).get("isDocument")).lower() in ("true", "1")
        return await service.store_upload(
            session, file, member_id=caller.id, is_document=is_document
        )


@router.get("/{upload_id}", response_class=FileResponse)
async def download_upload(upload: ReadableUpload) -> FileResponse:
    await service.sanitize_earlier_upload(upload)
    return build_file_response(upload)


@router.get("/{upload_id}/details", response_model=UploadResponse)
async def get_upload(upload: ReadableUpload) -> Upload:
    return upload


@router.get("/{upload_id}/thumbnail", response_class=FileResponse)
async def download_thumbnail(upload: ReadableUpload) -> FileResponse:
    """A photo, or the first frame of a video, with no side above 640 pixels."""
    return await build_thumbnail_response(upload)


@router.get("/{upload_id}/small-thumbnail", response_class=FileResponse)
async def download_small_thumbnail(upload: ReadableUpload) -> FileResponse:
    """The thumbnail with no side above 256 pixels, for a row or an avatar."""
    return await build_small_thumbnail_response(upload)


@router.get("/{upload_id}/preview", response_class=FileResponse)
async def download_preview(upload: ReadableUpload) -> FileResponse:
    """A photo for viewing in full screen, with no side above 2,560 pixels."""
    return await build_preview_response(upload)
