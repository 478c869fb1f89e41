from base64 import urlsafe_b64encode

from cryptography.fernet import Fernet

from offangle.core.settings import Settings
from offangle.core.signing import compute_digest
from offangle.provider.accounts import ProviderTokens


def create_cipher(settings: Settings) -> Fernet:
    key = bytes.fromhex(compute_digest(settings.secret_key, "provider_secret_encryption", ""))
    return Fernet(urlsafe_b64encode(key))


def encrypt_secret(settings: Settings, secret: str) -> str:
    return create_cipher(settings).encrypt(secret.encode()).decode()


def decrypt_secret(settings: Settings, ciphertext: str) -> str:
    """Raise `cryptography.fernet.InvalidToken` when `ciphertext` was written under another SECRET_KEY."""
    return create_cipher(settings).decrypt(ciphertext).decode()


def encrypt_tokens(settings: Settings, tokens: ProviderTokens) -> dict[str, str]:
    """Return the values of the token columns of `GameAccount`."""
    return {
        "encrypted_access_token": encrypt_secret(settings, tokens.access_token),
        "encrypted_refresh_token": encrypt_secret(settings, tokens.refresh_token),
    }
