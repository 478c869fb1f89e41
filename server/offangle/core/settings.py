from typing import Annotated, Literal

from pydantic import EmailStr, Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32

# Lowercase, without a scheme, port or path.
DomainName = Annotated[str, Field(pattern=r"^[a-z0-9-]+(\.[a-z0-9-]+)*$")]
Sha256Fingerprint = Annotated[str, Field(pattern=r"^[0-9A-Fa-f]{2}(:?[0-9A-Fa-f]{2}){31}$")]


class EnvironmentSettings(BaseSettings):
    """Base of every settings class: a field is read from the environment variable of the same name."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    redis_url: str
    secret_key: SecretStr = Field(min_length=MIN_SECRET_KEY_LENGTH)

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: EmailStr

    terms_url: HttpUrl
    privacy_url: HttpUrl
    support_email: EmailStr
    unofficial_notice: str = (
        "Offangle is an unofficial app. It isn't endorsed by or affiliated with the game's publisher."
    )

    consent_redirect_uris: list[str] = ["offangle://link"]
    media_storage_url: str = "data/media"

    passkey_domain: DomainName | None = None
    passkey_extra_origins: list[str] = []
    apple_app_id: str | None = None
    android_package_name: str = "app.offangle"
    android_certificate_fingerprints: list[Sha256Fingerprint] = []

    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
