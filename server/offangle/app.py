from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from offangle.account_deletion.router import router as account_deletion_router
from offangle.auth.router import router as auth_router
from offangle.billing.router import router as billing_router
from offangle.conversations.router import router as conversations_router
from offangle.core.body_limit import BodyLimitMiddleware
from offangle.core.context import Services, open_context
from offangle.core.error_handlers import register_error_handlers
from offangle.core.logs import RequestLogMiddleware
from offangle.core.schemas import ErrorRead
from offangle.core.settings import Settings
from offangle.duo_search.router import router as duo_search_router
from offangle.game_accounts.router import router as game_accounts_router
from offangle.media.router import router as media_router
from offangle.moderation.router import router as moderation_router
from offangle.notifications.router import router as notifications_router
from offangle.passkeys.router import router as passkeys_router
from offangle.posts.router import router as posts_router
from offangle.profiles.router import router as profiles_router
from offangle.realtime.features import register_socket_features
from offangle.realtime.router import router as realtime_router
from offangle.relationships.router import router as relationships_router
from offangle.rooms.router import router as rooms_router
from offangle.socket_features import SOCKET_FEATURES
from offangle.stats.router import router as stats_router
from offangle.store.router import router as store_router
from offangle.system.router import router as system_router
from offangle.users.router import router as users_router
from offangle.wishlist.router import router as wishlist_router

# The router matches in order, so the most requested routes come first.
ROUTERS = [
    posts_router,
    media_router,
    conversations_router,
    store_router,
    stats_router,
    duo_search_router,
    rooms_router,
    notifications_router,
    users_router,
    profiles_router,
    relationships_router,
    game_accounts_router,
    wishlist_router,
    realtime_router,
    auth_router,
    passkeys_router,
    billing_router,
    moderation_router,
    account_deletion_router,
    system_router,
]


def create_app(settings: Settings, services: Services) -> FastAPI:
    @asynccontextmanager
    async def lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with open_context(settings, services) as context:
            app.state.context = context
            yield

    app = FastAPI(
        title="Offangle API",
        lifespan=lifespan,
        responses={
            "4XX": {"model": ErrorRead, "description": "The request was refused"},
            "5XX": {"model": ErrorRead, "description": "The server or a service behind it failed"},
        },
        generate_unique_id_function=lambda route: route.name,
        openapi_url=None,
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    register_socket_features(app, SOCKET_FEATURES)
    for router in ROUTERS:
        app.include_router(router)
    return app
