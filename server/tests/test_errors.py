"""What a client receives, and what the log holds, when a request fails outside any feature's rules."""

import pytest
from httpx import ASGITransport, AsyncClient
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.exc import IntegrityError

from dev.users import create_user
from offangle.core.logs import format_traceback
from offangle.core.settings import DatabaseSettings, exit_on_invalid_settings
from tests.support import get_error


async def test_body_over_64_kb_is_refused_with_a_code(player):
    response = await player.client.post("/posts", json={"text": "a" * 64 * 1024})

    assert get_error(response) == (413, "payload_too_large")


async def test_endless_body_without_content_length_is_refused(client):
    async def generate_chunks():
        while True:
            yield b" " * 1024

    assert get_error(await client.post("/sessions", content=generate_chunks())) == (413, "payload_too_large")


async def test_unexpected_error_has_a_code_and_a_request_id(app):
    app.get("/failure")(lambda: 1 / 0)

    async with AsyncClient(transport=ASGITransport(app, raise_app_exceptions=False)) as client:
        response = await client.get("http://testserver/failure")

    assert get_error(response) == (500, "internal_error")
    assert len(response.headers["X-Request-ID"]) == 32


async def test_logged_database_error_names_the_constraint_but_not_the_value(context, player):
    with pytest.raises(IntegrityError) as raised:
        await create_user(context, email=player.user.email)

    text = format_traceback(raised.value)

    assert "sqlstate=23505 constraint=" in text
    assert player.user.email not in text


def test_logged_validation_error_omits_the_input():
    private_text = "meet at nine"
    with pytest.raises(ValidationError) as raised:
        TypeAdapter(int).validate_python(private_text)

    assert private_text not in format_traceback(raised.value)


def test_error_raised_out_of_its_own_group_is_logged_once():
    error = ValueError("stream failed")
    error.__context__ = ExceptionGroup("tasks", [error])

    assert format_traceback(error).count("ValueError: stream failed") == 1


def test_missing_setting_exits_with_its_variable_name(monkeypatch, capsys):
    monkeypatch.delenv("DATABASE_URL", raising=False)

    with pytest.raises(SystemExit), exit_on_invalid_settings():
        DatabaseSettings()

    assert capsys.readouterr().err == "Invalid environment: DATABASE_URL: Field required\n"
