from uuid import UUID

from sqlalchemy import ColumnElement, false

from ourela.auth.caller import Caller


def build_upload_condition(caller: Caller, upload_id: UUID) -> ColumnElement[bool]:
    return false()
