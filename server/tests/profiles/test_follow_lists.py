import pytest

from tests.posts.support import create_block, list_all_pages


@pytest.fixture
async def followers(create_player, player):
    followers = [await create_player(handle=handle) for handle in ("first", "second", "third")]
    for follower in followers:
        await follower.client.put(f"/users/{player.id}/follow")
    return followers


async def list_handles(viewer, subject, direction):
    return await list_all_pages(viewer, f"/users/{subject.id}/follows", "handle", direction=direction, limit=2)


async def test_followers_run_from_the_newest_follow(player, followers):
    assert await list_handles(player, player, "followers") == [["third", "second"], ["first"]]


async def test_following_lists_only_followed_users(player, followers):
    await player.client.put(f"/users/{followers[1].id}/follow")

    assert await list_handles(player, player, "following") == [["second"]]


async def test_follow_list_omits_users_that_the_viewer_blocked(session, player, followers):
    await create_block(session, followers[0], followers[2])

    assert await list_handles(followers[0], player, "followers") == [["second", "first"]]
