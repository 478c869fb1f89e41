import runpy

import pytest
from asgi_lifespan import LifespanManager
from httpx import ASGITransport, AsyncClient

from tests.billing.support import get_pro_until, start_checkout, submit_receipt
from tests.support import Player, get_error

REQUIRED_SETTINGS = [
    "database_url",
    "redis_url",
    "smtp_host",
    "mail_sender",
    "terms_url",
    "privacy_url",
    "support_email",
]


@pytest.fixture
async def production_player(settings, player, monkeypatch):
    """`player`, with a client of the application that `offangle.main` builds."""
    for name in [*REQUIRED_SETTINGS, "media_storage_url"]:
        monkeypatch.setenv(name.upper(), str(getattr(settings, name)))
    monkeypatch.setenv("SECRET_KEY", settings.secret_key.get_secret_value())
    # The logging configuration is global, so it would outlive the test.
    monkeypatch.setattr("offangle.core.logs.configure_logging", lambda _level: None)
    app = runpy.run_module("offangle.main")["app"]
    client = AsyncClient(transport=ASGITransport(app), base_url="http://testserver", headers=player.client.headers)
    async with LifespanManager(app, startup_timeout=30, shutdown_timeout=30), client:
        yield Player(player.user, player.token, client)


async def test_forged_receipt_grants_nothing(production_player, store):
    receipt = await store.create_receipt("pro_year")

    response = await submit_receipt(production_player, receipt, product="pro_year", status="paid")

    assert get_error(response) == (503, "billing_unavailable")
    assert await get_pro_until(production_player) is None


async def test_checkout_is_refused_before_any_payment(production_player):
    assert get_error(await start_checkout(production_player, "pro_year")) == (503, "billing_unavailable")
