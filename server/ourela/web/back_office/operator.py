from fastapi import APIRouter, Response
from wtforms import IntegerField
from wtforms.validators import NumberRange

from ourela.core.database import WriteSession
from ourela.core.i18n import _, lazy_gettext
from ourela.operator.queries import get_operator_profile
from ourela.web.back_office.page import BackOfficePage, redirect_with_notice
from ourela.web.form_fields import (
    build_email_field,
    build_language_field,
    build_text_field,
    build_url_field,
)
from ourela.web.forms import PageForm

router = APIRouter(prefix="/settings")


class OperatorForm(PageForm):
    name = build_text_field(lazy_gettext("Your organization’s name"), 80)
    language = build_language_field(
        lazy_gettext("Community language"),
        description=lazy_gettext("Invitations use it. Each member then has their own."),
    )
    contact_email = build_email_field(
        lazy_gettext("Contact email"),
        description=lazy_gettext("Published on the membership, rules and privacy pages."),
    )
    contact_phone = build_text_field(
        lazy_gettext("Contact phone"), 30, required=False, render_kw={"inputmode": "tel"}
    )
    app_store_url = build_url_field(lazy_gettext("App Store link"))
    play_store_url = build_url_field(
        lazy_gettext("Google Play link"),
        description=lazy_gettext("The invitation and the password page lead to these two."),
    )
    grace_days = IntegerField(
        lazy_gettext("Grace period, in days"),
        [NumberRange(0, 90)],
        default=3,
        description=lazy_gettext("A member stays active this long after her paid-until date."),
    )
    rules = build_text_field(
        lazy_gettext("Community rules"),
        20_000,
        required=False,
        multiline=True,
        description=lazy_gettext(
            "Markdown. Members accept them before their first post. While this is empty, "
            "the standard rules show."
        ),
        render_kw={"rows": 12},
    )


@router.get("")
async def show_settings(page: BackOfficePage) -> Response:
    form = OperatorForm(obj=await get_operator_profile(page.session))
    return await page.render_form(form, title=_("Settings"))


@router.post("")
async def update_settings(page: BackOfficePage, session: WriteSession) -> Response:
    form = await OperatorForm.read_request(page.request)
    profile = await get_operator_profile(session, for_update=True)
    form.merge_stored_values(OperatorForm(obj=profile))
    if not form.validate():
        return await page.render_form(form, title=_("Settings"))
    session.add(profile.sqlmodel_update(form.data))
    return redirect_with_notice("/admin/settings")
