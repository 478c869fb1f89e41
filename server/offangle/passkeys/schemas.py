from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field

from offangle.core.schemas import Schema, Text

MAX_NAME_LENGTH = 40


class CeremonyOptionsRead(Schema):
    """`options` is WebAuthn's PublicKeyCredentialCreationOptionsJSON or PublicKeyCredentialRequestOptionsJSON."""

    options: dict[str, Any]


class CredentialWrite(Schema):
    """`credential` is WebAuthn's RegistrationResponseJSON or AuthenticationResponseJSON."""

    credential: dict[str, Any]


class PasskeyUpdate(Schema):
    name: Annotated[Text, Field(min_length=1, max_length=MAX_NAME_LENGTH)]


class PasskeyRead(Schema):
    id: UUID
    name: str
    created_at: datetime
    last_used_at: datetime | None


class WebCredentials(Schema):
    apps: list[str]


class AppleAssociationRead(Schema):
    webcredentials: WebCredentials


class AndroidTarget(Schema):
    namespace: str = "android_app"
    package_name: str
    sha256_cert_fingerprints: list[str]


class AssetLinkRead(Schema):
    relation: list[str]
    target: AndroidTarget
