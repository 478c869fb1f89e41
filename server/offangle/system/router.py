from fastapi import APIRouter
from pydantic import HttpUrl
from sqlalchemy import select

from offangle.core.context import AppContext
from offangle.core.dependencies import Context
from offangle.core.errors import UnavailableError
from offangle.core.schemas import Schema

router = APIRouter(tags=["system"])


class ConfigRead(Schema):
    terms_url: HttpUrl
    privacy_url: HttpUrl
    support_email: str
    unofficial_notice: str
    is_passkey_available: bool


async def check_connections(context: AppContext) -> None:
    try:
        async with context.engine.connect() as connection:
            await connection.execute(select(1))
    except Exception as error:
        detail = f"PostgreSQL is unreachable at DATABASE_URL ({type(error).__name__})"
        raise UnavailableError("service_unavailable", detail) from error
    try:
        await context.redis.ping()  # type: ignore[misc]
    except Exception as error:
        detail = f"Redis is unreachable at REDIS_URL ({type(error).__name__})"
        raise UnavailableError("service_unavailable", detail) from error


@router.get("/health", status_code=204)
async def check_health(context: Context) -> None:
    await check_connections(context)


@router.get("/config")
async def get_config(context: Context) -> ConfigRead:
    """Return the operator's texts and links. The app also probes this route for reachability."""
    settings = context.settings
    return ConfigRead(
        terms_url=settings.terms_url,
        privacy_url=settings.privacy_url,
        support_email=settings.support_email,
        unofficial_notice=settings.unofficial_notice,
        is_passkey_available=settings.passkey_domain is not None,
    )
