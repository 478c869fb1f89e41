from uuid import uuid4

ROOM_FIELDS = {
    "name": "Retake lab",
    "type": "voice",
    "topic": "strats",
    "min_tier": 0,
    "max_tier": 27,
    "region": "EU",
    "language": "en",
    "capacity": 5,
}


class RecordingVoiceRelay:
    def __init__(self):
        self.calls = []

    async def set_muted(self, room_id, user_id, *, is_muted):
        self.calls.append(("mute" if is_muted else "unmute", str(room_id), str(user_id)))

    async def remove_participant(self, room_id, user_id):
        self.calls.append(("remove", str(room_id), str(user_id)))

    async def close_room(self, room_id):
        self.calls.append(("close", str(room_id)))


async def post_room(owner, **fields):
    return await owner.client.post("/rooms", json={"id": str(uuid4()), **ROOM_FIELDS, **fields})


async def create_room(owner, *members, **fields):
    """Return the id of a new room that `members` have joined."""
    room_id = (await post_room(owner, **fields)).raise_for_status().json()["id"]
    for member in members:
        (await join_room(member, room_id)).raise_for_status()
    return room_id


async def join_room(player, room_id, **body):
    return await player.client.put(f"/rooms/{room_id}/members/me", json=body)


async def leave_room(player, room_id):
    return await player.client.delete(f"/rooms/{room_id}/members/me")


async def remove_member(owner, room_id, member):
    return await owner.client.delete(f"/rooms/{room_id}/members/{member.id}")


async def mute_member(owner, room_id, member, is_muted=True):
    return await owner.client.put(f"/rooms/{room_id}/members/{member.id}/mute", json={"is_muted": is_muted})


async def get_room(player, room_id):
    return (await player.client.get(f"/rooms/{room_id}")).raise_for_status().json()


async def list_member_handles(player, room_id):
    return sorted(member["user"]["handle"] for member in (await get_room(player, room_id))["members"])


async def list_rooms(player, **query):
    return (await player.client.get("/rooms", params=query)).raise_for_status().json()


async def list_room_names(player, **query):
    return sorted(room["name"] for room in (await list_rooms(player, **query))["items"])
