from uuid import UUID

from sqlalchemy import ColumnElement, literal
from sqlmodel import col, exists

from ourela.announcements.models import Post
from ourela.announcements.queries import build_visibility_condition
from ourela.auth.caller import Caller
from ourela.core.clock import get_now
from ourela.members.models import Role


def build_upload_condition(caller: Caller, upload_id: UUID) -> ColumnElement[bool]:
    condition = exists().where(col(Post.image_id) == upload_id)
    if caller.role == Role.ADMIN:
        return condition
    return condition.where(build_visibility_condition(literal(caller.plan_id), get_now()))
