"""Dated sets of measurements. Callers of the writes lock the client first."""

from decimal import Decimal
from fractions import Fraction
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.clients.models import Client, MeasurementSet
from ourela.clients.schemas import (
    MAX_MEASUREMENT_COUNT,
    MeasurementDefaults,
    MeasurementResponse,
    MeasurementSetInput,
    MeasurementSetResponse,
)
from ourela.core.errors import NotFoundError
from ourela.core.money import round_decimal
from ourela.core.records import load_records

MILLIMETRES_BY_UNIT = {"mm": Fraction(1), "cm": Fraction(10), "in": Fraction("25.4")}
RECENT_SET_COUNT = 20


async def save_measurement_set(
    session: AsyncSession, caller: Caller, client: Client, set_id: UUID, body: MeasurementSetInput
) -> None:
    """Create or replace the set, so that a repeated request stores it once."""
    measured_on = body.measured_on or caller.today
    caller.check_not_future(measured_on, field="measuredOn")
    values = body.model_dump(mode="json", by_alias=False)
    values["measured_on"] = measured_on
    stored = await session.get(MeasurementSet, set_id)
    if stored is None:
        session.add(MeasurementSet(id=set_id, member_id=caller.id, client_id=client.id, **values))
    elif stored.client_id == client.id:
        stored.sqlmodel_update(values)
    else:
        raise NotFoundError(set_id=set_id, client_id=client.id)
    client.source_sale_id = None


async def delete_measurement_set(session: AsyncSession, client: Client, set_id: UUID) -> None:
    await session.exec(delete(MeasurementSet).filter_by(id=set_id, client_id=client.id))


def _build_set_response(
    stored: MeasurementSet, earlier_millimetres: dict[str, Fraction]
) -> MeasurementSetResponse:
    """Compare `stored` with `earlier_millimetres`, by label, and add its own values to them."""
    factor = MILLIMETRES_BY_UNIT[stored.unit]
    measurements = []
    for item in stored.measurements:
        key, millimetres = item["label"].casefold(), Fraction(item["value"]) * factor
        earlier = earlier_millimetres.get(key)
        change = None if earlier is None else round_decimal((millimetres - earlier) / factor, 3)
        earlier_millimetres[key] = millimetres
        measurements.append(
            MeasurementResponse(label=item["label"], value=Decimal(item["value"]), change=change)
        )
    return MeasurementSetResponse(
        id=stored.id, measured_on=stored.measured_on, unit=stored.unit, measurements=measurements
    )


async def list_measurement_sets(
    session: AsyncSession, client: Client
) -> list[MeasurementSetResponse]:
    """The latest set comes first."""
    order_by = ("measured_on", "created_at")
    sets = await load_records(session, MeasurementSet, order_by=order_by, client_id=client.id)
    millimetres: dict[str, Fraction] = {}
    return [_build_set_response(item, millimetres) for item in sets][::-1]


async def get_measurement_defaults(session: AsyncSession, caller: Caller) -> MeasurementDefaults:
    statement = (
        select(MeasurementSet)
        .filter_by(member_id=caller.id)
        .order_by(col(MeasurementSet.created_at).desc())
        .limit(RECENT_SET_COUNT)
    )
    recent_sets = (await session.exec(statement)).all()
    labels: dict[str, str] = {}
    for stored in recent_sets:
        for item in stored.measurements:
            labels.setdefault(item["label"].casefold(), item["label"])
    return MeasurementDefaults(
        unit=recent_sets[0].unit if recent_sets else None,
        labels=list(labels.values())[:MAX_MEASUREMENT_COUNT],
    )
