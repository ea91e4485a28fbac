from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from ourela.auth.hashing import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from ourela.core.i18n import LANGUAGES, _
from ourela.core.money import CurrencyModel
from ourela.core.schemas import ApiModel, BlankAsNone, Name, RequestModel, build_patch_field
from ourela.members.display_names import normalize_display_name
from ourela.members.emails import normalize_email
from ourela.members.models import MAX_ABOUT_LENGTH, MAX_CARD_LINE_LENGTH, AccountStatus, Role
from ourela.members.regions import get_currency_codes, get_time_zones
from ourela.plans.schemas import PlanResponse

Password = Annotated[str, StringConstraints(strip_whitespace=False, max_length=MAX_PASSWORD_LENGTH)]
ShortText = Annotated[str, Field(max_length=100)]


def _validate_currency(code: str) -> str:
    if code not in get_currency_codes():
        raise ValueError(_("Choose a currency from the list."))
    return code


def _validate_time_zone(name: str) -> str:
    if name not in get_time_zones():
        raise ValueError(_("Choose a time zone from the list."))
    return name


def _validate_language(language: str) -> str:
    if language not in LANGUAGES:
        raise ValueError(_("Choose a language from the list."))
    return language


CurrencyCode = Annotated[str, AfterValidator(_validate_currency)]


class MemberResponse(CurrencyModel):
    id: UUID
    username: str
    display_name: str
    email: str | None
    avatar_url: str | None
    craft: str | None
    city: str | None
    about: str | None
    plan_id: UUID
    plan: PlanResponse
    account_status: AccountStatus
    paid_until: date | None
    role: Role
    time_zone: str
    language: str
    created_at: datetime
    rules_accepted_at: datetime | None


class ProfileUpdate(RequestModel):
    display_name: Annotated[Name, AfterValidator(normalize_display_name)] = build_patch_field()
    email: Annotated[str | None, Field(max_length=254), AfterValidator(normalize_email)] = None
    avatar_id: UUID | None = None
    craft: Annotated[str | None, Field(max_length=MAX_CARD_LINE_LENGTH), BlankAsNone] = None
    city: Annotated[str | None, Field(max_length=MAX_CARD_LINE_LENGTH), BlankAsNone] = None
    about: Annotated[str | None, Field(max_length=MAX_ABOUT_LENGTH), BlankAsNone] = None
    currency: CurrencyCode = build_patch_field()
    time_zone: Annotated[str, AfterValidator(_validate_time_zone)] = build_patch_field()
    language: Annotated[str, AfterValidator(_validate_language)] = build_patch_field()


class CurrencyResponse(ApiModel):
    code: str
    name: str
    decimals: int


class RegionsResponse(ApiModel):
    currencies: list[CurrencyResponse]
    time_zones: list[str]


class DeviceRegion(RequestModel):
    """The device's settings, adopted at the first sign-in. Unsupported values are ignored."""

    currency: ShortText | None = None
    time_zone: ShortText | None = None
    locale: ShortText | None = None
    language: ShortText | None = None


class LoginRequest(DeviceRegion):
    username: ShortText
    password: Password


class LoginResponse(ApiModel):
    token: str
    member: MemberResponse


class PasswordChange(RequestModel):
    current_password: Password
    new_password: Annotated[Password, Field(min_length=MIN_PASSWORD_LENGTH)]


class WebSessionRequest(RequestModel):
    path: Annotated[str, Field(max_length=500)] = "/membership"


class WebSessionResponse(ApiModel):
    code: str
    url: str
