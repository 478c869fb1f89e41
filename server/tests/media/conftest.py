from datetime import timedelta

import pytest

from dev.sample_video import write_video


@pytest.fixture
async def pro_player(create_player, clock):
    return await create_player(pro_until=clock.now + timedelta(days=30))


@pytest.fixture
def encode_video(tmp_path):
    def encode_video(duration_seconds=2, **options):
        return write_video(tmp_path / "clip.mp4", duration_seconds=duration_seconds, **options).read_bytes()

    return encode_video
