"""Google's signing certificates, and a route that issues ID tokens signed with them."""

import hashlib
import time
from functools import cache
from typing import Any

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from flask import Blueprint, request
from flask_cors import CORS

from dev.simulator.service import SimulatedService, SimulatorAddress

CLIENT_ID = "shopbell-dev.apps.googleusercontent.com"
KEY_ID = "simulator"


@cache
def get_signing_key() -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


class GoogleIdentityService(SimulatedService):
    name = "google"

    @classmethod
    def build_settings(cls, address: SimulatorAddress) -> dict[str, Any]:
        return {
            "google_client_ids": [CLIENT_ID],
            "google_certificates_url": f"{address.api_url}/oauth2/v1/certs",
        }

    def add_routes(self, blueprint: Blueprint) -> None:
        CORS(blueprint)
        blueprint.get("/oauth2/v1/certs")(self.list_certificates)
        blueprint.post("/id-tokens")(self.handle_token_request)

    def list_certificates(self) -> dict[str, str]:
        public_key = get_signing_key().public_key()
        pem = public_key.public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
        return {KEY_ID: pem.decode()}

    def handle_token_request(self) -> dict[str, str]:
        return {"idToken": self.issue_id_token(request.get_json()["email"])}

    def issue_id_token(self, email: str, **claim_overrides: Any) -> str:
        issued_at = int(time.time())
        claims = {
            "iss": "https://accounts.google.com",
            "aud": CLIENT_ID,
            "sub": hashlib.sha256(email.encode()).hexdigest()[:21],
            "email": email,
            "email_verified": True,
            "iat": issued_at,
            "exp": issued_at + 3600,
        }
        key = jwt.Key.load(get_signing_key(), "RS256")
        return jwt.encode(claims | claim_overrides, key, "RS256", {"kid": KEY_ID})


SERVICE_CLASSES = [GoogleIdentityService]
