"""Turns the verifier's answer about a receipt into purchases, Pro and boosts."""

import asyncio
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.billing.boosts import grant_boost, revoke_boost
from offangle.billing.interface import PurchaseVerifier, StoreTransaction, VerifierUnavailableError
from offangle.billing.models import Product, Purchase, PurchaseStatus
from offangle.billing.pro import grant_pro, revoke_pro
from offangle.billing.schemas import BillingChangedEvent, PurchaseRead
from offangle.core.context import AppContext
from offangle.core.errors import ConflictError, InvalidInputError, NotFoundError, UnavailableError
from offangle.realtime.publishing import publish_event
from offangle.users.models import User

VERIFICATION_TIMEOUT_SECONDS = 8
# A status only moves forward in this order, so a late or repeated answer cannot undo a newer one.
STATUS_ORDER = [PurchaseStatus.PENDING, PurchaseStatus.FAILED, PurchaseStatus.PAID, PurchaseStatus.REFUNDED]

MIN_CHECK_INTERVAL = timedelta(minutes=1)
MAX_CHECK_INTERVAL = timedelta(hours=6)
# The stores keep retrying a declined renewal for up to 60 days.
RENEWAL_WINDOW = timedelta(days=60)


def get_verifier(context: AppContext) -> PurchaseVerifier:
    if context.services.purchase_verifier is None:
        raise UnavailableError("billing_unavailable", "the server has no purchase_verifier")
    return context.services.purchase_verifier


async def verify_receipt(context: AppContext, receipt: str) -> Sequence[StoreTransaction]:
    try:
        async with asyncio.timeout(VERIFICATION_TIMEOUT_SECONDS):
            return await get_verifier(context).verify_receipt(receipt)
    except (VerifierUnavailableError, TimeoutError) as error:
        raise UnavailableError("verification_unavailable", "the app store did not answer") from error


def compute_backoff(elapsed: timedelta) -> timedelta:
    return min(max(elapsed / 4, MIN_CHECK_INTERVAL), MAX_CHECK_INTERVAL)


def compute_next_check(purchases: Sequence[Purchase], now: datetime) -> datetime | None:
    """Return when to ask the store about a receipt's `purchases` again, or None if no answer could matter."""
    if pending_times := [purchase.created_at for purchase in purchases if purchase.status is PurchaseStatus.PENDING]:
        return now + compute_backoff(now - max(pending_times))
    ends_at = max((purchase.granted_until for purchase in purchases if purchase.granted_until), default=None)
    if ends_at is None:
        return None
    if now < ends_at:
        return min(now + MAX_CHECK_INTERVAL, ends_at)
    if purchases[-1].product is not Product.BOOST_24H and now < ends_at + RENEWAL_WINDOW:
        return now + compute_backoff(now - ends_at)
    return None


async def record_purchase(
    session: AsyncSession, user: User, receipt: str, transaction: StoreTransaction, now: datetime
) -> tuple[Purchase, bool]:
    """Return the transaction's purchase, and whether it is new. A new one is pending and belongs to `user`."""
    statement = insert(Purchase).values(
        user_id=user.id,
        transaction_id=transaction.transaction_id,
        receipt=receipt,
        product=transaction.product,
        status=PurchaseStatus.PENDING,
        created_at=now,
    )
    if purchase := await session.scalar(statement.on_conflict_do_nothing().returning(Purchase)):
        return purchase, True
    query = select(Purchase).where(Purchase.transaction_id == transaction.transaction_id)
    return (await session.scalars(query)).one(), False


async def apply_status(
    session: AsyncSession, user: User, purchase: Purchase, status: PurchaseStatus, now: datetime
) -> None:
    is_boost = purchase.product is Product.BOOST_24H
    purchase.status = status
    if status is PurchaseStatus.PAID and is_boost:
        await grant_boost(session, user, purchase, now)
    elif status is PurchaseStatus.PAID:
        grant_pro(user, purchase, now)
    elif status is PurchaseStatus.REFUNDED and is_boost:
        await revoke_boost(session, purchase, now)
    elif status is PurchaseStatus.REFUNDED:
        await revoke_pro(session, user, purchase, now)


async def apply_transactions(
    session: AsyncSession, user: User, receipt: str, transactions: Sequence[StoreTransaction], now: datetime
) -> tuple[Purchase, BillingChangedEvent | None]:
    """Return the newest purchase, and the event to publish if anything changed."""
    purchases: list[Purchase] = []
    updated_purchases: list[PurchaseRead] = []
    has_new_purchase = False
    for transaction in transactions:
        purchase, is_new = await record_purchase(session, user, receipt, transaction, now)
        # A deleted user's purchase stays spent, but later renewals of the subscription can go to a new account.
        if purchase.user_id is None:
            continue
        if purchase.user_id != user.id:
            raise ConflictError("receipt_already_used", "the receipt belongs to another user")
        purchases.append(purchase)
        purchase.next_check_at = None
        has_new_purchase |= is_new
        if STATUS_ORDER.index(transaction.status) > STATUS_ORDER.index(purchase.status):
            await apply_status(session, user, purchase, transaction.status, now)
            if not is_new:
                updated_purchases.append(PurchaseRead.model_validate(purchase))
    if not purchases:
        raise ConflictError("receipt_already_used", "the receipt belonged to a deleted user")
    purchases[-1].next_check_at = compute_next_check(purchases, now)
    has_changed = has_new_purchase or updated_purchases
    return purchases[-1], BillingChangedEvent(updated_purchases=updated_purchases) if has_changed else None


async def settle_transactions(
    context: AppContext, user_id: UUID, receipt: str, transactions: Sequence[StoreTransaction]
) -> Purchase:
    """Apply what changed since the last verification of `receipt`, and return its newest purchase."""
    async with context.create_session.begin() as session:
        user = await session.get(User, user_id, with_for_update={"key_share": True})
        if user is None:
            raise NotFoundError("user_not_found", f"no user has user_id={user_id}")
        purchase, event = await apply_transactions(session, user, receipt, transactions, context.now)
    if event:
        await publish_event(context, [user_id], event)
    return purchase


async def settle_receipt(context: AppContext, user_id: UUID, receipt: str) -> Purchase:
    transactions = await verify_receipt(context, receipt)
    if not transactions:
        raise InvalidInputError("receipt_invalid", "the app store does not recognize the receipt")
    return await settle_transactions(context, user_id, receipt, transactions)
