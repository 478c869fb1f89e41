from webauthn.helpers import bytes_to_base64url

from offangle.core.errors import NotFoundError
from offangle.core.settings import Settings

RELYING_PARTY_NAME = "Offangle"


def get_relying_party_id(settings: Settings) -> str:
    if settings.passkey_domain is None:
        raise NotFoundError("passkeys_unavailable", "PASSKEY_DOMAIN is not set")
    return settings.passkey_domain


def parse_certificate_fingerprints(settings: Settings) -> list[bytes]:
    return [bytes.fromhex(fingerprint.replace(":", "")) for fingerprint in settings.android_certificate_fingerprints]


def list_allowed_origins(settings: Settings) -> list[str]:
    """iOS reports the domain as the origin. Android reports the hash of the app's signing certificate."""
    return [
        f"https://{get_relying_party_id(settings)}",
        *(f"android:apk-key-hash:{bytes_to_base64url(digest)}" for digest in parse_certificate_fingerprints(settings)),
        *settings.passkey_extra_origins,
    ]
