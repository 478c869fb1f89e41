from uuid import UUID, uuid4

from offangle.conversations.sending import send_message
from offangle.relationships.models import Block


async def open_direct_chat(player, other):
    response = await player.client.post("/direct-chats", json={"user_id": other.id})
    return response.raise_for_status().json()["id"]


async def post_group(creator, *invitees, **fields):
    body = {"id": str(uuid4()), "name": "Five-stack", "user_ids": [invitee.id for invitee in invitees]}
    return await creator.client.post("/groups", json=body | fields)


async def create_group(creator, *invitees):
    return (await post_group(creator, *invitees)).raise_for_status().json()["id"]


async def send_text(context, sender, conversation_id, body):
    """Store and publish a message without a socket, and return it."""
    event = await send_message(
        context, conversation_id=UUID(str(conversation_id)), sender_id=sender.user.id, client_id=uuid4(), body=body
    )
    return event.message


async def request_message(socket, conversation_id, body="hello", client_id=None):
    return await socket.request("message", conversation_id=conversation_id, client_id=client_id or uuid4(), body=body)


async def list_bodies(player, conversation_id, **parameters):
    response = await player.client.get(f"/conversations/{conversation_id}/messages", params=parameters)
    return [message["body"] for message in response.raise_for_status().json()["items"]]


async def create_block(context, blocker, blocked):
    async with context.create_session.begin() as session:
        session.add(Block(blocker_id=blocker.user.id, blocked_id=blocked.user.id))
