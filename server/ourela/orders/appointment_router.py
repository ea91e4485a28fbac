from uuid import UUID

from fastapi import APIRouter, Response

from ourela.auth.dependencies import OrdersCaller
from ourela.core.database import ReadSession, WriteSession
from ourela.orders import appointments
from ourela.orders.dependencies import LockedOrder, OwnOrder
from ourela.orders.queries import build_order_response
from ourela.orders.schemas import AppointmentCreate, AppointmentUpdate, OrderResponse

router = APIRouter(prefix="/{order_id}/appointments")


@router.post("", status_code=201)
async def create_appointment(
    session: WriteSession, order: LockedOrder, body: AppointmentCreate
) -> OrderResponse:
    await appointments.create_appointment(session, order, body)
    return await build_order_response(session, order)


@router.patch("/{appointment_id}")
async def update_appointment(
    session: WriteSession, order: LockedOrder, appointment_id: UUID, body: AppointmentUpdate
) -> OrderResponse:
    await appointments.update_appointment(session, order, appointment_id, body)
    return await build_order_response(session, order)


@router.delete("/{appointment_id}")
async def delete_appointment(
    session: WriteSession, order: LockedOrder, appointment_id: UUID
) -> OrderResponse:
    await appointments.delete_appointment(session, order, appointment_id)
    return await build_order_response(session, order)


@router.get("/{appointment_id}/calendar", response_class=Response)
async def get_appointment_calendar(
    session: ReadSession, caller: OrdersCaller, order: OwnOrder, appointment_id: UUID
) -> Response:
    """The appointment as an `.ics` file."""
    appointment = await appointments.get_appointment(session, order, appointment_id)
    return appointments.build_calendar_response(
        appointment, attendee=order.client_name, time_zone=caller.time_zone
    )
