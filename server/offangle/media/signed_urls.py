"""Short-lived URLs through which a moderator sees hidden media."""

import hmac
from datetime import timedelta

from offangle.core.context import AppContext
from offangle.core.signing import compute_digest
from offangle.media.schemas import MediaRead

SIGNED_URL_LIFETIME = timedelta(minutes=15)


def compute_signature(context: AppContext, key: str, expires: int) -> str:
    return compute_digest(context.settings.secret_key, "media_url", f"{key}:{expires}")


def sign_media(context: AppContext, media: MediaRead) -> MediaRead:
    """Return a copy of `media` whose URLs also work while it is hidden, for `SIGNED_URL_LIFETIME`."""
    expires = int((context.now + SIGNED_URL_LIFETIME).timestamp())
    query = f"?expires={expires}&signature={compute_signature(context, media.key, expires)}"
    return media.model_copy(update={"url": media.url + query, "thumbnail_url": media.thumbnail_url + query})


def is_signature_valid(context: AppContext, key: str, expires: int, signature: str) -> bool:
    expected_signature = compute_signature(context, key, expires)
    return context.now.timestamp() < expires and hmac.compare_digest(signature.encode(), expected_signature.encode())
