from enum import StrEnum
from typing import Annotated

from pydantic import Field

from ourela.core.schemas import ApiModel, RequestModel


class LinkKind(StrEnum):
    CALL = "call"
    WHATSAPP = "whatsapp"
    SMS = "sms"
    MAIL = "mail"
    WEBSITE = "website"


class ContactLink(ApiModel):
    kind: LinkKind
    address: str = Field(description="The number or address to show.")
    url: str


class ContactLinksRequest(RequestModel):
    contact: Annotated[str, Field(max_length=200)]


class ContactLinksResponse(ApiModel):
    items: list[ContactLink]
