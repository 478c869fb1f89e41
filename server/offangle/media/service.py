from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.core.errors import InvalidInputError
from offangle.media.files import MediaFile, build_url, get_key_from_url, get_main_file
from offangle.media.models import Media, MediaKind, MediaState
from offangle.media.schemas import MediaRead
from offangle.users.models import User


def serialize_media(media: Media) -> MediaRead:
    return MediaRead(
        key=media.key,
        kind=media.kind,
        url=build_url(media.key, get_main_file(media)),
        thumbnail_url=build_url(media.key, MediaFile.THUMBNAIL),
        width=media.width,
        height=media.height,
        duration_seconds=media.duration_seconds,
        is_animated=media.is_animated,
    )


async def attach_media(session: AsyncSession, *, owner_id: UUID, keys: Sequence[str]) -> list[MediaRead]:
    """Mark the owner's unattached uploads as attached and return them in the order of `keys`."""
    if not keys:
        return []
    rows = await session.scalars(
        update(Media)
        .where(Media.key.in_(keys), Media.owner_id == owner_id, Media.state == MediaState.UNATTACHED)
        .values(state=MediaState.ATTACHED)
        .returning(Media)
    )
    media_by_key = {media.key: media for media in rows}
    if len(media_by_key) != len(keys):
        raise InvalidInputError("media_unavailable", "each media key must name a distinct, unattached upload of yours")
    if len(keys) > 1 and any(media.kind is MediaKind.VIDEO for media in media_by_key.values()):
        raise InvalidInputError("video_must_be_alone", f"a video cannot be one of {len(keys)} media keys")
    return [serialize_media(media_by_key[key]) for key in keys]


async def set_media_state(session: AsyncSession, keys: Collection[str], state: MediaState) -> None:
    if keys:
        await session.execute(
            update(Media).where(Media.key.in_(keys), Media.state != MediaState.RELEASED).values(state=state)
        )


async def hide_media(session: AsyncSession, keys: Collection[str]) -> None:
    await set_media_state(session, keys, MediaState.HIDDEN)


async def restore_media(session: AsyncSession, keys: Collection[str]) -> None:
    await set_media_state(session, keys, MediaState.ATTACHED)


async def release_media(session: AsyncSession, keys: Collection[str]) -> None:
    await set_media_state(session, keys, MediaState.RELEASED)


async def replace_avatar(session: AsyncSession, *, user: User, key: str | None) -> None:
    """Make the upload `key` the user's picture, or remove the picture for None, and release the previous one."""
    await session.refresh(user, with_for_update={"key_share": True})
    if user.avatar_url:
        await release_media(session, [get_key_from_url(user.avatar_url)])
    user.avatar_url = (await attach_media(session, owner_id=user.id, keys=[key]))[0].url if key else None
