from pydantic import SecretStr, WebsocketUrl, model_validator

from offangle.core.settings import EnvironmentSettings


class JanusSettings(EnvironmentSettings):
    """The `JANUS_*` variables, described in docs/voice.md. Without them, voice rooms have no audio."""

    janus_url: WebsocketUrl | None = None
    janus_api_secret: SecretStr | None = None

    @model_validator(mode="after")
    def check_api_secret(self) -> "JanusSettings":
        if (self.janus_url is None) != (self.janus_api_secret is None):
            raise ValueError("JANUS_URL and JANUS_API_SECRET must be set together")
        return self
