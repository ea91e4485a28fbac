"""Whom a list of plans admits: their members and all staff. An empty list admits everyone.

Queries use the condition, and sockets the function.
"""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, any_, literal_column
from sqlalchemy.orm import aliased
from sqlmodel import exists, func, or_

from ourela.members.models import Member, Role

_CANDIDATE = aliased(Member, name="candidate")


def is_admitted(plan_ids: Collection[UUID], *, plan_id: UUID, role: Role) -> bool:
    return not plan_ids or plan_id in plan_ids or role != Role.MEMBER


def build_admission_condition(plan_ids: Any, member_id: Any) -> ColumnElement[bool]:
    """`plan_ids` is an array column, and `member_id` a UUID or a column."""
    is_admitted_member = (
        exists()
        .where(_CANDIDATE.id == member_id)
        .where(or_(_CANDIDATE.plan_id == any_(plan_ids), _CANDIDATE.role != Role.MEMBER))
        .correlate_except(_CANDIDATE)
    )
    return or_(func.cardinality(plan_ids) == literal_column("0"), is_admitted_member)
