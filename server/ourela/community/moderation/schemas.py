from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from ourela.community.chat.schemas import MemberSummary
from ourela.community.moderation.models import ReportReason
from ourela.core.i18n import _
from ourela.core.schemas import ApiModel, BlankAsNone, RequestModel
from ourela.uploads.schemas import UploadResponse


class MuteDuration(StrEnum):
    HOUR = "hour"
    DAY = "day"
    WEEK = "week"


class ModerationAction(StrEnum):
    MESSAGE_REMOVED = "message.removed"
    MEMBER_MUTED = "member.muted"
    MEMBER_UNMUTED = "member.unmuted"
    REPORT_DISMISSED = "report.dismissed"


class MuteRequest(RequestModel):
    duration: MuteDuration


class MuteResponse(ApiModel):
    muted_until: datetime


class ReportCreate(RequestModel):
    message_id: UUID | None = None
    member_id: UUID | None = None
    reason: ReportReason = ReportReason.OTHER
    note: Annotated[str | None, Field(max_length=500), BlankAsNone] = None

    @model_validator(mode="after")
    def require_one_subject(self) -> Self:
        if (self.message_id is None) == (self.member_id is None):
            raise ValueError(_("Choose a message or a member to report."))
        return self


class ReportReceipt(ApiModel):
    id: UUID


class ReportResolution(RequestModel):
    action: Literal["remove", "mute", "dismiss"]
    duration: MuteDuration = Field(default=MuteDuration.DAY, description="For `mute`.")
    keep_open: bool = Field(
        default=False,
        description="Keep a message's report until both `remove` and `mute` are done.",
    )


class ReportResponse(ApiModel):
    id: UUID
    reporter: MemberSummary
    reported_member: MemberSummary
    reason: ReportReason
    note: str | None
    message_id: UUID | None
    message_text: str | None = Field(description="The text when it was reported.")
    attachment: UploadResponse | None
    channel_name: str | None = Field(description="Null unless the message is in a group channel.")
    action_taken: Literal["remove", "mute"] | None
    muted_until: datetime | None = Field(description="The end of the reported member's mute.")
    created_at: datetime


class ModerationEntry(ApiModel):
    id: UUID
    action: ModerationAction
    detail: str
    moderator: MemberSummary
    subject: MemberSummary
    is_mute_active: bool = Field(description="True for a mute of a member who is still muted.")
    created_at: datetime
