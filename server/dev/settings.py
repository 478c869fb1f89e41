from pathlib import Path

from pydantic import HttpUrl, SecretStr

from offangle.core.settings import EnvironmentSettings, Settings


class DevelopmentEnvironment(EnvironmentSettings):
    """The variables that the development entry reads, with their localhost defaults."""

    database_url: str = "postgresql://localhost/offangle"
    redis_url: str = "redis://localhost:6379/0"
    api_port: int = 8000
    smtp_port: int = 8025
    preview_port: int = 5173
    janus_url: str = "ws://127.0.0.1:8188"
    janus_api_secret: str = "development-only-janus-secret"
    media_storage_url: str = "data/media"
    recordings_directory: Path | None = None

    @property
    def api_url(self) -> str:
        return f"http://localhost:{self.api_port}"

    @property
    def preview_url(self) -> str:
        return f"http://localhost:{self.preview_port}"


def create_settings(environment: DevelopmentEnvironment) -> Settings:
    return Settings(
        database_url=environment.database_url,
        redis_url=environment.redis_url,
        secret_key=SecretStr("development-only-secret-key-0123456789"),
        smtp_host="127.0.0.1",
        smtp_port=environment.smtp_port,
        smtp_security="none",
        smtp_username=None,
        smtp_password=None,
        mail_sender="no-reply@example.com",
        terms_url=HttpUrl("https://example.com/terms"),
        privacy_url=HttpUrl("https://example.com/privacy"),
        support_email="support@example.com",
        consent_redirect_uris=["offangle://link", f"{environment.preview_url}/link.html"],
        media_storage_url=environment.media_storage_url,
        passkey_domain="localhost",
        passkey_extra_origins=[environment.preview_url],
        log_level="WARNING",
    )
