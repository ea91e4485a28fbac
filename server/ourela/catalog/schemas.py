from uuid import UUID

from ourela.core.schemas import ApiModel


class CatalogItemResponse(ApiModel):
    id: UUID
    title: str
    description: str
    category: str
    image_url: str | None
    is_favourite: bool


class CatalogCategories(ApiModel):
    items: list[str]
