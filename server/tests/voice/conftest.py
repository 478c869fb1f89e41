import pytest

from tests.realtime.support import open_socket
from tests.rooms.conftest import member, owner, room_id, services  # noqa: F401
from tests.voice.support import FakeVoiceRelay

# It needs Janus and a network namespace, so `npm run test:voice` names it.
collect_ignore = ["test_janus.py"]


@pytest.fixture
def relay():
    return FakeVoiceRelay()


@pytest.fixture
async def socket(app, member):  # noqa: F811
    async with open_socket(app, member) as socket:
        yield socket
