"""An app store in Redis, which the API and the Celery worker share."""

from enum import StrEnum
from uuid import uuid4

from pydantic import TypeAdapter
from redis.asyncio import Redis

from offangle.billing.interface import StoreTransaction, VerifierUnavailableError
from offangle.billing.models import Product, PurchaseStatus

OUTCOME_KEY = "dev:billing:outcome"
TRANSACTIONS = TypeAdapter(list[StoreTransaction])


class CheckoutOutcome(StrEnum):
    PAID = "paid"
    FAILED = "failed"
    PENDING = "pending"
    CANCELLED = "cancelled"
    # The payment succeeds, but the server cannot verify it.
    UNVERIFIABLE = "unverifiable"
    # The store lists no plans.
    UNAVAILABLE = "unavailable"


class FakePurchaseVerifier:
    def __init__(self, redis: Redis) -> None:
        self._redis = redis

    async def verify_receipt(self, receipt: str) -> list[StoreTransaction]:
        if await get_outcome(self._redis) is CheckoutOutcome.UNVERIFIABLE:
            raise VerifierUnavailableError
        return await load_transactions(self._redis, receipt)


async def get_outcome(redis: Redis) -> CheckoutOutcome:
    return CheckoutOutcome(await redis.get(OUTCOME_KEY) or CheckoutOutcome.PAID)


async def set_outcome(redis: Redis, outcome: CheckoutOutcome) -> None:
    await redis.set(OUTCOME_KEY, outcome)


def get_receipt_key(receipt: str) -> str:
    return f"dev:billing:receipts:{receipt}"


async def load_transactions(redis: Redis, receipt: str) -> list[StoreTransaction]:
    return TRANSACTIONS.validate_json(await redis.get(get_receipt_key(receipt)) or "[]")


async def save_transactions(redis: Redis, receipt: str, transactions: list[StoreTransaction]) -> None:
    await redis.set(get_receipt_key(receipt), TRANSACTIONS.dump_json(transactions))


async def create_receipt(redis: Redis, product: Product, status: PurchaseStatus) -> str:
    receipt = f"fake-{uuid4().hex[:12]}"
    await save_transactions(redis, receipt, [StoreTransaction(uuid4().hex, product, status)])
    return receipt


async def add_renewal(redis: Redis, receipt: str) -> None:
    transactions = await load_transactions(redis, receipt)
    renewal = StoreTransaction(uuid4().hex, transactions[-1].product, PurchaseStatus.PAID)
    await save_transactions(redis, receipt, [*transactions, renewal])


async def set_status(redis: Redis, receipt: str, status: PurchaseStatus, transaction_id: str | None = None) -> None:
    """Change the transaction with `transaction_id`, or all of the receipt's without one."""
    transactions = [
        StoreTransaction(transaction.transaction_id, transaction.product, status)
        if transaction_id in (None, transaction.transaction_id)
        else transaction
        for transaction in await load_transactions(redis, receipt)
    ]
    await save_transactions(redis, receipt, transactions)
