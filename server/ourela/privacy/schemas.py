from datetime import datetime
from uuid import UUID

from ourela.core.schemas import ApiModel
from ourela.privacy.models import DeletionStatus


class DeletionRequestResponse(ApiModel):
    id: UUID
    member_id: UUID
    status: DeletionStatus
    created_at: datetime
    erases_at: datetime


class DeletionListItem(DeletionRequestResponse):
    display_name: str
    username: str
