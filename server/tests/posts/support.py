import secrets
from uuid import uuid4

from offangle.media.models import Media, MediaKind
from offangle.relationships.models import Block


async def send_post(player, **fields):
    return await player.client.post("/posts", json={"client_id": str(uuid4()), "text": "Nice round", **fields})


async def create_post(player, **fields):
    return (await send_post(player, **fields)).raise_for_status().json()


async def send_comment(player, post, **fields):
    body = {"client_id": str(uuid4()), "text": "Well played", **fields}
    return await player.client.post(f"/posts/{post['id']}/comments", json=body)


async def create_comment(player, post, **fields):
    return (await send_comment(player, post, **fields)).raise_for_status().json()


async def get_post(player, post):
    return (await player.client.get(f"/posts/{post['id']}")).raise_for_status().json()


async def list_texts(player, path="/posts", **params):
    response = await player.client.get(path, params=params)
    return [item["text"] for item in response.raise_for_status().json()["items"]]


async def list_all_pages(player, path="/posts", field_name="text", **params):
    pages = [(await player.client.get(path, params=params)).json()]
    while cursor := pages[-1]["next_cursor"]:
        pages.append((await player.client.get(path, params={**params, "cursor": cursor})).json())
    return [[item[field_name] for item in page["items"]] for page in pages]


async def create_block(session, blocker, blocked):
    session.add(Block(blocker_id=blocker.user.id, blocked_id=blocked.user.id))
    await session.commit()


async def create_media_key(context, owner):
    key = secrets.token_hex(16)
    async with context.create_session.begin() as session:
        session.add(
            Media(key=key, owner_id=owner.user.id, kind=MediaKind.IMAGE, width=8, height=6, created_at=context.now)
        )
    return key
