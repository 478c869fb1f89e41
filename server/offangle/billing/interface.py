from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from offangle.billing.models import Product, PurchaseStatus


@dataclass(frozen=True)
class StoreTransaction:
    """One charge, as the app store reports it. A renewal is a transaction of its own."""

    # Unique across stores, and the same in every receipt that names this charge.
    transaction_id: str
    product: Product
    status: PurchaseStatus


class VerifierUnavailableError(Exception):
    """The app store gave no answer, so the receipt is neither valid nor invalid."""


class PurchaseVerifier(Protocol):
    async def verify_receipt(self, receipt: str) -> Sequence[StoreTransaction]:
        """Return the receipt's transactions, oldest first, or none if the store does not recognize it for this app.

        `receipt` is untrusted client input. Raises `VerifierUnavailableError`.
        """
        ...
