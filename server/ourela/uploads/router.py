from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import FileResponse

from ourela.auth.dependencies import CurrentCaller, DownloadCaller
from ourela.core.database import ReadSession, WriteSession
from ourela.uploads import service
from ourela.uploads.access import get_readable_upload
from ourela.uploads.models import Upload
from ourela.uploads.multipart import MULTIPART_BODY, receive_file
from ourela.uploads.responses import build_file_response
from ourela.uploads.schemas import UploadResponse

router = APIRouter(prefix="/uploads", tags=["uploads"])


@router.post(
    "",
    status_code=201,
    response_model=UploadResponse,
    openapi_extra=MULTIPART_BODY,
    max_body_size=service.MAX_UPLOAD_SIZE + service.MULTIPART_OVERHEAD,
)
async def create_upload(
    request: Request, autocommit_session: ReadSession, session: WriteSession, caller: CurrentCaller
) -> Upload:
    await service.UPLOAD_LIMIT.consume(autocommit_session, caller.id)
    async with receive_file(request, autocommit_session) as file:
        return await service.store_upload(session, file, member_id=caller.id)


@router.get("/{upload_id}", response_class=FileResponse)
async def download_upload(
    session: ReadSession, caller: DownloadCaller, upload_id: UUID
) -> FileResponse:
    return build_file_response(await get_readable_upload(session, caller, upload_id))


@router.get("/{upload_id}/thumbnail", response_class=FileResponse)
async def download_thumbnail(
    session: ReadSession, caller: DownloadCaller, upload_id: UUID
) -> FileResponse:
    upload = await get_readable_upload(session, caller, upload_id)
    return build_file_response(upload, thumbnail=True)
