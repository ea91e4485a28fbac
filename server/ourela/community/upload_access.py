from uuid import UUID

from sqlalchemy import ColumnElement, false
from sqlmodel import col, exists, or_

from ourela.auth.caller import Caller
from ourela.community.chat.access import build_membership_condition
from ourela.community.chat.models import Channel, Message
from ourela.community.moderation.models import Report
from ourela.plans.models import Module


def build_upload_condition(caller: Caller, upload_id: UUID) -> ColumnElement[bool]:
    """A channel's members see its files, and moderators see the file of an open report."""
    is_member = build_membership_condition(caller.id)
    is_channel_image = exists().where(col(Channel.image_id) == upload_id, is_member)
    conditions: list[ColumnElement[bool]] = [false()]
    if Module.COMMUNITY in caller.modules:
        is_attachment = exists().where(
            col(Message.attachment_id) == upload_id,
            col(Channel.id) == Message.channel_id,
            is_member,
        )
        conditions += [is_channel_image, is_attachment]
    if caller.is_moderator:
        conditions += [is_channel_image, exists().where(col(Report.attachment_id) == upload_id)]
    return or_(*conditions)
