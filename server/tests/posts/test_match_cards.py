import pytest

from dev.game_accounts import link_fake_account
from dev.provider.fake import FakeGameProvider
from tests.posts.support import create_post, get_post, send_post


@pytest.fixture
async def match_share(context, clock, author):
    context.services.game_provider = FakeGameProvider(context.redis, clock)
    account = await link_fake_account(context, author.user)
    [match] = (await author.client.get(f"/game-accounts/{account.id}/matches")).json()["items"]
    return {"account_id": str(account.id), "match_id": match["match_id"]}


async def test_match_card_remains_after_its_account_is_unlinked(author, player, match_share):
    post = await create_post(author, text="", match=match_share)

    await author.client.delete(f"/game-accounts/{match_share['account_id']}")

    card = (await get_post(player, post))["match"]
    assert (card["kills"], card["deaths"], card["assists"]) == (20, 0, 5)


async def test_post_cannot_share_the_match_of_another_user(player, match_share):
    assert (await send_post(player, match=match_share)).status_code == 404
