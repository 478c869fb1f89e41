"""The /dev page, and the routes through which Playwright arranges its data."""

from collections.abc import Awaitable, Callable
from pathlib import Path
from typing import Any

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse
from fastapi.templating import Jinja2Templates
from pydantic import AwareDatetime, ConfigDict
from sqlalchemy import select

from dev.billing import router as billing_routes
from dev.database import delete_all_data
from dev.game_accounts import router as game_accounts_router
from dev.mail_inbox import ReceivedMail, list_received_mail
from dev.provider import router as provider_routes
from dev.push import router as push_routes
from dev.seed import seed_database
from dev.seed.players import TEST_LOGINS
from dev.users import create_session_token, create_user
from offangle.core.context import AppContext
from offangle.core.dependencies import Context, DatabaseSession
from offangle.core.schemas import Schema
from offangle.users.models import User

# Each returns the HTML of one fake's switches.
PANEL_RENDERERS: list[Callable[[AppContext], Awaitable[str]]] = [
    provider_routes.render_panel,
    billing_routes.render_panel,
    push_routes.render_panel,
]

router = APIRouter()
router.include_router(provider_routes.router)
router.include_router(game_accounts_router)
router.include_router(billing_routes.router)
router.include_router(push_routes.router)
templates = Jinja2Templates(Path(__file__).parent / "templates")


class UserColumns(Schema):
    """Any `User` columns. Timestamps are declared so that they are parsed."""

    model_config = ConfigDict(extra="allow")

    pro_until: AwareDatetime | None = None
    last_active_at: AwareDatetime | None = None


@router.get("/dev")
async def get_development_page(request: Request, context: Context) -> HTMLResponse:
    panels = [await render_panel(context) for render_panel in PANEL_RENDERERS]
    return templates.TemplateResponse(request, "index.html", {"test_logins": TEST_LOGINS, "panels": panels})


@router.get("/dev/inbox")
async def get_inbox_page(request: Request, context: Context) -> HTMLResponse:
    return templates.TemplateResponse(request, "inbox.html", {"messages": await list_received_mail(context.redis)})


@router.get("/dev/mail")
async def list_mail(context: Context) -> list[ReceivedMail]:
    return await list_received_mail(context.redis)


@router.post("/dev/players")
async def get_or_create_player(body: UserColumns, session: DatabaseSession, context: Context) -> dict[str, Any]:
    """Return a session token for the user with the body's `handle`, who is created if missing."""
    columns = body.model_dump(exclude_unset=True)
    user = await session.scalar(select(User).where(User.handle == columns.get("handle", "")))
    user = user or await create_user(context, **columns)
    token = await create_session_token(context, user)
    return {"id": user.id, "handle": user.handle, "email": user.email, "token": token}


@router.post("/dev/seed", status_code=204)
async def create_seed_data(context: Context) -> None:
    await seed_database(context)


@router.delete("/dev/data", status_code=204)
async def delete_data(context: Context) -> None:
    await delete_all_data(context)
