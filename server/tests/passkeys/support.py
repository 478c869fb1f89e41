import hashlib
import json
import secrets
from uuid import UUID

from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey
from webauthn.helpers import bytes_to_base64url, encode_cbor

USER_PRESENT = 0x01
USER_VERIFIED = 0x04
HAS_CREDENTIAL_DATA = 0x40


class SoftwareAuthenticator:
    """Holds one Ed25519 passkey. A test changes its attributes to produce an invalid response."""

    def __init__(self, *, origin="https://localhost", aaguid="00000000-0000-0000-0000-000000000000"):
        self.origin = origin
        self.aaguid = UUID(aaguid)
        self.private_key = Ed25519PrivateKey.generate()
        self.credential_id = secrets.token_bytes(16)
        self.flags = USER_PRESENT | USER_VERIFIED
        self.sign_count = 0
        self.user_handle = None

    def create_credential(self, options):
        self.user_handle = options["user"]["id"]
        # COSE labels: key type OKP, algorithm EdDSA, curve Ed25519, public key.
        public_key = encode_cbor({1: 1, 3: -8, -1: 6, -2: self.private_key.public_key().public_bytes_raw()})
        credential_data = self.aaguid.bytes + len(self.credential_id).to_bytes(2) + self.credential_id + public_key
        data = self._build_authenticator_data(options["rp"]["id"], self.flags | HAS_CREDENTIAL_DATA) + credential_data
        return self._build_credential(
            clientDataJSON=bytes_to_base64url(self._build_client_data("webauthn.create", options)),
            attestationObject=bytes_to_base64url(encode_cbor({"fmt": "none", "attStmt": {}, "authData": data})),
        )

    def create_assertion(self, options):
        client_data = self._build_client_data("webauthn.get", options)
        data = self._build_authenticator_data(options["rpId"], self.flags)
        return self._build_credential(
            clientDataJSON=bytes_to_base64url(client_data),
            authenticatorData=bytes_to_base64url(data),
            signature=bytes_to_base64url(self.private_key.sign(data + hashlib.sha256(client_data).digest())),
            userHandle=self.user_handle,
        )

    def _build_client_data(self, ceremony_type, options):
        return json.dumps({"type": ceremony_type, "challenge": options["challenge"], "origin": self.origin}).encode()

    def _build_authenticator_data(self, relying_party_id, flags):
        return hashlib.sha256(relying_party_id.encode()).digest() + bytes([flags]) + self.sign_count.to_bytes(4)

    def _build_credential(self, **response):
        credential_id = bytes_to_base64url(self.credential_id)
        return {"id": credential_id, "rawId": credential_id, "type": "public-key", "response": response}


async def get_registration_options(player):
    return (await player.client.post("/passkey-registration-options")).raise_for_status().json()["options"]


async def post_passkey(player, authenticator, options=None):
    credential = authenticator.create_credential(options or await get_registration_options(player))
    return await player.client.post("/passkeys", json={"credential": credential})


async def register_passkey(player, **attributes):
    """Return the authenticator of a new passkey of `player`."""
    authenticator = SoftwareAuthenticator(**attributes)
    (await post_passkey(player, authenticator)).raise_for_status()
    return authenticator


async def list_passkeys(player):
    return (await player.client.get("/passkeys")).raise_for_status().json()


async def create_assertion(client, authenticator):
    options = (await client.post("/passkey-sign-in-options")).raise_for_status().json()["options"]
    return authenticator.create_assertion(options)


async def post_assertion(client, assertion):
    return await client.post("/passkey-sessions", json={"credential": assertion})


async def sign_in(client, authenticator):
    return await post_assertion(client, await create_assertion(client, authenticator))
