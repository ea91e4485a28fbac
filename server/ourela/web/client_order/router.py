"""What only an order's link offers. `client_quote/router.py` serves the page and its images."""

from uuid import UUID

from fastapi import APIRouter, Response

from ourela.ateliers.service import get_atelier
from ourela.core.database import ReadSession
from ourela.core.errors import NotFoundError
from ourela.orders.appointments import build_calendar_response, get_appointment
from ourela.orders.links import find_linked_order

router = APIRouter(prefix="/q/{token}")


@router.get("/dates/{appointment_id}.ics")
async def download_appointment(session: ReadSession, token: str, appointment_id: UUID) -> Response:
    linked = await find_linked_order(session, token)
    if linked is None:
        raise NotFoundError(appointment_id=appointment_id)
    order, member = linked
    appointment = await get_appointment(session, order, appointment_id)
    atelier = await get_atelier(session, member.id)
    return build_calendar_response(appointment, attendee=atelier.name, time_zone=member.time_zone)
