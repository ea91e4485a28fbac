"""A mail provider posts here without browser headers, so the link's signature is the only check."""

from uuid import UUID

from fastapi import APIRouter, Response

from ourela.core.database import ReadSession, WriteSession
from ourela.core.i18n import _, set_reader
from ourela.notifications.preferences import update_preferences
from ourela.notifications.schemas import PreferencesUpdate
from ourela.notifications.unsubscribing import get_subscriber
from ourela.web.rendering import render_notice, render_page

router = APIRouter(prefix="/unsubscribe", include_in_schema=False)


@router.get("/{member_id}/{signature}")
async def show_unsubscribe_form(session: ReadSession, member_id: UUID, signature: str) -> Response:
    set_reader(await get_subscriber(session, member_id, signature))
    return render_page("account/unsubscribe.html")


@router.post("/{member_id}/{signature}")
async def unsubscribe_member(session: WriteSession, member_id: UUID, signature: str) -> Response:
    set_reader(await get_subscriber(session, member_id, signature))
    await update_preferences(session, member_id, PreferencesUpdate(mail=False))
    return render_notice(
        icon="check",
        title=_("These mails have stopped"),
        message=_("You can turn them on again in the app, under Settings."),
    )
