import asyncio
import re
from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.mail_inbox import list_received_mail
from offangle.auth.models import SignInCode, UserSession
from offangle.auth.tasks import delete_expired_credentials
from tests.support import get_error

EMAIL = "player@example.com"


@pytest.fixture
def request_code(client, context, mail_inbox):
    async def request_code(email=EMAIL):
        (await client.post("/sign-in-codes", json={"email": email})).raise_for_status()
        newest_mail = (await list_received_mail(context.redis))[0]
        return re.search(r"\d{6}", newest_mail.body).group()

    return request_code


async def submit_code(client, code, email=EMAIL):
    return await client.post("/sessions", json={"email": email, "code": code})


async def get_signed_in_user(client, session_response):
    headers = {"Authorization": f"Bearer {session_response.json()['access_token']}"}
    return (await client.get("/me", headers=headers)).json()


def get_wrong_code(code):
    return "000000" if code != "000000" else "111111"


async def test_first_sign_in_creates_a_user_without_a_profile(client, request_code):
    response = await submit_code(client, await request_code())

    user = await get_signed_in_user(client, response)
    assert (user["email"], user["profile"]) == (EMAIL, None)


async def test_email_is_trimmed_and_case_insensitive(client, request_code, create_player):
    player = await create_player(email=EMAIL)

    response = await submit_code(client, await request_code("  Player@Example.COM "), email="PLAYER@example.com")

    assert (await get_signed_in_user(client, response))["id"] == player.id


async def test_pasted_code_may_contain_spaces(client, request_code):
    code = await request_code()

    response = await submit_code(client, f" {code[:3]} {code[3:]}\n")

    assert response.status_code == 200


async def test_code_works_once(client, request_code):
    code = await request_code()

    responses = await asyncio.gather(*(submit_code(client, code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


async def test_code_expires_after_10_minutes(client, request_code, clock):
    code = await request_code()
    clock.advance(timedelta(minutes=10))

    assert get_error(await submit_code(client, code)) == (422, "code_expired")


async def test_fifth_attempt_can_succeed(client, request_code):
    code = await request_code()
    for _ in range(4):
        await submit_code(client, get_wrong_code(code))

    assert (await submit_code(client, code)).status_code == 200


async def test_correct_code_is_refused_after_5_failed_attempts(client, request_code):
    code = await request_code()
    for _ in range(5):
        await submit_code(client, get_wrong_code(code))

    assert get_error(await submit_code(client, code)) == (422, "code_attempts_exhausted")


async def test_fifth_failed_attempt_reports_that_none_is_left(client, request_code):
    wrong_code = get_wrong_code(await request_code())

    error_codes = [get_error(await submit_code(client, wrong_code))[1] for _ in range(5)]

    assert error_codes == ["code_incorrect"] * 4 + ["code_attempts_exhausted"]


async def test_concurrent_guesses_get_5_attempts(client, request_code):
    wrong_code = get_wrong_code(await request_code())

    responses = await asyncio.gather(*(submit_code(client, wrong_code) for _ in range(20)))

    error_codes = sorted(response.json()["code"] for response in responses)
    assert error_codes == ["code_attempts_exhausted"] * 16 + ["code_incorrect"] * 4


async def test_sixth_code_for_an_address_is_rate_limited(client, request_code):
    for _ in range(5):
        await request_code()

    response = await client.post("/sign-in-codes", json={"email": EMAIL})

    assert get_error(response) == (429, "rate_limited")


async def test_one_client_gets_60_codes_an_hour(client, request_code):
    for index in range(60):
        await request_code(f"player{index}@example.com")

    response = await client.post("/sign-in-codes", json={"email": EMAIL})

    assert get_error(response) == (429, "rate_limited")


async def test_unreachable_smtp_server_is_reported(client):
    response = await client.post("/sign-in-codes", json={"email": EMAIL})

    assert get_error(response) == (503, "mail_unavailable")


async def test_code_is_not_stored_in_plaintext(request_code, session):
    code = await request_code()

    assert await session.scalar(select(SignInCode.code_digest)) != code


async def test_token_is_not_stored_in_plaintext(player, session):
    assert player.token not in await session.scalar(select(UserSession.token_hash))


async def test_signing_out_invalidates_the_token(player):
    await player.client.delete("/sessions/current")

    assert get_error(await player.client.get("/me")) == (401, "unauthorized")


async def test_session_expires_after_a_year(player, clock):
    clock.advance(timedelta(days=365))

    assert get_error(await player.client.get("/me")) == (401, "unauthorized")


async def test_cleanup_deletes_only_expired_sessions(create_player, clock, context, session):
    await create_player()
    clock.advance(timedelta(days=365))
    recent_player = await create_player()

    await delete_expired_credentials(context)

    assert list(await session.scalars(select(UserSession.user_id))) == [recent_player.user.id]
