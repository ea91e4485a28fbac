from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, exists

from ourela.auth.caller import Caller
from ourela.members.models import Member


def build_upload_condition(caller: Caller, upload_id: UUID) -> ColumnElement[bool]:
    """Every signed-in member may see a profile photo."""
    return exists().where(col(Member.avatar_id) == upload_id)
