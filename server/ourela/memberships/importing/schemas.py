from datetime import date
from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel

from ourela.spreadsheets.schemas import TextEncoding


class Meaning(StrEnum):
    NAME = "name"
    SURNAME = "surname"
    EMAIL = "email"
    USERNAME = "username"
    PLAN = "plan"
    PAID_UNTIL = "paid_until"


class DateOrder(StrEnum):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"


class ImportOptions(BaseModel):
    """Without `columns`, the guess applies. `plan_id` is for new members whose row names none."""

    sheet_index: int | None = None
    encoding: TextEncoding | None = None
    columns: list[Meaning | None] | None = None
    date_order: DateOrder | None = None
    plan_id: UUID | None = None


class Person(BaseModel):
    """A row to apply. None keeps the stored value. Without `member_id`, the person is invited."""

    email: str
    display_name: str | None = None
    username: str | None = None
    plan_id: UUID | None = None
    paid_until: date | None = None
    member_id: UUID | None = None


class KnownMember(BaseModel):
    id: UUID
    username: str
    display_name: str
    email: str | None
    operator_email: str | None
    plan_id: UUID
    paid_until: date | None


class RowStatus(StrEnum):
    """In display order."""

    UNCONFIRMED = "unconfirmed"
    REFUSED = "refused"
    UPDATED = "updated"
    NEW = "new"
    UNCHANGED = "unchanged"


class PlannedRow(BaseModel):
    number: int
    label: str
    status: RowStatus
    person: Person | None = None
    matches: list[KnownMember] = []
    reason: str = ""
