"""Imports every model, so that `metadata` describes the whole schema."""

import offangle.auth.models
import offangle.billing.boost_models
import offangle.billing.models
import offangle.conversations.models
import offangle.duo_search.models
import offangle.game_accounts.models
import offangle.media.models
import offangle.moderation.models
import offangle.notifications.models
import offangle.passkeys.models
import offangle.posts.models
import offangle.relationships.models
import offangle.rooms.models
import offangle.stats.models
import offangle.store.models
import offangle.users.models
import offangle.wishlist.models  # noqa: F401
from offangle.core.database import Base

metadata = Base.metadata
