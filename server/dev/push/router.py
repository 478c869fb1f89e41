"""The push panel of the /dev page, and the queue that the app's fake PushService polls."""

from datetime import timedelta
from pathlib import Path

from fastapi import APIRouter
from fastapi.templating import Jinja2Templates
from sqlalchemy import select

from dev.push.fake import SentPushMessage, list_sent_messages
from offangle.auth.models import UserSession
from offangle.core.context import AppContext
from offangle.core.dependencies import Context
from offangle.notifications.interface import PushMessage
from offangle.notifications.models import DeviceToken
from offangle.users.models import User

QUEUE_LIFETIME = timedelta(minutes=1)
MAX_BATCH_SIZE = 20

router = APIRouter(prefix="/dev/push")
templates = Jinja2Templates(Path(__file__).parent / "templates")


class DeviceMessage(PushMessage):
    is_opened: bool


def get_queue_key(token: str) -> str:
    return f"dev:push:queue:{token}"


@router.get("/devices")
async def list_devices(context: Context) -> dict[str, str | None]:
    """Return the handle of each device token's user."""
    query = select(DeviceToken.token, User.handle).join_from(DeviceToken, UserSession).join(User).order_by(User.handle)
    async with context.create_session() as session:
        return dict((await session.execute(query)).tuples().all())


async def render_panel(context: AppContext) -> str:
    return templates.get_template("panel.html").render(
        devices=await list_devices(context), sent_messages=await list_sent_messages(context.redis)
    )


@router.get("/messages")
async def list_push_log(context: Context) -> list[SentPushMessage]:
    return await list_sent_messages(context.redis)


@router.post("/devices/{token}/messages", status_code=204)
async def emit_device_message(token: str, body: DeviceMessage, context: Context) -> None:
    key = get_queue_key(token)
    pipeline = context.redis.pipeline()
    pipeline.rpush(key, body.model_dump_json())
    pipeline.expire(key, QUEUE_LIFETIME)
    await pipeline.execute()


@router.delete("/devices/{token}/messages")
async def take_device_messages(token: str, context: Context) -> list[DeviceMessage]:
    entries = await context.redis.lpop(get_queue_key(token), MAX_BATCH_SIZE)  # type: ignore[misc]
    return [DeviceMessage.model_validate_json(entry) for entry in entries or []]
