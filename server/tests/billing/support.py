from datetime import datetime

from sqlalchemy import select

from dev.billing import fake
from offangle.billing.boost_models import Boost
from offangle.billing.models import Product, PurchaseStatus


class AppStore:
    """The fake store, as a player and the store's own back office use it."""

    def __init__(self, context):
        self._redis = context.redis

    async def create_receipt(self, product, status="paid"):
        return await fake.create_receipt(self._redis, Product(product), PurchaseStatus(status))

    async def set_status(self, receipt, status):
        await fake.set_status(self._redis, receipt, PurchaseStatus(status))

    async def purchase(self, player, product, status="paid"):
        receipt = await self.create_receipt(product, status)
        (await submit_receipt(player, receipt)).raise_for_status()
        return receipt

    async def settle(self, player, receipt, status):
        await self.set_status(receipt, status)
        (await submit_receipt(player, receipt)).raise_for_status()


async def submit_receipt(player, receipt, **fields):
    return await player.client.post("/purchases", json={"receipt": receipt, **fields})


async def start_checkout(player, product="boost_24h"):
    return await player.client.post("/checkouts", json={"product": product})


async def get_pro_until(player):
    """Return None unless the player is Pro."""
    user = (await player.client.get("/me")).json()
    return datetime.fromisoformat(user["pro_until"]) if user["is_pro"] else None


async def get_boost_status(player):
    boost = (await player.client.get("/me/billing")).json()["boost"]
    state_ends_at = boost["state_ends_at"] and datetime.fromisoformat(boost["state_ends_at"])
    return boost["state"], state_ends_at, boost["gained_hours"]


async def list_boosts(context):
    async with context.create_session() as session:
        return (await session.scalars(select(Boost).order_by(Boost.starts_at))).all()
