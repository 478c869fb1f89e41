"""The files that tell iOS and Android which apps may use passkeys of PASSKEY_DOMAIN."""

from fastapi import APIRouter

from offangle.core.dependencies import Context
from offangle.core.errors import NotFoundError
from offangle.passkeys.relying_party import parse_certificate_fingerprints
from offangle.passkeys.schemas import AndroidTarget, AppleAssociationRead, AssetLinkRead, WebCredentials

# Android's Credential Manager requires both.
ANDROID_RELATIONS = ["delegate_permission/common.handle_all_urls", "delegate_permission/common.get_login_creds"]

router = APIRouter(prefix="/.well-known")


@router.get("/apple-app-site-association")
async def get_apple_association(context: Context) -> AppleAssociationRead:
    if context.settings.apple_app_id is None:
        raise NotFoundError("passkeys_unavailable", "APPLE_APP_ID is not set")
    return AppleAssociationRead(webcredentials=WebCredentials(apps=[context.settings.apple_app_id]))


@router.get("/assetlinks.json")
async def list_asset_links(context: Context) -> list[AssetLinkRead]:
    fingerprints = [digest.hex(":").upper() for digest in parse_certificate_fingerprints(context.settings)]
    if not fingerprints:
        raise NotFoundError("passkeys_unavailable", "ANDROID_CERTIFICATE_FINGERPRINTS is not set")
    target = AndroidTarget(package_name=context.settings.android_package_name, sha256_cert_fingerprints=fingerprints)
    return [AssetLinkRead(relation=ANDROID_RELATIONS, target=target)]
