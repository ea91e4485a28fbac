"""The pages of a member import. The choice of columns travels in the query string."""

from collections import Counter
from typing import Annotated, Literal, get_args
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response
from wtforms import FileField

from ourela.core.database import WriteSession
from ourela.core.errors import RuleError
from ourela.core.i18n import _, lazy_gettext
from ourela.core.middleware import MEBIBYTE
from ourela.core.records import get_record
from ourela.mail.transport import has_sender
from ourela.memberships.importing import service
from ourela.memberships.importing.dates import find_ambiguous_date
from ourela.memberships.importing.layout import Layout
from ourela.memberships.importing.models import ImportStatus, MemberImport
from ourela.memberships.importing.schemas import DateOrder, ImportOptions, Meaning, RowStatus
from ourela.plans.queries import list_plans
from ourela.spreadsheets.files import MAX_FILE_SIZE, format_cell
from ourela.spreadsheets.schemas import TextEncoding
from ourela.uploads.service import MULTIPART_OVERHEAD
from ourela.web.back_office.page import BackOfficePage
from ourela.web.form_fields import clean_text
from ourela.web.form_files import get_chosen_file
from ourela.web.forms import PageForm, roll_back_on_refusal
from ourela.web.rendering import redirect_to

router = APIRouter(prefix="/members/import")

MAX_SHOWN_ROW_COUNT = 100
# A form takes at most 1,000 fields.
MAX_CONFIRMATION_COUNT = 900


class FileForm(PageForm):
    file = FileField(
        lazy_gettext("Spreadsheet"),
        description=lazy_gettext(
            "XLSX, XLS, ODS or CSV, with up to 10,000 people: name and email, and optionally "
            "username, plan and paid-until date. You check it before anyone is invited."
        ),
        render_kw={"data-max-megabytes": MAX_FILE_SIZE // MEBIBYTE},
    )


async def read_options(
    columns: Annotated[list[Meaning | Literal[""]], Query(alias="column", default_factory=list)],
    sheet: Annotated[int | None, Query(ge=0)] = None,
    encoding: TextEncoding | None = None,
    date_order: DateOrder | Literal[""] = "",
    plan: UUID | None = None,
) -> ImportOptions:
    return ImportOptions(
        sheet_index=sheet,
        encoding=encoding,
        columns=[meaning or None for meaning in columns],
        date_order=date_order or None,
        plan_id=plan,
    )


Options = Annotated[ImportOptions, Depends(read_options)]


async def _render_file_form(page: BackOfficePage, form: FileForm) -> Response:
    return await page.render_form(
        form, title=_("Import members"), back_path="/admin/members", submit_label=_("Continue")
    )


@router.get("")
async def show_file_form(page: BackOfficePage) -> Response:
    return await _render_file_form(page, FileForm())


@router.post("", max_body_size=MAX_FILE_SIZE + MULTIPART_OVERHEAD)
async def upload_file(page: BackOfficePage, session: WriteSession) -> Response:
    form = await FileForm.read_request(page.request, max_files=1)
    async with roll_back_on_refusal(session, form):
        file = get_chosen_file(form.file)
        if file is None:
            raise RuleError("required", _("Choose a file."), field="file")
        draft = MemberImport(
            id=form.submission_id,
            actor_id=page.administrator.id,
            file_name=clean_text(file.filename)[:100],
            content=await file.read(),
        )
        await service.store_draft(session, draft)
        return redirect_to(f"/admin/members/import/{draft.id}")
    return await _render_file_form(page, form)


async def _render_columns(
    page: BackOfficePage,
    job: MemberImport,
    layout: Layout,
    options: ImportOptions,
    problem: str = "",
) -> Response:
    return await page.render(
        "import_columns.html",
        status_code=422 if problem else 200,
        job=job,
        layout=layout,
        options=options,
        problem=problem,
        format_cell=format_cell,
        encodings=get_args(TextEncoding),
        ambiguous_date=find_ambiguous_date(layout.list_cells(Meaning.PAID_UNTIL)),
        plans=await list_plans(page.session),
    )


@router.get("/{import_id}")
async def show_import(page: BackOfficePage, import_id: UUID, options: Options) -> Response:
    """The columns of a draft, or else the progress."""
    job = await get_record(page.session, MemberImport, import_id)
    if job.status != ImportStatus.DRAFT:
        return await page.render("import_progress.html", job=job, can_send_mail=has_sender())
    return await _render_columns(
        page, job, await service.load_layout(job.content, options), options
    )


@router.api_route("/{import_id}/preview", methods=["GET", "POST"])
async def preview_import(
    page: BackOfficePage, session: WriteSession, import_id: UUID, options: Options
) -> Response:
    """A POST queues what the GET showed."""
    job = await get_record(page.session, MemberImport, import_id)
    progress_page = redirect_to(f"/admin/members/import/{import_id}")
    if job.status != ImportStatus.DRAFT:
        return progress_page
    layout = await service.load_layout(job.content, options)
    try:
        rows = await service.preview_import(page.session, layout, options, page.administrator)
    except RuleError as error:
        return await _render_columns(page, job, layout, options, error.message)
    if page.request.method == "POST":
        form_data = await page.request.form(max_files=0)
        chosen_ids = {row.number: str(form_data.get(f"row-{row.number}")) for row in rows}
        await service.queue_import(session, import_id, rows, chosen_ids)
        return progress_page
    limits = {RowStatus.UNCONFIRMED: MAX_CONFIRMATION_COUNT}
    return await page.render(
        "import_preview.html",
        job=job,
        counts=Counter(row.status for row in rows),
        rows_by_status={
            status: [row for row in rows if row.status == status][
                : limits.get(status, MAX_SHOWN_ROW_COUNT)
            ]
            for status in RowStatus
        },
        plan_names={plan.id: plan.name for plan in await list_plans(page.session)},
        can_send_mail=has_sender(),
    )
