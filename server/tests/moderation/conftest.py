import pytest

from offangle.users.models import Role
from tests.rooms.support import RecordingVoiceRelay


@pytest.fixture
def services(services):
    services.voice_relay = RecordingVoiceRelay()
    return services


@pytest.fixture
async def moderator(create_player):
    return await create_player(handle="moderator", role=Role.MODERATOR)


@pytest.fixture
async def author(create_player):
    return await create_player(handle="author", bio="Accounts for sale")


@pytest.fixture
async def reporters(create_player):
    return [await create_player() for _ in range(3)]
