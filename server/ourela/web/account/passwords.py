"""The pages that request a password link and set a password."""

from fastapi import APIRouter, Request, Response
from sqlmodel.ext.asyncio.session import AsyncSession
from wtforms import PasswordField
from wtforms.validators import EqualTo, Length

from ourela.accounts import password_links, passwords
from ourela.auth.hashing import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from ourela.core.database import ReadSession, WriteSession
from ourela.core.i18n import _, lazy_gettext, set_reader
from ourela.mail.transport import has_sender
from ourela.operator.queries import get_operator_profile
from ourela.web.form_fields import build_text_field, limit_length
from ourela.web.forms import PageForm
from ourela.web.rendering import render_notice, render_page

router = APIRouter()


class ResetRequestForm(PageForm):
    username = build_text_field(lazy_gettext("Username or email"), 254)


class SetPasswordForm(PageForm):
    password = PasswordField(
        lazy_gettext("New password"),
        [
            Length(
                MIN_PASSWORD_LENGTH,
                message=lazy_gettext("Use at least {limit} characters.", limit=MIN_PASSWORD_LENGTH),
            ),
            limit_length(MAX_PASSWORD_LENGTH),
        ],
        description=lazy_gettext("At least {limit} characters.", limit=MIN_PASSWORD_LENGTH),
    )
    confirmation = PasswordField(
        lazy_gettext("Repeat the password"),
        [EqualTo("password", lazy_gettext("The two passwords differ."))],
    )


async def _render_reset_page(
    session: AsyncSession, form: ResetRequestForm, *, is_requested: bool = False
) -> Response:
    return render_page(
        "account/forgot_password.html",
        form=form,
        is_requested=is_requested,
        can_send_mail=has_sender(),
        operator=await get_operator_profile(session),
    )


@router.get("/forgot-password")
async def show_reset_form(session: ReadSession) -> Response:
    return await _render_reset_page(session, ResetRequestForm())


@router.post("/forgot-password")
async def request_password_reset(request: Request, session: WriteSession) -> Response:
    form = await ResetRequestForm.read_request(request)
    if not form.validate():
        return await _render_reset_page(session, form)
    await password_links.request_password_reset(session, form.data["username"])
    return await _render_reset_page(session, form, is_requested=True)


def _render_expired_link() -> Response:
    return render_notice(
        icon="link-2-off",
        title=_("This link has expired"),
        message=_(
            "A link works once, for a limited time. Ask for a new one in the app, under "
            "“Forgot your password?”."
        ),
        status_code=410,
    )


async def _render_password_page(
    session: AsyncSession, code: str, form: SetPasswordForm
) -> Response:
    member = await password_links.find_link_member(session, code)
    if member is None:
        return _render_expired_link()
    set_reader(member)
    return render_page("account/set_password.html", form=form, member=member)


@router.get("/set-password")
async def show_password_form(session: ReadSession, code: str = "") -> Response:
    return await _render_password_page(session, code, SetPasswordForm())


@router.post("/set-password")
async def set_password(request: Request, session: WriteSession, code: str = "") -> Response:
    form = await SetPasswordForm.read_request(request)
    if not form.validate():
        return await _render_password_page(session, code, form)
    member = await passwords.set_password_with_code(
        session, code=code, password=form.data["password"], submission_id=form.submission_id
    )
    if member is None:
        return _render_expired_link()
    set_reader(member)
    store_links = (await get_operator_profile(session)).list_store_links()
    return render_page("account/password_set.html", member=member, store_links=store_links)
