from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, String
from sqlmodel import Field, SQLModel

from ourela.core.columns import build_id_field


class Module(StrEnum):
    PRICING = "pricing"
    QUOTES = "quotes"
    ORDERS = "orders"
    COMMUNITY = "community"
    ACADEMY = "academy"
    NETWORK = "network"


class Plan(SQLModel, table=True):
    __tablename__ = "plans"

    id: UUID = build_id_field()
    name: str = Field(unique=True)
    description: str = ""
    modules: list[str] = Field(sa_type=ARRAY(String))
