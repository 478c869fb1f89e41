import hmac

from pydantic import SecretStr


def compute_digest(secret_key: SecretStr, purpose: str, message: str) -> str:
    """Return the hex HMAC-SHA256 of `message`. A digest for one `purpose` is never valid for another."""
    return hmac.digest(secret_key.get_secret_value().encode(), f"{purpose}\n{message}".encode(), "sha256").hex()
