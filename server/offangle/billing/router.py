from fastapi import APIRouter
from sqlalchemy import select

from offangle.auth.dependencies import CurrentUser
from offangle.billing.boosts import get_boost_status, require_useful_boost
from offangle.billing.models import Product, Purchase, PurchaseStatus
from offangle.billing.schemas import BillingStatusRead, CheckoutCreate, PurchaseRead, ReceiptCreate
from offangle.billing.settlement import get_verifier, settle_receipt
from offangle.core.dependencies import Context, DatabaseSession
from offangle.core.rate_limits import RateLimit

# The app resends a receipt throughout a store outage, so a daily limit would delay a paid purchase by up to a day.
RECEIPT_LIMIT = RateLimit("receipts", "30/minute;300/hour")

router = APIRouter(tags=["billing"])


@router.get("/me/billing")
async def get_billing_status(user: CurrentUser, session: DatabaseSession, context: Context) -> BillingStatusRead:
    pending_products = await session.scalars(
        select(Purchase.product)
        .where(Purchase.user_id == user.id, Purchase.status == PurchaseStatus.PENDING)
        .distinct()
    )
    boost = await get_boost_status(session, user.id, context.now)
    return BillingStatusRead(boost=boost, pending_products=list(pending_products))


@router.post("/checkouts", status_code=204)
async def authorize_checkout(
    body: CheckoutCreate, user: CurrentUser, session: DatabaseSession, context: Context
) -> None:
    """Call before opening the store's payment sheet. It refuses a purchase that the server could not honor now."""
    get_verifier(context)
    if body.product is Product.BOOST_24H:
        await require_useful_boost(session, user, context.now)


@router.post("/purchases")
async def submit_receipt(
    body: ReceiptCreate, user: CurrentUser, session: DatabaseSession, context: Context
) -> PurchaseRead:
    """Record a new or restored purchase as the app store reports it. Repeating a receipt grants nothing more."""
    await context.rate_limiter.consume_limit(RECEIPT_LIMIT, user.id)
    # Returns the connection to the pool for the duration of the call to the store.
    await session.close()
    return PurchaseRead.model_validate(await settle_receipt(context, user.id, body.receipt))
