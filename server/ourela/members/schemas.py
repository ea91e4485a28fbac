from datetime import datetime
from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from ourela.core.schemas import ApiModel, Name, RequestModel, build_patch_field
from ourela.members.models import AccountStatus, Role
from ourela.members.regions import get_currency_names, get_time_zones
from ourela.plans.schemas import PlanResponse


def normalize_email(text: str | None) -> str | None:
    """Return the normalized address, or None for blank `text`. Raises ValueError if invalid."""
    if not text:
        return None
    try:
        return validate_email(text, check_deliverability=False).normalized
    except EmailNotValidError as error:
        raise ValueError("Enter an email address like name@example.com.") from error


def _validate_currency(code: str) -> str:
    if code not in get_currency_names():
        raise ValueError("Choose a currency from the list.")
    return code


def _validate_time_zone(name: str) -> str:
    if name not in get_time_zones():
        raise ValueError("Choose a time zone from the list.")
    return name


class MemberResponse(ApiModel):
    id: UUID
    username: str
    display_name: str
    email: str | None
    avatar_url: str | None
    plan_id: UUID
    plan: PlanResponse
    account_status: AccountStatus
    role: Role
    currency: str
    time_zone: str
    created_at: datetime
    rules_accepted_at: datetime | None


class ProfileUpdate(RequestModel):
    display_name: Name = build_patch_field()
    email: Annotated[str | None, Field(max_length=254), AfterValidator(normalize_email)] = None
    avatar_id: UUID | None = None
    currency: Annotated[str, AfterValidator(_validate_currency)] = build_patch_field()
    time_zone: Annotated[str, AfterValidator(_validate_time_zone)] = build_patch_field()


class CurrencyResponse(ApiModel):
    code: str
    name: str


class RegionsResponse(ApiModel):
    currencies: list[CurrencyResponse]
    time_zones: list[str]
