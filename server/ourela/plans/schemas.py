from uuid import UUID

from ourela.core.schemas import ApiModel
from ourela.plans.models import Module


class PlanResponse(ApiModel):
    id: UUID
    name: str
    description: str
    modules: list[Module]
