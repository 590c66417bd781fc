"""Probes for a load balancer or an orchestrator."""

from fastapi import APIRouter
from sqlmodel import select

from storytrail.core.schemas import ApiModel
from storytrail.runtime.context import ContextDep

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: str = "ok"


@router.get("/health")
async def check_health() -> HealthResponse:
    """Answers while the process runs."""
    return HealthResponse()


@router.get("/ready")
async def check_readiness(context: ContextDep) -> HealthResponse:
    """Answers 503 while PostgreSQL is unreachable. Redis is not checked, since reading works without it."""
    async with context.database.read() as session:
        await session.exec(select(1))
    return HealthResponse()
