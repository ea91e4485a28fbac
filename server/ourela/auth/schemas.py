from typing import Annotated

from pydantic import Field, StringConstraints

from ourela.auth.passwords import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from ourela.core.schemas import ApiModel, RequestModel
from ourela.members.schemas import MemberResponse

Password = Annotated[str, StringConstraints(strip_whitespace=False, max_length=MAX_PASSWORD_LENGTH)]
ShortText = Annotated[str, Field(max_length=100)]


class DeviceRegion(RequestModel):
    """The device's settings, adopted at the first sign-in. Unsupported values are ignored."""

    currency: ShortText | None = None
    time_zone: ShortText | None = None
    locale: ShortText | None = None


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
