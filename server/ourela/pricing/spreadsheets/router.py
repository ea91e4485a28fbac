from copy import deepcopy
from typing import Annotated, Any

from fastapi import APIRouter, Depends, Query, Request
from pydantic import ValidationError

from ourela.auth.dependencies import PricingCaller
from ourela.core.database import ReadSession
from ourela.core.errors import RuleError, TooLargeError
from ourela.core.i18n import _
from ourela.core.middleware import MEBIBYTE
from ourela.core.validation_messages import describe_error
from ourela.pricing.spreadsheets import export_queries, service
from ourela.pricing.spreadsheets.schemas import ImportLayout, ImportMapping, ImportReport
from ourela.spreadsheets.files import MAX_FILE_SIZE
from ourela.spreadsheets.writing import XlsxResponse, build_xlsx_response
from ourela.uploads.multipart import MULTIPART_BODY, receive_file
from ourela.uploads.service import MULTIPART_OVERHEAD

router = APIRouter(max_body_size=MAX_FILE_SIZE + MULTIPART_OVERHEAD)

IMPORT_BODY: dict[str, Any] = deepcopy(MULTIPART_BODY)
IMPORT_BODY["requestBody"]["content"]["multipart/form-data"]["schema"]["properties"]["mapping"] = {
    "type": "string",
    "contentMediaType": "application/json",
    "examples": ['{"sheets": [{"index": 0, "columns": ["name", null, "pricePaid"]}], "unit": "m"}'],
}


def _parse_mapping(text: object) -> ImportMapping:
    try:
        return ImportMapping.model_validate_json(str(text or "{}"))
    except ValidationError as error:
        raise RuleError("invalid", describe_error(error.errors()[0]), field="mapping") from error


async def read_import_request(
    request: Request,
    caller: PricingCaller,
    locale: Annotated[str, Query(max_length=100, description="Defaults to the member's.")] = "",
) -> service.ImportRequest:
    locale_mark = service.get_decimal_mark(locale or caller.locale)
    async with receive_file(request) as file:
        content = await file.read()
        mapping = _parse_mapping((await request.form()).get("mapping"))
    if len(content) > MAX_FILE_SIZE:
        message = _("That is larger than the {limit} MB limit.", limit=MAX_FILE_SIZE // MEBIBYTE)
        raise TooLargeError("too_large", message, field="file", size=len(content))
    return service.ImportRequest(caller.id, caller.currency, locale_mark, content, mapping)


ReceivedImport = Annotated[service.ImportRequest, Depends(read_import_request)]


@router.post("/supplies/import", tags=["supplies"], openapi_extra=IMPORT_BODY)
async def import_supplies(
    request: Request,
    received_import: ReceivedImport,
    dry_run: Annotated[bool, Query(alias="dryRun")] = False,
) -> ImportReport:
    """Closing the connection before the import ends cancels it."""
    return await service.import_supplies(
        received_import, dry_run=dry_run, is_cancelled=request.is_disconnected
    )


@router.post("/supplies/import/layout", tags=["supplies"], openapi_extra=IMPORT_BODY)
async def describe_import_layout(received_import: ReceivedImport) -> ImportLayout:
    """Stores nothing."""
    return await service.describe_layout(received_import)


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
