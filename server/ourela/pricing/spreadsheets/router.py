from typing import Annotated

from fastapi import APIRouter, Query, Request

from ourela.auth.dependencies import PricingCaller
from ourela.core.database import ReadSession
from ourela.core.errors import TooLargeError
from ourela.core.i18n import _
from ourela.core.middleware import MEBIBYTE
from ourela.pricing.spreadsheets import export_queries, service
from ourela.pricing.spreadsheets.schemas import ImportReport
from ourela.pricing.spreadsheets.writing import XlsxResponse, build_xlsx_response
from ourela.uploads.multipart import MULTIPART_BODY, receive_file
from ourela.uploads.service import MULTIPART_OVERHEAD

MAX_FILE_SIZE = 5 * MEBIBYTE

router = APIRouter(max_body_size=MAX_FILE_SIZE + MULTIPART_OVERHEAD)


@router.post("/supplies/import", tags=["supplies"], openapi_extra=MULTIPART_BODY)
async def import_supplies(
    request: Request,
    read_session: ReadSession,
    caller: PricingCaller,
    dry_run: Annotated[bool, Query(alias="dryRun")] = False,
    locale: Annotated[str, Query(max_length=35, description="Defaults to the member's.")] = "",
) -> ImportReport:
    locale_mark = service.get_decimal_mark(locale or caller.locale)
    async with receive_file(request, read_session) as file:
        content = await file.read()
    if len(content) > MAX_FILE_SIZE:
        message = _("That is larger than the {limit} MB limit.", limit=MAX_FILE_SIZE // MEBIBYTE)
        raise TooLargeError("too_large", message, field="file", size=len(content))
    return await service.import_supplies(
        member_id=caller.id, content=content, locale_mark=locale_mark, dry_run=dry_run
    )


@router.get("/supplies/import-template", tags=["supplies"], response_class=XlsxResponse)
async def get_import_template(caller: PricingCaller) -> XlsxResponse:
    return await build_xlsx_response(export_queries.build_template_sheet())


@router.get("/supplies/export", tags=["supplies"], response_class=XlsxResponse)
async def export_supplies(session: ReadSession, caller: PricingCaller) -> XlsxResponse:
    return await build_xlsx_response(await export_queries.build_supplies_sheet(session, caller.id))


@router.get("/products/export", tags=["products"], response_class=XlsxResponse)
async def export_price_list(session: ReadSession, caller: PricingCaller) -> XlsxResponse:
    sheet = await export_queries.build_price_list(
        session, member_id=caller.id, currency=caller.currency
    )
    return await build_xlsx_response(sheet)
