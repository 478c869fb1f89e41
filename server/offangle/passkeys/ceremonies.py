"""WebAuthn registration and discoverable sign-in. Both require user verification."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import Any

import webauthn
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession
from webauthn.helpers import (
    options_to_json_dict,
    parse_authentication_credential_json,
    parse_registration_credential_json,
)
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialDescriptor,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)

from offangle.core.context import AppContext
from offangle.core.errors import ConflictError, InvalidInputError
from offangle.passkeys.challenges import CHALLENGE_LIFETIME, consume_challenge, create_challenge
from offangle.passkeys.models import Passkey
from offangle.passkeys.relying_party import RELYING_PARTY_NAME, get_relying_party_id, list_allowed_origins
from offangle.passkeys.service import get_default_name, list_passkeys, require_free_slot
from offangle.users.models import User
from offangle.users.service import lock_user

CEREMONY_TIMEOUT_MS = CHALLENGE_LIFETIME // timedelta(milliseconds=1)
# WebAuthn's limit, in bytes.
MAX_CREDENTIAL_ID_LENGTH = 1023


@contextmanager
def reject_invalid_credential() -> Iterator[None]:
    try:
        yield
    # Malformed base64url and unusable public keys raise ValueError.
    except (WebAuthnException, ValueError) as error:
        raise InvalidInputError("passkey_rejected", f"credential failed verification: {error!a}") from error


async def create_registration_options(session: AsyncSession, context: AppContext, *, user: User) -> dict[str, Any]:
    passkeys = await list_passkeys(session, user.id)
    require_free_slot(len(passkeys))
    options = webauthn.generate_registration_options(
        rp_id=get_relying_party_id(context.settings),
        rp_name=RELYING_PARTY_NAME,
        user_id=user.id.bytes,
        user_name=user.email,
        user_display_name=user.handle,
        challenge=await create_challenge(context, user_id=user.id),
        timeout=CEREMONY_TIMEOUT_MS,
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED, user_verification=UserVerificationRequirement.REQUIRED
        ),
        exclude_credentials=[PublicKeyCredentialDescriptor(id=passkey.credential_id) for passkey in passkeys],
    )
    return options_to_json_dict(options)


async def register_passkey(
    session: AsyncSession, context: AppContext, *, user: User, credential_json: dict[str, Any]
) -> Passkey:
    with reject_invalid_credential():
        credential = parse_registration_credential_json(credential_json)
        registration = webauthn.verify_registration_response(
            credential=credential,
            expected_rp_id=get_relying_party_id(context.settings),
            expected_origin=list_allowed_origins(context.settings),
            expected_challenge=await consume_challenge(context, credential.response.client_data_json, user_id=user.id),
            require_user_verification=True,
        )
        if len(registration.credential_id) > MAX_CREDENTIAL_ID_LENGTH:
            raise ValueError(f"credential id exceeds {MAX_CREDENTIAL_ID_LENGTH} bytes")
    await lock_user(session, user)
    require_free_slot(len(await list_passkeys(session, user.id)))
    passkey = Passkey(
        user_id=user.id,
        credential_id=registration.credential_id,
        public_key=registration.credential_public_key,
        sign_count=registration.sign_count,
        name=get_default_name(registration.aaguid),
        created_at=context.now,
        last_used_at=None,
    )
    session.add(passkey)
    try:
        await session.flush()
    except IntegrityError as error:
        raise ConflictError("passkey_already_registered", "the credential id is already registered") from error
    return passkey


async def create_sign_in_options(context: AppContext) -> dict[str, Any]:
    options = webauthn.generate_authentication_options(
        rp_id=get_relying_party_id(context.settings),
        challenge=await create_challenge(context, user_id=None),
        timeout=CEREMONY_TIMEOUT_MS,
        user_verification=UserVerificationRequirement.REQUIRED,
    )
    return options_to_json_dict(options)


async def verify_assertion(session: AsyncSession, context: AppContext, *, credential_json: dict[str, Any]) -> User:
    """Return the owner of the passkey that signed the assertion, and record the use."""
    relying_party_id = get_relying_party_id(context.settings)
    with reject_invalid_credential():
        credential = parse_authentication_credential_json(credential_json)
        challenge = await consume_challenge(context, credential.response.client_data_json, user_id=None)
        passkey = await session.scalar(select(Passkey).filter_by(credential_id=credential.raw_id).with_for_update())
        if passkey is None or credential.response.user_handle != passkey.user_id.bytes:
            raise InvalidInputError("passkey_unknown", "no passkey has this credential id and user handle")
        authentication = webauthn.verify_authentication_response(
            credential=credential,
            expected_rp_id=relying_party_id,
            expected_origin=list_allowed_origins(context.settings),
            expected_challenge=challenge,
            credential_public_key=passkey.public_key,
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    passkey.sign_count = authentication.new_sign_count
    passkey.last_used_at = context.now
    return await session.get_one(User, passkey.user_id)
