"""Delivery across two API processes, with clients that follow the app's rules for gaps, resyncs and retries."""

import asyncio
import json
from contextlib import AsyncExitStack, asynccontextmanager, suppress
from dataclasses import replace
from uuid import uuid4

import pytest
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from benchmarks.harness import run_api_process
from tests.conversations.support import create_group, send_text
from tests.realtime.redis_proxy import run_redis_proxy

TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05
MESSAGES_PER_PHASE = 4


async def wait_until(condition):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not condition():  # noqa: ASYNC110
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


class Member:
    def __init__(self, player, worker, conversation_id):
        self.player = player
        self.worker = worker
        self.conversation_id = conversation_id
        self.bodies = []
        self.error_codes = []
        self.websocket = None
        self._answers = asyncio.Queue()

    async def run(self):
        while True:
            async with connect(f"{self.worker.url.replace('http', 'ws')}/socket", proxy=None) as websocket:
                with suppress(ConnectionClosed):
                    await websocket.send(json.dumps({"type": "authenticate", "token": self.player.token}))
                    async for text in websocket:
                        await self._handle_event(websocket, json.loads(text))
            self.websocket = None
            self._answers.put_nowait({"type": "closed"})

    async def _handle_event(self, websocket, event):
        if event["type"] in ("ready", "resync"):
            await self._fetch_gap()
            self.websocket = websocket
        elif event["type"] == "ping":
            await websocket.send(json.dumps({"type": "heartbeat"}))
        elif event["type"] in ("reply", "error"):
            self._answers.put_nowait(event)
        elif event["type"] == "message" and event["message"]["sequence"] == len(self.bodies) + 1:
            self.bodies.append(event["message"]["body"])
        elif event["type"] == "message" and event["message"]["sequence"] > len(self.bodies):
            await self._fetch_gap()

    async def _fetch_gap(self):
        parameters = {"after_sequence": len(self.bodies)}
        async with self.worker.create_client(self.player.token) as client:
            response = await client.get(f"/conversations/{self.conversation_id}/messages", params=parameters)
        self.bodies += [message["body"] for message in reversed(response.json()["items"])]

    async def send_messages(self, bodies):
        for body in bodies:
            frame = {"conversation_id": self.conversation_id, "client_id": str(uuid4()), "body": body}
            while (answer := await self._request(frame))["type"] != "reply":
                self.error_codes.append(answer.get("code"))
                await asyncio.sleep(0.3)

    async def _request(self, frame):
        await wait_until(lambda: self.websocket)
        self._answers = asyncio.Queue()
        try:
            await self.websocket.send(json.dumps({"type": "message", "request_id": 0, **frame}))
        except ConnectionClosed:
            return {"type": "closed"}
        return await self._answers.get()


@pytest.fixture
async def workers(context):
    """Two API processes, each as `(process, proxy)` with its own route to Redis."""
    async with AsyncExitStack() as stack:

        async def start_worker():
            proxy = await stack.enter_async_context(run_redis_proxy(context.settings.redis_url))
            worker_context = replace(context, settings=context.settings.model_copy(update={"redis_url": proxy.url}))
            return await stack.enter_async_context(run_api_process(worker_context)), proxy

        yield await asyncio.gather(start_worker(), start_worker())


@asynccontextmanager
async def run_members(members):
    async with asyncio.timeout(TIMEOUT_SECONDS), asyncio.TaskGroup() as task_group:
        tasks = [task_group.create_task(member.run()) for member in members]
        await wait_until(lambda: all(member.websocket for member in members))
        yield
        for task in tasks:
            task.cancel()


async def test_members_end_with_every_message_once_and_in_order_despite_outages(workers, create_player):
    players = [await create_player() for _ in range(4)]
    group_id = await create_group(*players)
    members = [Member(player, workers[index % 2][0], group_id) for index, player in enumerate(players)]
    second_proxy = workers[1][1]
    sent_bodies = []

    def send_concurrently(phase):
        batches = [[f"{phase} {member.player.id} {index}" for index in range(MESSAGES_PER_PHASE)] for member in members]
        sent_bodies.extend(body for batch in batches for body in batch)
        return asyncio.gather(*map(Member.send_messages, members, batches))

    async with run_members(members):
        sending = send_concurrently("socket outage")
        await wait_until(lambda: members[0].bodies)
        for member in members[:2]:
            member.websocket.transport.abort()
        await sending

        sending = send_concurrently("Redis outage")
        second_proxy.disconnect()
        await wait_until(lambda: len(members[0].bodies) >= 24 and "service_unavailable" in members[1].error_codes)
        second_proxy.restore()
        await sending

        await send_concurrently("recovered")
        await wait_until(lambda: all(len(member.bodies) >= 48 for member in members))

    assert sorted(members[0].bodies) == sorted(sent_bodies)
    assert [member.bodies for member in members] == [members[0].bodies] * 4


async def test_last_message_of_a_redis_outage_arrives_without_a_later_one(workers, context, player, create_player):
    sender = await create_player()
    group_id = await create_group(player, sender)
    worker, proxy = workers[0]
    member = Member(player, worker, group_id)

    async with run_members([member]):
        proxy.disconnect()
        await send_text(context, sender, group_id, "during the outage")
        proxy.restore()

        await wait_until(lambda: member.bodies)

    assert member.bodies == ["during the outage"]
