"""The billing panel of the /dev page, and the store that the app's fake Billing calls."""

from datetime import timedelta
from pathlib import Path
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body
from fastapi.templating import Jinja2Templates
from sqlalchemy import delete, select

from dev.billing import fake
from dev.billing.fake import CheckoutOutcome
from offangle.billing.boost_models import Boost
from offangle.billing.boosts import BOOST_DURATION
from offangle.billing.models import Product, Purchase, PurchaseStatus
from offangle.billing.schemas import BillingChangedEvent, PurchaseRead
from offangle.billing.tasks import recheck_purchase
from offangle.core.context import AppContext
from offangle.core.dependencies import Context, DatabaseSession
from offangle.core.errors import NotFoundError
from offangle.realtime.publishing import publish_event
from offangle.users.models import User

MAX_LISTED_PURCHASES = 20

router = APIRouter(prefix="/dev/billing")
templates = Jinja2Templates(Path(__file__).parent / "templates")


class ListedPurchase(PurchaseRead):
    id: UUID
    handle: str | None


@router.get("/purchases")
async def list_purchases(context: Context) -> list[ListedPurchase]:
    query = (
        select(Purchase.id, Purchase.product, Purchase.status, User.handle)
        .join(User)
        .order_by(Purchase.created_at.desc())
        .limit(MAX_LISTED_PURCHASES)
    )
    async with context.create_session() as session:
        return [ListedPurchase.model_validate(row) for row in await session.execute(query)]


async def render_panel(context: AppContext) -> str:
    return templates.get_template("panel.html").render(
        outcomes=CheckoutOutcome, outcome=await fake.get_outcome(context.redis), purchases=await list_purchases(context)
    )


@router.get("/outcome")
async def get_checkout_outcome(context: Context) -> CheckoutOutcome:
    return await fake.get_outcome(context.redis)


@router.post("/outcome", status_code=204)
async def set_checkout_outcome(outcome: Annotated[CheckoutOutcome, Body(embed=True)], context: Context) -> None:
    await fake.set_outcome(context.redis, outcome)


@router.post("/receipts")
async def create_store_receipt(product: Annotated[Product, Body(embed=True)], context: Context) -> str | None:
    """Return a receipt in the status that the outcome switch names, or null for a checkout that takes no payment."""
    outcome = await fake.get_outcome(context.redis)
    if outcome in (CheckoutOutcome.CANCELLED, CheckoutOutcome.UNAVAILABLE):
        return None
    status = PurchaseStatus.PAID if outcome is CheckoutOutcome.UNVERIFIABLE else PurchaseStatus(outcome)
    return await fake.create_receipt(context.redis, product, status)


@router.post("/purchases/{purchase_id}/status", status_code=204)
async def set_store_status(
    purchase_id: UUID, status: Annotated[PurchaseStatus, Body(embed=True)], session: DatabaseSession, context: Context
) -> None:
    purchase = await session.get_one(Purchase, purchase_id)
    await fake.set_status(context.redis, purchase.receipt, status, purchase.transaction_id)
    await recheck_purchase(context, purchase)


@router.post("/purchases/{purchase_id}/renewals", status_code=204)
async def renew_subscription(purchase_id: UUID, session: DatabaseSession, context: Context) -> None:
    purchase = await session.get_one(Purchase, purchase_id)
    await fake.add_renewal(context.redis, purchase.receipt)
    await recheck_purchase(context, purchase)


@router.post("/boosts", status_code=204)
async def replace_boosts(
    handle: Annotated[str, Body()], hours_left: Annotated[float, Body()], session: DatabaseSession, context: Context
) -> None:
    """Give a player one boost that ends in `hours_left`. A negative value starts the cooldown."""
    user_id = await session.scalar(select(User.id).where(User.handle == handle))
    if user_id is None:
        raise NotFoundError("user_not_found", f"no user has handle={handle}")
    ends_at = context.now + timedelta(hours=hours_left)
    starts_at = ends_at - BOOST_DURATION
    await session.execute(delete(Boost).where(Boost.user_id == user_id))
    session.add(Boost(user_id=user_id, starts_at=starts_at, ends_at=ends_at, chain_started_at=starts_at))
    await session.commit()
    await publish_event(context, [user_id], BillingChangedEvent(updated_purchases=[]))
