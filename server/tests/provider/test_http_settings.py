import pytest
from pydantic import ValidationError

from offangle.provider.http.settings import ProviderSettings, load_provider_settings
from tests.provider.mock_server import MockProvider

VALID_SETTINGS = MockProvider("https://example.com").settings


def test_empty_variables_mean_no_provider(monkeypatch):
    monkeypatch.setenv("GAME_PROVIDER_CLIENT_ID", "")

    assert load_provider_settings() is None


def test_settings_are_read_from_prefixed_variables(monkeypatch):
    for name, value in VALID_SETTINGS.items():
        monkeypatch.setenv(f"GAME_PROVIDER_{name.upper()}", value)
    monkeypatch.setenv("GAME_PROVIDER_API_KEY", "pasted-key\n")

    assert load_provider_settings().api_key_headers == {"X-Mock-Key": "pasted-key"}


def test_incomplete_settings_name_what_is_missing(monkeypatch):
    monkeypatch.setenv("GAME_PROVIDER_CLIENT_ID", "client-id")

    with pytest.raises(ValidationError, match="token_url"):
        load_provider_settings()


@pytest.mark.parametrize(
    ("overrides", "message"),
    [
        ({"token_url": "http://example.com/token"}, "must start with https://"),
        ({"match_url": "https://example.com/matches"}, r"lacks the placeholders \['match_id'\]"),
        ({"store_url": "https://example.com/{puuid}"}, r"unknown placeholders \['puuid'\]"),
        ({"store_api_key": "key"}, "must be set together"),
    ],
)
def test_invalid_setting_is_refused(overrides, message):
    with pytest.raises(ValidationError, match=message):
        ProviderSettings(**VALID_SETTINGS | overrides)
