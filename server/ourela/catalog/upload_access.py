from uuid import UUID

from sqlalchemy import ColumnElement, false
from sqlmodel import col, exists

from ourela.auth.caller import Caller
from ourela.catalog.models import CatalogFile
from ourela.members.models import Role
from ourela.plans.models import Module


def build_upload_condition(caller: Caller, upload_id: UUID) -> ColumnElement[bool]:
    if Module.COMMUNITY not in caller.modules and caller.role != Role.ADMIN:
        return false()
    return exists().where(col(CatalogFile.upload_id) == upload_id)
