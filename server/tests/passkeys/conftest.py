import pytest

from tests.passkeys.support import register_passkey


@pytest.fixture
async def authenticator(player):
    """Holds a registered passkey of `player`."""
    return await register_passkey(player)
