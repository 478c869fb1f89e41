from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.conversations import chats
from offangle.conversations.messages import mark_read
from offangle.conversations.models import Conversation, Message, MessageKind
from offangle.conversations.schemas import GroupCreate
from offangle.core.context import AppContext
from offangle.users.models import User

OWNER_HANDLE = "offpeak"
MESSAGE_INTERVAL = timedelta(minutes=1)


@dataclass(frozen=True)
class SampleChat:
    age: timedelta
    # Pairs of a sender's handle and a body, oldest first. The senders and OWNER_HANDLE are the members.
    messages: list[tuple[str, str]]
    group_name: str | None = None
    unread_count: int = 0


SAMPLE_CHATS = [
    SampleChat(
        timedelta(minutes=3),
        [
            ("offpeak", "Hey! Saw you on Find Duo"),
            ("offpeak", "Up for a few ranked games? I'm Diamond 2 and I have a mic"),
            ("smokebreak", "Perfect timing, my duo just logged off"),
            ("smokebreak", "You entry on Jett? I'll take Omen and flash you through A main"),
            ("offpeak", "Deal. Two wins off Diamond 3"),
            ("offpeak", "Give me five to warm up"),
            ("smokebreak", "I'm in Ascent retake lab"),
            ("smokebreak", "Jump in when you're ready"),
        ],
        unread_count=1,
    ),
    SampleChat(
        timedelta(minutes=21),
        [
            ("offpeak", "Friday at nine, who's in?"),
            ("mossheal", "In. Sage or Skye, whatever we need"),
            ("smokebreak", "Same. We lost every pistol round last week, so we're drilling those first"),
            ("kitsu_peek", "I have a new Sova dart for B on Ascent"),
            ("boomcrate", "I can fill sentinel"),
        ],
        group_name="Friday five-stack",
        unread_count=2,
    ),
    SampleChat(timedelta(hours=2), [("mossheal", "One more?"), ("offpeak", "gg, that last retake was clean")]),
    SampleChat(
        timedelta(days=1), [("offpeak", "How do you hold B alone?"), ("Tripwyre", "Try the camera above B main")]
    ),
    SampleChat(
        timedelta(days=1, hours=1),
        [("Vantablink", "That overtime was unreal"), ("nightjar9", "map three starts at nine")],
        group_name="Watch party crew",
    ),
    SampleChat(timedelta(days=2), [("kitsu_peek", "Thanks for the games"), ("offpeak", "same time tomorrow?")]),
    SampleChat(
        timedelta(days=3), [("offpeak", "That 1v1 was closer than it looked"), ("Vantablink", "Rematch any time")]
    ),
    SampleChat(timedelta(days=9), [("boomcrate", "Five in a row!"), ("offpeak", "thanks for the carry")]),
]


async def insert_chat(session: AsyncSession, context: AppContext, players: dict[str, User], sample: SampleChat) -> None:
    owner_id = players[OWNER_HANDLE].id
    other_ids = [*dict.fromkeys(players[handle].id for handle, _ in sample.messages if handle != OWNER_HANDLE)]
    updated_at = context.now - sample.age
    last_sequence = len(sample.messages)
    created_at = updated_at - last_sequence * MESSAGE_INTERVAL

    if sample.group_name:
        conversation_id = uuid4()
        group = GroupCreate(id=conversation_id, name=sample.group_name, user_ids=other_ids)
        await chats.create_group(session, creator_id=owner_id, group=group, now=created_at)
    else:
        conversation_id, _ = await chats.get_or_create_direct_chat(
            session, user_id=owner_id, other_id=other_ids[0], now=created_at
        )
    session.add_all(
        Message(
            conversation_id=conversation_id,
            sequence=sequence,
            sender_id=players[handle].id,
            client_id=uuid4(),
            kind=MessageKind.TEXT,
            body=body,
            created_at=created_at + sequence * MESSAGE_INTERVAL,
        )
        for sequence, (handle, body) in enumerate(sample.messages, start=1)
    )
    await session.execute(
        update(Conversation).filter_by(id=conversation_id).values(last_sequence=last_sequence, updated_at=updated_at)
    )
    read_sequence = last_sequence - sample.unread_count
    await mark_read(session, conversation_id=conversation_id, member_id=owner_id, sequence=read_sequence)


async def seed_chats(context: AppContext, players: dict[str, User]) -> None:
    async with context.create_session.begin() as session:
        for sample in SAMPLE_CHATS:
            await insert_chat(session, context, players, sample)
