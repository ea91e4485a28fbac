"""An order's dates, such as fittings and pick-ups. Callers lock the order before a write."""

from datetime import UTC, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import Response
from icalendar import Alarm, Calendar, Event
from sqlalchemy import bindparam
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.clock import get_now
from ourela.core.errors import NotFoundError, RuleError
from ourela.core.i18n import _
from ourela.core.records import calculate_request_digest, find_repeated_create
from ourela.orders.models import Appointment, Order
from ourela.orders.schemas import AppointmentCreate, AppointmentUpdate

MAX_APPOINTMENT_COUNT = 50
DURATION = timedelta(hours=1)
ALARM_OFFSET = timedelta(days=-1)
EARLIEST_FIRST = (col(Appointment.starts_on), col(Appointment.start_time).nulls_first())
_APPOINTMENTS = (
    select(Appointment).filter_by(order_id=bindparam("order_id")).order_by(*EARLIEST_FIRST)
)


async def load_appointments(session: AsyncSession, order: Order) -> list[Appointment]:
    return list(await session.exec(_APPOINTMENTS, params={"order_id": order.id}))


async def get_appointment(session: AsyncSession, order: Order, appointment_id: UUID) -> Appointment:
    appointment = await session.get(Appointment, appointment_id)
    if appointment is None or appointment.order_id != order.id:
        raise NotFoundError(appointment_id=appointment_id, order_id=order.id)
    return appointment


async def create_appointment(session: AsyncSession, order: Order, body: AppointmentCreate) -> None:
    digest = f"{order.id}:{calculate_request_digest(body)}"
    if await find_repeated_create(
        session, Appointment, member_id=order.member_id, record_id=body.id, request_digest=digest
    ):
        return
    if len(await load_appointments(session, order)) >= MAX_APPOINTMENT_COUNT:
        message = _("An order can have up to {limit} dates.", limit=MAX_APPOINTMENT_COUNT)
        raise RuleError("too_many_appointments", message, order_id=order.id)
    session.add(
        Appointment(
            **body.model_dump(by_alias=False),
            member_id=order.member_id,
            order_id=order.id,
            request_digest=digest,
        )
    )


async def update_appointment(
    session: AsyncSession, order: Order, appointment_id: UUID, body: AppointmentUpdate
) -> None:
    appointment = await get_appointment(session, order, appointment_id)
    appointment.sqlmodel_update(body.get_changes())
    appointment.revision += 1


async def delete_appointment(session: AsyncSession, order: Order, appointment_id: UUID) -> None:
    await session.exec(delete(Appointment).filter_by(id=appointment_id, order_id=order.id))


def build_calendar_response(appointment: Appointment, *, attendee: str, time_zone: str) -> Response:
    """Return an `.ics` file whose title names `attendee`, the person whom its reader meets."""
    summary = f"{appointment.title} · {attendee}"
    event = Event.new(
        uid=appointment.id, sequence=appointment.revision, stamp=get_now(), summary=summary
    )
    if appointment.start_time is None:
        event.start = appointment.starts_on
        event.end = appointment.starts_on + timedelta(days=1)
    else:
        start = datetime.combine(appointment.starts_on, appointment.start_time, ZoneInfo(time_zone))
        event.start = start.astimezone(UTC)
        event.end = event.start + DURATION
    alarm = Alarm.new(description=summary)
    alarm.add("action", "DISPLAY")
    alarm.add("trigger", ALARM_OFFSET)
    event.add_component(alarm)
    calendar = Calendar.new(prodid="-//Ourela//Orders//EN", subcomponents=[event])
    headers = {"Content-Disposition": f'attachment; filename="{appointment.starts_on}.ics"'}
    return Response(calendar.to_ical(), media_type="text/calendar", headers=headers)
