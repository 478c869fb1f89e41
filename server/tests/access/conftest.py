import pytest

from dev.game_accounts import link_fake_account
from dev.provider.fake import FakeGameProvider
from offangle.passkeys.models import Passkey
from tests.conversations.support import create_group, send_text
from tests.posts.support import create_comment, create_post
from tests.rooms.support import create_room


@pytest.fixture
async def owner(create_player):
    return await create_player()


@pytest.fixture
async def resource_ids(context, clock, create_player, owner):
    """The ids of `owner`'s resources by path parameter. `user_id` is a member of the group and the room."""
    context.services.game_provider = FakeGameProvider(context.redis, clock)
    member = await create_player()
    account = await link_fake_account(context, owner.user)
    matches = (await owner.client.get(f"/game-accounts/{account.id}/matches")).json()["items"]
    post = await create_post(owner)
    group_id = await create_group(owner, member, await create_player())
    passkey = Passkey(
        user_id=owner.user.id, credential_id=b"id", public_key=b"key", sign_count=0, name="Phone", created_at=clock.now
    )
    async with context.create_session.begin() as session:
        session.add(passkey)
    return {
        "passkey_id": passkey.id,
        "user_id": member.id,
        "account_id": account.id,
        "match_id": matches[0]["match_id"],
        "post_id": post["id"],
        "comment_id": (await create_comment(owner, post))["id"],
        "conversation_id": group_id,
        "message_id": (await send_text(context, member, group_id, "hello")).id,
        "room_id": await create_room(owner, member),
    }
