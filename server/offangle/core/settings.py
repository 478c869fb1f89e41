import sys
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated, Literal

from pydantic import EmailStr, Field, HttpUrl, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict, SettingsError

MIN_SECRET_KEY_LENGTH = 32
# On this exit status, Uvicorn stops instead of restarting the worker process.
STARTUP_FAILURE_STATUS = 3

# Lowercase, without a scheme, port or path.
DomainName = Annotated[str, Field(pattern=r"^[a-z0-9-]+(\.[a-z0-9-]+)*$")]
Sha256Fingerprint = Annotated[str, Field(pattern=r"^[0-9A-Fa-f]{2}(:?[0-9A-Fa-f]{2}){31}$")]


class EnvironmentSettings(BaseSettings):
    """Base of every settings class: a field is read from the environment variable of the same name."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?://")
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    redis_url: str = Field(pattern=r"^rediss?://")
    secret_key: SecretStr = Field(min_length=MIN_SECRET_KEY_LENGTH)

    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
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


@contextmanager
def exit_on_invalid_settings(environment_prefix: str = "") -> Iterator[None]:
    """Exit with one line for each missing or invalid variable, in place of a traceback."""
    try:
        yield
    except ValidationError as error:
        for item in error.errors():
            prefix = f"{environment_prefix}{item['loc'][0]}: ".upper() if item["loc"] else ""
            sys.stderr.write(f"Invalid environment: {prefix}{item['msg']}\n")
        sys.exit(STARTUP_FAILURE_STATUS)
    except SettingsError as error:
        sys.stderr.write(f"Invalid environment: {error}; a list must be a JSON array\n")
        sys.exit(STARTUP_FAILURE_STATUS)
