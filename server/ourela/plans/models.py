from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, String
from sqlmodel import Field, SQLModel

from ourela.core.columns import build_id_field
from ourela.core.i18n import lazy_gettext


class Module(StrEnum):
    PRICING = "pricing"
    QUOTES = "quotes"
    ORDERS = "orders"
    COMMUNITY = "community"
    ACADEMY = "academy"
    NETWORK = "network"


MODULE_NAMES = {
    Module.PRICING: lazy_gettext("Pricing"),
    Module.QUOTES: lazy_gettext("Quotes"),
    Module.ORDERS: lazy_gettext("Orders"),
    Module.COMMUNITY: lazy_gettext("Community"),
    Module.ACADEMY: lazy_gettext("Academy"),
    Module.NETWORK: lazy_gettext("Network"),
}


class Plan(SQLModel, table=True):
    __tablename__ = "plans"

    id: UUID = build_id_field()
    name: str = Field(unique=True)
    description: str = ""
    modules: list[str] = Field(sa_type=ARRAY(String))
