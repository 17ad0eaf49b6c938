import hmac
import json
from collections.abc import Iterable

from jwt.utils import base64url_decode, base64url_encode

from shopbell.core.security import compare_secrets


def verify_body_signature(body: bytes, signature: str, app_secrets: Iterable[str]) -> bool:
    return any(
        compare_secrets(signature, f"sha256={compute_digest(secret, body).hex()}")
        for secret in app_secrets
    )


def read_signed_user_id(signed_request: str, app_secrets: Iterable[str]) -> str | None:
    """Return the `user_id` of `signed_request`, or None unless one of `app_secrets` signed it."""
    signature, _, payload = signed_request.partition(".")
    for secret in app_secrets:
        expected_signature = base64url_encode(compute_digest(secret, payload.encode())).decode()
        if compare_secrets(signature.rstrip("="), expected_signature):
            try:
                return str(json.loads(base64url_decode(payload))["user_id"])
            except (KeyError, TypeError, ValueError):
                return None
    return None


def compute_digest(secret: str, content: bytes) -> bytes:
    return hmac.digest(secret.encode(), content, "sha256")
