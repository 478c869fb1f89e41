import pytest

from offangle.core.context import Services
from offangle.relationships.models import Block
from tests.rooms.support import RecordingVoiceRelay, create_room


@pytest.fixture
def relay():
    return RecordingVoiceRelay()


@pytest.fixture
def services(clock, job_queue, relay):
    return Services(job_queue=job_queue, clock=clock, voice_relay=relay)


@pytest.fixture
async def owner(create_player):
    return await create_player(handle="owner", rank_tier=19)


@pytest.fixture
async def member(create_player):
    return await create_player(handle="member", rank_tier=19)


@pytest.fixture
async def room_id(owner, member):
    """A voice room with `owner` and `member` in it."""
    return await create_room(owner, member)


@pytest.fixture
def create_block(session):
    async def create_block(blocker, blocked):
        session.add(Block(blocker_id=blocker.user.id, blocked_id=blocked.user.id))
        await session.commit()

    return create_block
