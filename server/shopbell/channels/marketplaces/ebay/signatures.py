"""Verification of X-EBAY-SIGNATURE with the public key that the header names."""

import base64
import json
import re
from collections import deque
from contextlib import suppress
from datetime import datetime, timedelta
from uuid import UUID

import structlog
from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from shopbell.channels.errors import ProviderError, TemporaryProviderError
from shopbell.channels.marketplaces.ebay.client import EbayClient
from shopbell.channels.parsing import MALFORMED_PAYLOAD_ERRORS
from shopbell.core.clock import get_current_time

KEY_CACHE_LIFETIME = timedelta(hours=1)
# Anyone can name a key id, and each lookup counts against the application's daily quota.
MAX_UNKNOWN_KEY_LOOKUPS = 30
UNKNOWN_KEY_LOOKUP_PERIOD = timedelta(minutes=15)
PEM_BOUNDARY_PATTERN = re.compile("-----[A-Z ]+-----")

logger = structlog.get_logger()


class SignatureVerifier:
    def __init__(self, client: EbayClient) -> None:
        self.client = client
        self.cached_keys: dict[UUID, tuple[ec.EllipticCurvePublicKey, datetime]] = {}
        self.unknown_key_lookup_times: deque[datetime] = deque(maxlen=MAX_UNKNOWN_KEY_LOOKUPS)

    def verify_signature(self, header: str, body: bytes) -> bool:
        try:
            fields = json.loads(base64.b64decode(header))
            signature = base64.b64decode(fields["signature"])
            # eBay's own SDK verifies the compact serialization, which need not equal `body`.
            compact_body = json.dumps(json.loads(body), separators=(",", ":"), ensure_ascii=False)
            key = self.get_public_key(UUID(fields["kid"]))
            for signed_data in (body, compact_body.encode(errors="backslashreplace")):
                with suppress(InvalidSignature):
                    key.verify(signature, signed_data, ec.ECDSA(hashes.SHA1()))  # noqa: S303
                    return True
        except ProviderError as error:
            logger.warning("ebay_key_lookup_failed", error=str(error))
        except MALFORMED_PAYLOAD_ERRORS:
            return False
        return False

    def get_public_key(self, key_id: UUID) -> ec.EllipticCurvePublicKey:
        now = get_current_time()
        key, expires_at = self.cached_keys.get(key_id, (None, now))
        if key is None:
            self.count_unknown_key_lookup(now)
        if key is None or expires_at <= now:
            key = self.fetch_public_key(key_id)
            self.cached_keys[key_id] = (key, now + KEY_CACHE_LIFETIME)
        return key

    def count_unknown_key_lookup(self, now: datetime) -> None:
        times = self.unknown_key_lookup_times
        if len(times) == times.maxlen and now - times[0] < UNKNOWN_KEY_LOOKUP_PERIOD:
            raise TemporaryProviderError(f"over {MAX_UNKNOWN_KEY_LOOKUPS} lookups of unknown keys")
        times.append(now)

    def fetch_public_key(self, key_id: UUID) -> ec.EllipticCurvePublicKey:
        path = f"/commerce/notification/v1/public_key/{key_id}"
        # The PEM has no line breaks, so its content is loaded as DER.
        pem = self.client.call_as_application("GET", path)["key"]
        key = serialization.load_der_public_key(base64.b64decode(PEM_BOUNDARY_PATTERN.sub("", pem)))
        if not isinstance(key, ec.EllipticCurvePublicKey):
            raise ProviderError(f"key {key_id} is not an ECDSA key")
        return key
