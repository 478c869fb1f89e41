import pytest

from tests.passkeys.support import register_passkey, sign_in
from tests.support import get_error


async def test_apple_association_lists_the_app_id(client, settings):
    settings.apple_app_id = "ABCDE12345.app.offangle"

    response = await client.get("/.well-known/apple-app-site-association")

    assert response.json() == {"webcredentials": {"apps": ["ABCDE12345.app.offangle"]}}


@pytest.mark.parametrize("fingerprint", [":".join(["FB"] * 32), "fb" * 32])
async def test_asset_links_list_fingerprints_in_keytool_format(client, settings, fingerprint):
    settings.android_certificate_fingerprints = [fingerprint]

    [statement] = (await client.get("/.well-known/assetlinks.json")).json()

    assert "delegate_permission/common.get_login_creds" in statement["relation"]
    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "app.offangle",
        "sha256_cert_fingerprints": [":".join(["FB"] * 32)],
    }


async def test_android_origin_of_a_configured_certificate_signs_in(client, player, settings):
    settings.android_certificate_fingerprints = [":".join(["FB"] * 32)]
    origin = "android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s"
    authenticator = await register_passkey(player, origin=origin)

    assert (await sign_in(client, authenticator)).status_code == 200


@pytest.mark.parametrize(("domain", "expected_availability"), [("offangle.example", True), (None, False)])
async def test_config_reports_availability(client, settings, domain, expected_availability):
    settings.passkey_domain = domain

    assert (await client.get("/config")).json()["is_passkey_available"] is expected_availability


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/passkey-sign-in-options"),
        ("POST", "/passkey-registration-options"),
        ("GET", "/.well-known/apple-app-site-association"),
        ("GET", "/.well-known/assetlinks.json"),
    ],
)
async def test_unconfigured_route_reports_passkeys_unavailable(player, settings, method, path):
    settings.passkey_domain = None

    assert get_error(await player.client.request(method, path)) == (404, "passkeys_unavailable")
