from dataclasses import dataclass, field
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import update

from offangle.conversations.models import Conversation, Message, MessageKind
from offangle.core.context import AppContext
from offangle.rooms import service
from offangle.rooms.administration import open_room_transaction
from offangle.rooms.models import Room, RoomMember
from offangle.rooms.schemas import RoomCreate
from offangle.rooms.transaction import RoomTransaction
from offangle.users.models import User

# Sample players have no socket to renew their memberships.
SAMPLE_MEMBERSHIP_TTL = timedelta(days=365)
MESSAGE_INTERVAL = timedelta(minutes=1)
ROOM_FIELDS = ("name", "type", "topic", "min_tier", "max_tier", "region", "language", "capacity")


@dataclass(frozen=True)
class SampleRoom:
    # In the order of ROOM_FIELDS.
    values: tuple[str, str, str, int, int, str, str, int]
    # The owner comes first. A player can be in only one of the voice rooms.
    handles: list[str]
    # Pairs of a sender's handle and a body, oldest first.
    messages: list[tuple[str, str]] = field(default_factory=list)


SAMPLE_ROOMS = [
    SampleRoom(
        ("Ascent retake lab", "voice", "strats", 15, 23, "EU", "en", 8),
        ["smokebreak", "mossheal", "Tripwyre", "boomcrate", "nightjar9"],
    ),
    SampleRoom(
        ("Grand final watch party", "text", "esports", 3, 27, "EU", "en", 200),
        ["kitsu_peek", "nightjar9", "dartwise", "Oxalis", "camshy", "hazecall", "wallflwr", "Duskfang", "boomcrate"],
        [
            ("kitsu_peek", "Map five. Nobody is sleeping tonight"),
            ("nightjar9", "Double controller on Lotus again?"),
            ("dartwise", "It works because they never fight for A rubble. Watch the Viper wall"),
            ("boomcrate", "That satchel entry was illegal"),
            ("Oxalis", "Timeout at 9-11, they have to force here"),
            ("camshy", "Calling it now: overtime"),
            ("kitsu_peek", "If this goes to overtime I'm ordering food"),
        ],
    ),
    SampleRoom(("Top-ladder scrims", "voice", "strats", 24, 27, "KR", "en", 10), ["dartwise"]),
    SampleRoom(("Feierabend duo", "voice", "general", 12, 23, "EU", "de", 2), ["kitsu_peek", "Oxalis"]),
    SampleRoom(
        ("Lineups and setups", "text", "agents", 0, 27, "EU", "en", 50),
        ["Tripwyre", "kitsu_peek", "camshy", "mossheal"],
        [
            ("camshy", "Where do you put the turret on Haven C?"),
            ("Tripwyre", "On the box, facing garage. It sees long too"),
            ("kitsu_peek", "I have a one-bounce dart that clears all of it"),
        ],
    ),
    SampleRoom(("Climbing out of Silver", "voice", "maps", 3, 14, "NA", "en", 5), ["camshy", "wallflwr", "Duskfang"]),
    SampleRoom(
        ("Resenha da ranqueada", "text", "general", 0, 27, "BR", "pt", 30),
        ["hazecall", "wallflwr"],
        [("hazecall", "Alguém pra jogar hoje à noite?")],
    ),
]


async def insert_room(transaction: RoomTransaction, players: dict[str, User], sample: SampleRoom) -> None:
    session, now = transaction.session, transaction.context.now
    body = RoomCreate.model_validate({"id": uuid4(), **dict(zip(ROOM_FIELDS, sample.values, strict=True))})
    owner, *members = [await session.get_one(User, players[handle].id) for handle in sample.handles]
    await service.create_room(transaction, owner=owner, body=body)
    room = await session.get_one(Room, body.id)
    for member in members:
        await transaction.add_member(room, member)
    await session.execute(update(RoomMember).filter_by(room_id=room.id).values(expires_at=now + SAMPLE_MEMBERSHIP_TTL))

    last_sequence = len(sample.messages)
    session.add_all(
        Message(
            conversation_id=room.conversation_id,
            sequence=sequence,
            sender_id=players[handle].id,
            client_id=uuid4(),
            kind=MessageKind.TEXT,
            body=text,
            created_at=now - (last_sequence - sequence) * MESSAGE_INTERVAL,
        )
        for sequence, (handle, text) in enumerate(sample.messages, start=1)
    )
    await session.execute(update(Conversation).filter_by(id=room.conversation_id).values(last_sequence=last_sequence))


async def seed_rooms(context: AppContext, players: dict[str, User]) -> None:
    # The list shows the newest room first.
    for sample in reversed(SAMPLE_ROOMS):
        async with open_room_transaction(context) as transaction:
            await insert_room(transaction, players, sample)
