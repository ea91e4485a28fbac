from fastapi import APIRouter, Response
from redis.exceptions import RedisError
from sqlalchemy.exc import SQLAlchemyError
from sqlmodel import select

from ourela.core.database import open_read_session
from ourela.core.events import get_redis
from ourela.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    postgresql: bool
    redis: bool


async def _is_postgresql_reachable() -> bool:
    try:
        async with open_read_session() as session:
            await session.exec(select(1))
    except SQLAlchemyError:
        return False
    return True


async def _is_redis_reachable() -> bool:
    try:
        return bool(await get_redis().ping())
    except RedisError:
        return False


@router.get("/health")
async def get_health(response: Response) -> HealthResponse:
    """503 without PostgreSQL. Without Redis it is 200, as only live events and jobs stop."""
    health = HealthResponse(
        postgresql=await _is_postgresql_reachable(), redis=await _is_redis_reachable()
    )
    if not health.postgresql:
        response.status_code = 503
    return health


@router.head("/ping", status_code=204)
async def answer_ping() -> None:
    """The app's connectivity probe."""
