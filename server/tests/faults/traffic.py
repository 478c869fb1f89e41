"""Clients that write steadily and, like the app, repeat a write with the same id until it is acknowledged."""

import asyncio
import json
from contextlib import asynccontextmanager
from itertools import cycle
from uuid import uuid4

import httpx
from websockets import ConnectionClosed, InvalidHandshake
from websockets.asyncio.client import connect

from tests.faults.servers import TIMEOUT_SECONDS, wait_until
from tests.posts.support import list_all_pages

# Below the rate limits, given COMMENTER_COUNT users and one message sender.
WRITE_INTERVAL_SECONDS = 0.35
COMMENTER_COUNT = 10
TEXT_PREFIX = "private text"

ACKNOWLEDGED = "acknowledged"
DISCONNECTED = "disconnected"


@asynccontextmanager
async def open_socket(api, player):
    async with connect(f"ws://127.0.0.1:{api.port}/socket", proxy=None, open_timeout=TIMEOUT_SECONDS) as socket:
        await socket.send(json.dumps({"type": "authenticate", "token": player.token}))
        await receive_event(socket, "ready")
        yield socket


async def receive_event(socket, *event_types):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while (event := json.loads(await socket.recv()))["type"] not in event_types:
            pass
    return event


async def request_message(socket, conversation_id, text, client_id):
    frame = {"type": "message", "request_id": 1, "conversation_id": conversation_id, "client_id": client_id}
    await socket.send(json.dumps(frame | {"body": text}))
    return await receive_event(socket, "reply", "error")


class Writer:
    def __init__(self, apis):
        self.outcomes = []
        self.acknowledged_texts = []
        self.is_stopping = False
        self._apis = cycle(apis)
        self._client_id = str(uuid4())

    @property
    def _text(self):
        return f"{TEXT_PREFIX} {self._client_id}"

    @property
    def _is_finished(self):
        return self.is_stopping and self.outcomes[-1:] == [ACKNOWLEDGED]

    async def _record_outcome(self, outcome):
        self.outcomes.append(outcome)
        if outcome == ACKNOWLEDGED:
            self.acknowledged_texts.append(self._text)
            self._client_id = str(uuid4())
        await asyncio.sleep(WRITE_INTERVAL_SECONDS)

    async def wait_for_outcome(self, outcome, count=1):
        start_index = len(self.outcomes)
        await wait_until(lambda: self.outcomes[start_index:].count(outcome) >= count)


class CommentWriter(Writer):
    """Alternates between the API workers."""

    async def run(self, players, post_id):
        players = cycle(players)
        player = next(players)
        while not self._is_finished:
            url = f"http://127.0.0.1:{next(self._apis).port}/posts/{post_id}/comments"
            try:
                response = await player.client.post(url, json={"client_id": self._client_id, "text": self._text})
            except httpx.TransportError:
                await self._record_outcome(DISCONNECTED)
                continue
            if response.is_success:
                player = next(players)
                await self._record_outcome(ACKNOWLEDGED)
            else:
                await self._record_outcome(f"{response.status_code} {response.json()['code']}")


class MessageWriter(Writer):
    """Connects to the next API worker when its socket closes."""

    async def run(self, player, conversation_id):
        while not self._is_finished:
            try:
                async with open_socket(next(self._apis), player) as socket:
                    while not self._is_finished:
                        event = await request_message(socket, conversation_id, self._text, self._client_id)
                        await self._record_outcome(ACKNOWLEDGED if event["type"] == "reply" else event["code"])
            except (ConnectionClosed, InvalidHandshake, ConnectionError):
                await self._record_outcome(DISCONNECTED)


class Traffic:
    """Comments over HTTP and chat messages over a socket, all of which `reader` can see."""

    def __init__(self, apis, *, commenters, sender, reader, post_id, conversation_id):
        self.comments = CommentWriter(apis)
        self.messages = MessageWriter(apis)
        self.sender = sender
        self.reader = reader
        self.conversation_id = conversation_id
        self._post_id = post_id
        self._tasks = [
            asyncio.create_task(self.comments.run(commenters, post_id)),
            asyncio.create_task(self.messages.run(sender, conversation_id)),
        ]

    async def wait_for_acknowledgements(self):
        await asyncio.gather(*(writer.wait_for_outcome(ACKNOWLEDGED, 3) for writer in (self.comments, self.messages)))

    async def finish(self):
        """Stop writing, once new writes are acknowledged and none is left to repeat."""
        await self.wait_for_acknowledgements()
        self.comments.is_stopping = self.messages.is_stopping = True
        await asyncio.wait_for(asyncio.gather(*self._tasks), TIMEOUT_SECONDS)

    def cancel(self):
        for task in self._tasks:
            task.cancel()

    def get_acknowledged_texts(self):
        return sorted([*self.comments.acknowledged_texts, *self.messages.acknowledged_texts])

    async def list_stored_texts(self):
        comments = await list_all_pages(self.reader, f"/posts/{self._post_id}/comments", "text")
        messages = await list_all_pages(self.reader, f"/conversations/{self.conversation_id}/messages", "body")
        return sorted(text for page in [*comments, *messages] for text in page)
