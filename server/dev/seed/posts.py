import asyncio
import random
import tomllib
from datetime import timedelta
from pathlib import Path
from typing import Any
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.post_images import create_clip, create_picture
from offangle.core.context import AppContext
from offangle.game_accounts.models import GameAccount
from offangle.media.models import MediaKind
from offangle.media.uploads import create_media
from offangle.posts import comments, service
from offangle.posts.schemas import CommentCreate, PostCreate
from offangle.relationships.service import follow_user
from offangle.stats.models import StoredMatch
from offangle.stats.schemas import MatchShare
from offangle.users.models import User

POSTS_PATH = Path(__file__).with_name("posts.toml")
FOLLOWING_COUNT = 7
RANDOM_SEED = 7


async def upload_attachments(context: AppContext, author: User, sample: dict[str, Any]) -> list[str]:
    sources = [(MediaKind.IMAGE, create_picture(name)) for name in sample.get("pictures", [])]
    if "clip" in sample:
        sources.append((MediaKind.VIDEO, await asyncio.to_thread(create_clip, sample["clip"])))
    return [(await create_media(context, owner_id=author.id, kind=kind, source=source)).key for kind, source in sources]


async def find_latest_win(session: AsyncSession, user: User) -> MatchShare | None:
    rows = await session.execute(
        select(StoredMatch.account_id, StoredMatch.match_id)
        .join(GameAccount, GameAccount.id == StoredMatch.account_id)
        .where(GameAccount.user_id == user.id, StoredMatch.is_standard, StoredMatch.result == "win")
        .order_by(StoredMatch.started_at.desc())
        .limit(1)
    )
    row = rows.one_or_none()
    return MatchShare.model_validate(row) if row else None


async def seed_post(context: AppContext, players: dict[str, User], sample: dict[str, Any], likers: list[User]) -> None:
    media_keys = await upload_attachments(context, players[sample["author"]], sample)
    age = timedelta(minutes=sample["minutes_ago"])
    created_at = context.now - age
    async with context.create_session.begin() as session:
        author = await session.get_one(User, players[sample["author"]].id)
        body = PostCreate(
            client_id=uuid4(),
            text=sample["text"],
            media_keys=media_keys,
            lfg=sample.get("lfg"),
            match=await find_latest_win(session, author) if sample.get("has_match") else None,
        )
        post_id = await service.create_post(session, author=author, body=body, now=created_at)
        post = await service.lock_visible_post(session, viewer_id=author.id, post_id=post_id)
        for liker in likers:
            await service.add_like(session, post=post, user_id=liker.id, now=created_at)
        thread = sample.get("comments", [])
        for position, (handle, text) in enumerate(thread, start=1):
            await comments.create_comment(
                session,
                post=post,
                author_id=players[handle].id,
                body=CommentCreate(client_id=uuid4(), text=text),
                now=created_at + age * position / (len(thread) + 1),
            )


async def seed_posts(context: AppContext, players: dict[str, User]) -> None:
    """Create follows, posts, likes and comments. Run it after the game accounts, whose matches a post shares."""
    generator = random.Random(RANDOM_SEED)

    def choose_other_players(handle: str, count: int) -> list[User]:
        return generator.sample([player for player in players.values() if player.handle != handle], count)

    async with context.create_session.begin() as session:
        for handle, player in players.items():
            for followed in choose_other_players(handle, FOLLOWING_COUNT):
                await follow_user(session, follower=player, followed_id=followed.id)
    for sample in tomllib.loads(POSTS_PATH.read_text(encoding="utf-8"))["posts"]:
        await seed_post(context, players, sample, choose_other_players(sample["author"], sample["like_count"]))
