from uuid import uuid4

from tests.posts.support import create_block, create_post
from tests.support import get_error


async def test_profile_counts_followers_follows_and_posts(create_player, player):
    subject, other = await create_player(), await create_player()
    await player.client.put(f"/users/{subject.id}/follow")
    await other.client.put(f"/users/{subject.id}/follow")
    await subject.client.put(f"/users/{other.id}/follow")
    for _ in range(3):
        await create_post(subject)

    profile = (await player.client.get(f"/users/{subject.id}/profile")).json()

    del profile["user"]
    assert profile == {
        "is_followed": True,
        "is_blocked": False,
        "follower_count": 2,
        "following_count": 1,
        "post_count": 3,
    }


async def test_profile_omits_the_email_address(create_player, player):
    subject = await create_player(email="private@example.com")

    response = await player.client.get(f"/users/{subject.id}/profile")

    assert response.json()["user"]["id"] == subject.id
    assert "private@example.com" not in response.text


async def test_only_the_blocker_sees_a_block(session, create_player, player):
    blocked = await create_player()
    await create_block(session, player, blocked)

    assert (await player.client.get(f"/users/{blocked.id}/profile")).json()["is_blocked"] is True
    assert (await blocked.client.get(f"/users/{player.id}/profile")).json()["is_blocked"] is False


async def test_unknown_user_is_not_found(player):
    assert get_error(await player.client.get(f"/users/{uuid4()}/profile")) == (404, "user_not_found")
