import pytest

from dev.billing.fake import FakePurchaseVerifier
from tests.billing.support import AppStore


@pytest.fixture
def store(context):
    context.services.purchase_verifier = FakePurchaseVerifier(context.redis)
    return AppStore(context)
