import asyncio
from datetime import datetime

import pytest
from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey

from tests.passkeys.support import (
    USER_PRESENT,
    create_assertion,
    get_registration_options,
    list_passkeys,
    post_assertion,
    sign_in,
)
from tests.support import get_error


async def test_assertion_signs_the_owner_in_without_an_email(client, player, authenticator):
    token = (await sign_in(client, authenticator)).json()["access_token"]

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["id"] == player.id


async def test_sign_in_records_the_last_use(client, player, authenticator, clock):
    await sign_in(client, authenticator)

    [passkey] = await list_passkeys(player)
    assert datetime.fromisoformat(passkey["last_used_at"]) == clock.now


async def test_replayed_assertion_fails(client, authenticator):
    assertion = await create_assertion(client, authenticator)
    (await post_assertion(client, assertion)).raise_for_status()

    assert get_error(await post_assertion(client, assertion)) == (422, "passkey_challenge_expired")


async def test_concurrent_copies_of_an_assertion_create_one_session(client, authenticator):
    assertion = await create_assertion(client, authenticator)

    responses = await asyncio.gather(*(post_assertion(client, assertion) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


async def test_challenge_expires_within_five_minutes(client, context):
    await client.post("/passkey-sign-in-options")

    [key] = await context.redis.keys("passkey_challenge:*")
    assert 0 < await context.redis.ttl(key) <= 300


async def test_registration_challenge_cannot_sign_in(client, player, authenticator):
    options = await get_registration_options(player)

    response = await post_assertion(client, authenticator.create_assertion(options | {"rpId": "localhost"}))

    assert get_error(response) == (422, "passkey_challenge_expired")


@pytest.mark.parametrize(
    ("attribute", "value", "expected_code"),
    [
        ("flags", USER_PRESENT, "passkey_rejected"),
        ("origin", "https://example.com", "passkey_rejected"),
        ("private_key", Ed25519PrivateKey.generate(), "passkey_rejected"),
        ("user_handle", "AAAA", "passkey_unknown"),
        ("credential_id", b"unregistered", "passkey_unknown"),
    ],
)
async def test_invalid_assertion_fails(client, authenticator, attribute, value, expected_code):
    setattr(authenticator, attribute, value)

    assert get_error(await sign_in(client, authenticator)) == (422, expected_code)


@pytest.mark.parametrize(("first_count", "second_count", "expected_status"), [(0, 0, 200), (7, 8, 200), (7, 7, 422)])
async def test_nonzero_sign_count_must_increase(client, authenticator, first_count, second_count, expected_status):
    authenticator.sign_count = first_count
    (await sign_in(client, authenticator)).raise_for_status()
    authenticator.sign_count = second_count

    assert (await sign_in(client, authenticator)).status_code == expected_status


@pytest.mark.parametrize("field_name", ["clientDataJSON", "authenticatorData", "signature", "userHandle"])
@pytest.mark.parametrize("value", ["A", "é", 7])
async def test_malformed_assertion_fails(client, authenticator, field_name, value):
    assertion = await create_assertion(client, authenticator)
    assertion["response"][field_name] = value

    assert get_error(await post_assertion(client, assertion)) == (422, "passkey_rejected")


async def test_sign_in_requests_are_rate_limited(client):
    for _ in range(120):
        await client.post("/passkey-sign-in-options")

    assert get_error(await client.post("/passkey-sign-in-options")) == (429, "rate_limited")
