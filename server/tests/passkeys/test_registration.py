import asyncio

import pytest
from webauthn.helpers import bytes_to_base64url

from tests.passkeys.support import (
    USER_PRESENT,
    SoftwareAuthenticator,
    get_registration_options,
    list_passkeys,
    post_passkey,
    register_passkey,
    sign_in,
)
from tests.support import get_error


@pytest.fixture
async def passkey_path(player, authenticator):
    [passkey] = await list_passkeys(player)
    return f"/passkeys/{passkey['id']}"


async def test_options_require_a_discoverable_credential_with_user_verification(player):
    assert (await get_registration_options(player))["authenticatorSelection"] == {
        "residentKey": "required",
        "requireResidentKey": True,
        "userVerification": "required",
    }


async def test_options_exclude_registered_passkeys(player, authenticator):
    options = await get_registration_options(player)

    assert [item["id"] for item in options["excludeCredentials"]] == [bytes_to_base64url(authenticator.credential_id)]


async def test_passkey_is_named_after_its_password_manager(player):
    await register_passkey(player, aaguid="ea9b8d66-4d01-1d21-3ce4-b6b48cb575d4")

    assert [passkey["name"] for passkey in await list_passkeys(player)] == ["Google Password Manager"]


@pytest.mark.parametrize(
    ("attribute", "value"), [("flags", USER_PRESENT), ("origin", "https://example.com"), ("credential_id", b"x" * 1024)]
)
async def test_invalid_credential_is_refused(player, attribute, value):
    authenticator = SoftwareAuthenticator()
    setattr(authenticator, attribute, value)

    assert get_error(await post_passkey(player, authenticator)) == (422, "passkey_rejected")


async def test_another_users_challenge_is_refused(player, create_player):
    options = await get_registration_options(await create_player())

    assert get_error(await post_passkey(player, SoftwareAuthenticator(), options)) == (422, "passkey_challenge_expired")


async def test_another_users_credential_id_is_refused(create_player, authenticator):
    assert get_error(await post_passkey(await create_player(), authenticator)) == (409, "passkey_already_registered")


async def test_concurrent_registrations_stop_at_ten_passkeys(player):
    all_options = [await get_registration_options(player) for _ in range(12)]

    await asyncio.gather(*(post_passkey(player, SoftwareAuthenticator(), options) for options in all_options))

    assert len(await list_passkeys(player)) == 10
    assert get_error(await player.client.post("/passkey-registration-options")) == (409, "passkey_limit_reached")


async def test_owner_renames_a_passkey(player, passkey_path):
    await player.client.patch(passkey_path, json={"name": " 내 폰 "})

    assert [passkey["name"] for passkey in await list_passkeys(player)] == ["내 폰"]


async def test_other_user_cannot_rename_a_passkey(create_player, passkey_path):
    response = await (await create_player()).client.patch(passkey_path, json={"name": "Mine"})

    assert get_error(response) == (404, "passkey_not_found")


async def test_removed_passkey_cannot_sign_in(client, player, authenticator, passkey_path):
    await player.client.delete(passkey_path)

    assert get_error(await sign_in(client, authenticator)) == (422, "passkey_unknown")


async def test_other_user_cannot_remove_a_passkey(player, create_player, passkey_path):
    await (await create_player()).client.delete(passkey_path)

    assert len(await list_passkeys(player)) == 1
