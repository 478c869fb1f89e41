import asyncio
from contextlib import asynccontextmanager
from uuid import UUID

from offangle.voice.interface import VoiceRelayError

SDP_OFFER = "".join(
    f"{line}\r\n"
    for line in [
        "v=0",
        "o=- 1 2 IN IP4 127.0.0.1",
        "s=-",
        "t=0 0",
        "a=group:BUNDLE 0",
        "m=audio 9 UDP/TLS/RTP/SAVPF 111",
        "c=IN IP4 0.0.0.0",
        "a=ice-ufrag:test",
        "a=ice-pwd:0123456789abcdefghijklmn",
        f"a=fingerprint:sha-256 {':'.join(['AB'] * 32)}",
        "a=setup:actpass",
        "a=mid:0",
        "a=sendrecv",
        "a=rtcp-mux",
        "a=rtpmap:111 opus/48000/2",
    ]
)


async def send_offer(socket, room_id, sdp=SDP_OFFER):
    return await socket.request("audio_offer", room_id=room_id, sdp=sdp)


class FakeParticipant:
    sdp_answer = "v=0 answer"

    def __init__(self, sdp_offer):
        self.sdp_offer = sdp_offer
        self.is_muted = True
        self.is_removed = False
        # None ends the connection.
        self.activity_updates = asyncio.Queue()

    async def watch_activity(self):
        while (activity := await self.activity_updates.get()) is not None:
            yield activity


class FakeVoiceRelay:
    def __init__(self):
        self.is_reachable = True
        self.room_ids = set()
        self.participants = {}
        # Awaited between the server's membership check and the participant's arrival.
        self.before_join = None

    def get_participant(self, room_id, player):
        return self.participants.get((UUID(room_id), player.user.id))

    def check_reachable(self):
        if not self.is_reachable:
            raise VoiceRelayError("is_reachable=False")

    @asynccontextmanager
    async def join_room(self, room_id, user_id, sdp_offer):
        if self.before_join:
            await self.before_join()
        await self.remove_participant(room_id, user_id)
        self.room_ids.add(room_id)
        participant = self.participants[room_id, user_id] = FakeParticipant(sdp_offer)
        try:
            yield participant
        finally:
            if self.participants.get((room_id, user_id)) is participant:
                del self.participants[room_id, user_id]

    async def list_room_ids(self):
        self.check_reachable()
        return set(self.room_ids)

    async def set_muted(self, room_id, user_id, *, is_muted):
        self.check_reachable()
        if participant := self.participants.get((room_id, user_id)):
            participant.is_muted = is_muted

    async def remove_participant(self, room_id, user_id):
        self.check_reachable()
        if participant := self.participants.pop((room_id, user_id), None):
            participant.is_removed = True
            participant.activity_updates.put_nowait(None)

    async def close_room(self, room_id):
        self.check_reachable()
        self.room_ids.discard(room_id)
