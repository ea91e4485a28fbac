from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field, field_validator

from ourela.ateliers.schemas import Contact
from ourela.core.i18n import _
from ourela.core.schemas import (
    ApiModel,
    BlankAsNone,
    CalendarDate,
    DecimalText,
    Name,
    Quantity,
    RequestModel,
    build_patch_field,
)
from ourela.core.versions import VersionedUpdate

MAX_PHOTO_COUNT = 100
MAX_MEASUREMENT_COUNT = 60

LengthUnit = Literal["cm", "mm", "in"]


class ClientInput(RequestModel):
    client_contact: Contact = None
    notes: Annotated[str | None, Field(max_length=20_000), BlankAsNone] = None
    photo_ids: list[UUID] = Field(default_factory=list, max_length=MAX_PHOTO_COUNT)


class ClientCreate(ClientInput):
    id: UUID = Field(default_factory=uuid4)
    client_name: Name


class ClientUpdate(ClientInput, VersionedUpdate):
    client_name: Name = build_patch_field()


class ClientMerge(RequestModel):
    source_id: UUID = Field(description="The record that is merged into this one, then deleted.")


class MeasurementInput(RequestModel):
    label: Annotated[str, Field(min_length=1, max_length=40)]
    value: Quantity


class MeasurementSetInput(RequestModel):
    measured_on: CalendarDate | None = Field(default=None, description="Defaults to today.")
    unit: LengthUnit = "cm"
    measurements: list[MeasurementInput] = Field(min_length=1, max_length=MAX_MEASUREMENT_COUNT)

    @field_validator("measurements")
    @classmethod
    def reject_repeated_labels(cls, measurements: list[MeasurementInput]) -> list[MeasurementInput]:
        if len({item.label.casefold() for item in measurements}) < len(measurements):
            raise ValueError(_("Give each measurement its own name."))
        return measurements


class MeasurementResponse(ApiModel):
    label: str
    value: DecimalText
    change: DecimalText | None = Field(
        description="Since the latest earlier set that has this label, in this set's unit."
    )


class MeasurementSetResponse(ApiModel):
    id: UUID
    measured_on: date
    unit: LengthUnit
    measurements: list[MeasurementResponse]


class MeasurementDefaults(ApiModel):
    """What the member measured most recently, on any client."""

    unit: LengthUnit | None
    labels: list[str]


class ClientFields(ApiModel):
    id: UUID
    client_name: str
    client_contact: str | None
    created_at: datetime
