import base64
import hashlib
from uuid import uuid4

import pytest

from dev.simulator.services.marketplaces.ebay_accounts import VERIFICATION_TOKEN
from dev.simulator.services.marketplaces.ebay_notifications import build_signature
from shopbell.channels.marketplaces.ebay import signatures
from shopbell.channels.marketplaces.ebay.client import EbayClient

KEY_LOOKUP_LIMIT = 3
BODY = '{"text":"¿Cuánto?"}'.encode()


@pytest.fixture
def verifier(settings, monkeypatch):
    monkeypatch.setattr(signatures, "MAX_UNKNOWN_KEY_LOOKUPS", KEY_LOOKUP_LIMIT)
    return signatures.SignatureVerifier(EbayClient(settings))


def test_challenge_response_hashes_code_token_and_endpoint(client):
    response = client.get("/webhooks/ebay?challenge_code=abc")

    expected = hashlib.sha256(f"abc{VERIFICATION_TOKEN}http://localhost/webhooks/ebay".encode())
    assert response.json == {"challengeResponse": expected.hexdigest()}


def test_signature_of_the_compact_body_covers_an_indented_body(verifier):
    assert verifier.verify_signature(build_signature(BODY), '{\n "text": "¿Cuánto?"}'.encode())


def test_changed_body_is_refused(verifier):
    assert not verifier.verify_signature(build_signature(BODY), b'{"text":"Other"}')


@pytest.mark.parametrize(
    "header",
    ["", "not base64 ü", base64.b64encode(b"[]").decode(), build_signature(BODY, "../config")],
    ids=["missing", "not base64", "not an object", "path as key id"],
)
def test_malformed_header_is_refused_without_a_key_lookup(verifier, simulator, header):
    assert not verifier.verify_signature(header, BODY)
    assert simulator.services["ebay"].key_lookup_count == 0


def test_public_key_is_fetched_once(verifier, simulator):
    for _ in range(3):
        verifier.verify_signature(build_signature(BODY), BODY)

    assert simulator.services["ebay"].key_lookup_count == 1


def exceed_key_lookup_limit(verifier):
    for _ in range(KEY_LOOKUP_LIMIT + 2):
        verifier.verify_signature(build_signature(BODY, str(uuid4())), BODY)


def test_lookups_of_unknown_keys_are_limited(verifier, simulator):
    exceed_key_lookup_limit(verifier)

    assert simulator.services["ebay"].key_lookup_count == KEY_LOOKUP_LIMIT


def test_cached_key_verifies_after_the_lookup_limit(verifier):
    verifier.verify_signature(build_signature(BODY), BODY)

    exceed_key_lookup_limit(verifier)

    assert verifier.verify_signature(build_signature(BODY), BODY)
