"""Signed tokens, keyed hashes and encryption, each with its own derived key."""

import base64
import hmac
from datetime import datetime

import jwt
from cryptography.fernet import Fernet, MultiFernet
from pydantic import SecretStr

from shopbell.core.errors import UnauthorizedError
from shopbell.core.settings import get_settings

SIGNING_ALGORITHM = "HS256"


def derive_key(purpose: str, secret: SecretStr | None = None) -> bytes:
    """`secret` defaults to SECRET_KEY."""
    secret_key = (secret or get_settings().secret_key).get_secret_value()
    return hmac.digest(secret_key.encode(), purpose.encode(), "sha256")


def load_signing_key() -> jwt.Key:
    return jwt.Key.load(derive_key("token"), SIGNING_ALGORITHM)


def encode_token(audience: str, subject: str, expires_at: datetime, **extra_claims: str) -> str:
    claims = {"aud": audience, "sub": subject, "exp": expires_at, **extra_claims}
    return jwt.encode(claims, load_signing_key(), SIGNING_ALGORITHM)


def decode_token(audience: str, token: str) -> str:
    """Return the subject of `token`, or raise UnauthorizedError if it is invalid or expired."""
    try:
        claims = jwt.decode(token, load_signing_key(), [SIGNING_ALGORITHM], audience=audience)
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    return str(claims["sub"])


def compute_keyed_hash(value: str) -> str:
    return hmac.digest(derive_key("hash"), value.encode(), "sha256").hex()


def compare_secrets(actual: str, expected: str) -> bool:
    """Compare in constant time. Unlike hmac.compare_digest on str, accepts non-ASCII input."""
    return hmac.compare_digest(actual.encode(), expected.encode())


def create_cipher() -> MultiFernet:
    """The first configured key encrypts, and each of them decrypts."""
    settings = get_settings()
    secrets = [settings.encryption_key, settings.secret_key, *settings.encryption_fallback_keys]
    keys = [derive_key("encryption", secret) for secret in secrets if secret is not None]
    return MultiFernet(Fernet(base64.urlsafe_b64encode(key)) for key in keys)
