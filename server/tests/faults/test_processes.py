import json
import re
from uuid import uuid4

from tests.conversations.support import open_direct_chat
from tests.faults.traffic import TEXT_PREFIX, open_socket, receive_event, request_message
from tests.media.support import upload_media


async def test_sockets_on_two_workers_exchange_messages_after_redis_restarts(deployment, create_player):
    sender, reader = await create_player(), await create_player()
    conversation_id = await open_direct_chat(sender, reader)

    async with open_socket(deployment.apis[0], reader) as reader_socket:
        await deployment.redis.stop()
        await deployment.redis.start()
        async with open_socket(deployment.apis[1], sender) as sender_socket:
            # Each worker publishes one when it has subscribed again, and a worker always receives its own.
            await receive_event(reader_socket, "resync")
            await request_message(sender_socket, conversation_id, "hello", str(uuid4()))

        assert (await receive_event(reader_socket, "message"))["message"]["body"] == "hello"


async def test_file_uploaded_to_one_worker_is_served_by_the_other(deployment, player, client):
    media = await upload_media(player)

    response = await client.get(client.base_url.join(media["url"]).copy_with(port=deployment.apis[0].port))

    assert response.status_code == 200


async def test_logs_are_json_without_private_values(deployment, traffic, client):
    await client.post("/sign-in-codes", json={"email": "logged@example.com"})
    code = re.search(r"\d{6}", deployment.smtp.messages[-1]["Subject"])[0]
    await client.post("/sessions", json={"email": "logged@example.com", "code": code})
    media = await upload_media(traffic.sender)
    await client.get(media["url"])
    await deployment.postgres.stop()
    await traffic.messages.wait_for_outcome("service_unavailable")

    log = deployment.read_log()
    records = [json.loads(line) for line in log.splitlines()]

    private_values = [traffic.sender.token, "@example.com", media["key"], TEXT_PREFIX]
    assert [value for value in private_values if value in log] == []
    assert not re.search(rf"(?<![\w.]){code}\b", log)
    assert all(
        "request_id" in record for record in records if record["event"] in ("request", "backing_service_unreachable")
    )
