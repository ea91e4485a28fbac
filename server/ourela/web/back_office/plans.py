from uuid import UUID

from fastapi import APIRouter, Response
from wtforms import SelectChoice, SelectMultipleField

from ourela.core.database import WriteSession
from ourela.core.errors import RuleError
from ourela.core.i18n import _, lazy_gettext
from ourela.core.records import get_record
from ourela.core.search import SearchQuery
from ourela.memberships import plans
from ourela.memberships.queries import count_plan_members
from ourela.plans.models import MODULE_NAMES, Plan
from ourela.plans.queries import list_plans
from ourela.web.back_office.forms import lock_form_record
from ourela.web.back_office.page import BackOfficePage, redirect_with_notice
from ourela.web.back_office.short_lists import OffsetCursor, build_search_page
from ourela.web.form_fields import build_text_field
from ourela.web.forms import PageForm, roll_back_on_refusal

router = APIRouter(prefix="/plans")

LIST_PATH = "/admin/plans"


class PlanForm(PageForm):
    name = build_text_field(lazy_gettext("Name"), 40)
    description = build_text_field(
        lazy_gettext("Description"),
        200,
        required=False,
        description=lazy_gettext("Shown on the membership page."),
    )
    modules = SelectMultipleField(
        lazy_gettext("Modules"),
        choices=[SelectChoice(*pair) for pair in MODULE_NAMES.items()],
        description=lazy_gettext(
            "Removing a module hides its data from members and deletes none of it."
        ),
    )


async def _render_plan_form(page: BackOfficePage, form: PlanForm, plan_id: UUID | None) -> Response:
    return await page.render_form(
        form,
        title=_("Edit plan") if plan_id else _("New plan"),
        back_path=LIST_PATH,
        delete_path=plan_id and f"{LIST_PATH}/{plan_id}/delete",
    )


async def _save_plan(page: BackOfficePage, session: WriteSession, plan_id: UUID | None) -> Response:
    form = await PlanForm.read_request(page.request)
    plan = await lock_form_record(session, form, Plan, plan_id)
    if form.validate():
        async with roll_back_on_refusal(session, form):
            await plans.save_plan(session, plan, actor_id=page.administrator.id, **form.data)
            return redirect_with_notice(LIST_PATH)
    return await _render_plan_form(page, form, plan_id)


@router.get("")
async def show_plans(
    page: BackOfficePage, q: SearchQuery = "", cursor: OffsetCursor = 0
) -> Response:
    return await page.render(
        "plans.html",
        plans=build_search_page(await list_plans(page.session), query=q, offset=cursor),
        member_counts=await count_plan_members(page.session),
    )


@router.get("/new")
async def show_new_plan(page: BackOfficePage) -> Response:
    return await _render_plan_form(page, PlanForm(), None)


@router.post("/new")
async def create_plan(page: BackOfficePage, session: WriteSession) -> Response:
    return await _save_plan(page, session, None)


@router.get("/{plan_id}")
async def show_plan(page: BackOfficePage, plan_id: UUID) -> Response:
    form = PlanForm(obj=await get_record(page.session, Plan, plan_id))
    return await _render_plan_form(page, form, plan_id)


@router.post("/{plan_id}")
async def update_plan(page: BackOfficePage, session: WriteSession, plan_id: UUID) -> Response:
    return await _save_plan(page, session, plan_id)


@router.get("/{plan_id}/delete")
async def confirm_plan_deletion(page: BackOfficePage, plan_id: UUID) -> Response:
    plan = await get_record(page.session, Plan, plan_id)
    try:
        await plans.check_plan_unused(page.session, plan)
    except RuleError as error:
        return await page.render(
            "confirm.html",
            title=_("This plan is in use"),
            message=error.message,
            back_path=LIST_PATH,
        )
    return await page.render_confirmation(
        title=_("Delete {name}?", name=plan.name),
        message=_("No member is on this plan. It disappears from the membership page."),
        action_label=_("Delete plan"),
        back_path=f"{LIST_PATH}/{plan_id}",
    )


@router.post("/{plan_id}/delete")
async def delete_plan(page: BackOfficePage, session: WriteSession, plan_id: UUID) -> Response:
    await plans.delete_plan(session, plan_id, actor_id=page.administrator.id)
    return redirect_with_notice(LIST_PATH, "deleted")
