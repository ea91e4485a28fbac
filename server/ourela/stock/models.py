from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlmodel import Field, SQLModel

from ourela.core.columns import QUANTITY, build_id_field, build_owner_field


class StockRequest(SQLModel, table=True):
    """A count or a batch that was applied, so that its retry is not."""

    __tablename__ = "stock_requests"

    id: UUID = build_id_field()
    member_id: UUID = build_owner_field(index=True)
    request_digest: str


class StockUsage(SQLModel, table=True):
    """`qty` pieces of an order line that stock was taken for, all finished or all made."""

    __tablename__ = "stock_usages"
    __table_args__ = (CheckConstraint("qty > 0", name="qty"),)

    id: UUID = build_id_field()
    order_id: UUID = Field(foreign_key="orders.id", ondelete="CASCADE", index=True)
    # No foreign key, because the usage of a deleted line has yet to be returned.
    line_id: UUID
    position: int
    qty: Decimal = Field(sa_type=QUANTITY)
