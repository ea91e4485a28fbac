"""SQL conditions on `Member` that several domains share."""

from sqlalchemy import ColumnElement, any_, literal
from sqlmodel import and_, col, select

from ourela.members.models import AccountStatus, Member
from ourela.plans.models import Module, Plan

IS_ACTIVE = col(Member.account_status) == AccountStatus.ACTIVE


def build_module_access_condition(module: Module) -> ColumnElement[bool]:
    """Match the active members whose plan includes `module`."""
    plan_ids = select(Plan.id).where(literal(module.value) == any_(col(Plan.modules)))
    return and_(IS_ACTIVE, col(Member.plan_id).in_(plan_ids))
