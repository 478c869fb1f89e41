from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from offangle.auth.dependencies import CurrentUser, UnbannedUser
from offangle.core.dependencies import Context, DatabaseSession
from offangle.core.errors import ForbiddenError
from offangle.core.rate_limits import RateLimit
from offangle.media import service
from offangle.media.downloads import MediaNotFoundError, build_file_response
from offangle.media.files import CONTENT_TYPES, MediaFile
from offangle.media.images import convert_avatar
from offangle.media.models import Media, MediaKind, MediaState
from offangle.media.request_body import UPLOAD_OPENAPI, UPLOAD_ROUTE_BODY_LIMIT, receive_file
from offangle.media.schemas import MediaKey, MediaRead
from offangle.media.signed_urls import is_signature_valid
from offangle.media.uploads import create_media
from offangle.users.models import is_pro_active
from offangle.users.schemas import CurrentUserRead
from offangle.users.serializers import build_current_user

UPLOAD_LIMITS = {
    MediaKind.IMAGE: RateLimit("image_uploads", "30/minute;300/day"),
    MediaKind.VIDEO: RateLimit("video_uploads", "6/minute;50/day"),
}
FILE_CONTENT = {
    content_type: {"schema": {"type": "string", "format": "binary"}} for content_type in CONTENT_TYPES.values()
}
MAX_SIGNATURE_LENGTH = 64

router = APIRouter(tags=["media"])


@router.get(
    "/media/{key}/{file}",
    response_class=Response,
    responses={
        200: {"content": FILE_CONTENT},
        206: {"content": FILE_CONTENT, "description": "The bytes that the Range header names"},
        304: {"description": "The cached copy is still valid"},
    },
)
async def get_media_file(
    key: MediaKey,
    file: MediaFile,
    request: Request,
    context: Context,
    expires: int = 0,
    signature: Annotated[str, Query(max_length=MAX_SIGNATURE_LENGTH)] = "",
) -> Response:
    """Needs no session, because the key is unguessable. Hidden media needs `expires` and `signature`."""
    async with context.create_session() as session:
        media = await session.get(Media, key)
    if media is None or media.state is MediaState.RELEASED:
        raise MediaNotFoundError
    if media.state is MediaState.HIDDEN and not is_signature_valid(context, key, expires, signature):
        raise MediaNotFoundError
    return await build_file_response(context, media, file, request.headers)


@router.post("/media", status_code=201, max_body_size=UPLOAD_ROUTE_BODY_LIMIT, openapi_extra=UPLOAD_OPENAPI)
async def upload_media(
    request: Request, user: UnbannedUser, session: DatabaseSession, context: Context, kind: MediaKind = MediaKind.IMAGE
) -> MediaRead:
    """`kind` is a query parameter so that a video is refused before its body is read. The file must match it."""
    if kind is MediaKind.VIDEO and not is_pro_active(user.pro_until, context.now):
        raise ForbiddenError("video_requires_pro", "kind=video requires an active Pro subscription")
    await context.rate_limiter.consume_limit(UPLOAD_LIMITS[kind], user.id)
    # Returns authentication's connection to the pool for the duration of the upload.
    await session.commit()
    async with receive_file(request, kind) as source:
        return await create_media(context, owner_id=user.id, kind=kind, source=source)


@router.put("/me/avatar", max_body_size=UPLOAD_ROUTE_BODY_LIMIT, openapi_extra=UPLOAD_OPENAPI)
async def upload_avatar(
    request: Request, user: UnbannedUser, session: DatabaseSession, context: Context
) -> CurrentUserRead:
    kind = MediaKind.IMAGE
    await context.rate_limiter.consume_limit(UPLOAD_LIMITS[kind], user.id)
    await session.commit()
    async with receive_file(request, kind) as source:
        media = await create_media(context, owner_id=user.id, kind=kind, source=source, converter=convert_avatar)
    await service.replace_avatar(session, user=user, key=media.key)
    await session.commit()
    return build_current_user(user, context.now)


@router.delete("/me/avatar")
async def delete_avatar(user: CurrentUser, session: DatabaseSession, context: Context) -> CurrentUserRead:
    await service.replace_avatar(session, user=user, key=None)
    await session.commit()
    return build_current_user(user, context.now)
