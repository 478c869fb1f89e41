import asyncio
from collections.abc import Sequence
from datetime import timedelta

import structlog
from sqlalchemy import select, update

from offangle.billing.interface import StoreTransaction
from offangle.billing.models import Purchase, PurchaseStatus
from offangle.billing.settlement import settle_transactions, verify_receipt
from offangle.core.context import AppContext
from offangle.core.errors import ApiError
from offangle.core.jobs import Job

RECHECK_BATCH_SIZE = 8
RETRY_DELAY = timedelta(minutes=15)

logger = structlog.get_logger()


async def claim_due_purchases(context: AppContext) -> Sequence[Purchase]:
    """Postpone a batch by `RETRY_DELAY` and return it, so that a failing receipt does not hold up the others."""
    due_ids = (
        select(Purchase.id)
        .where(Purchase.next_check_at <= context.now, Purchase.user_id.is_not(None))
        .order_by(Purchase.next_check_at)
        .limit(RECHECK_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    statement = update(Purchase).where(Purchase.id.in_(due_ids)).values(next_check_at=context.now + RETRY_DELAY)
    async with context.create_session.begin() as session:
        return (await session.scalars(statement.returning(Purchase))).all()


async def recheck_purchase(context: AppContext, purchase: Purchase) -> None:
    if purchase.user_id is None:
        return
    # Stands for a receipt that the store no longer recognizes. It ends a pending purchase, which would otherwise block
    # the user's next checkout forever, and leaves a paid one as it is.
    failed_transaction = StoreTransaction(purchase.transaction_id, purchase.product, PurchaseStatus.FAILED)
    try:
        transactions = await verify_receipt(context, purchase.receipt) or [failed_transaction]
        await settle_transactions(context, purchase.user_id, purchase.receipt, transactions)
    except ApiError as error:
        logger.warning("purchase_recheck_failed", purchase_id=str(purchase.id), code=error.code)


async def recheck_purchases(context: AppContext) -> None:
    """Settle pending purchases, and apply refunds and renewals, without the app being open."""
    if context.services.purchase_verifier is None:
        return
    while purchases := await claim_due_purchases(context):
        await asyncio.gather(*(recheck_purchase(context, purchase) for purchase in purchases))


JOBS = [Job(recheck_purchases, interval=timedelta(minutes=1))]
