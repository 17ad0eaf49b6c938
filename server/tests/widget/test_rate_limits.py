from uuid import uuid4

from dev.sample_media import create_pdf
from tests.support.visitors import (
    ALLOWED_ORIGIN,
    create_website_visitor,
    request_session,
)

# A repeated message counts against the limit, and is faster than storing a new one.
CLIENT_ID = uuid4()


def test_rate_limit_applies_per_visitor(channel, visitor):
    responses = [visitor.send_text() for _ in range(21)]

    assert [response.status_code for response in responses] == [201] * 20 + [429]
    assert responses[-1].access_control_allow_origin == ALLOWED_ORIGIN
    assert create_website_visitor(channel).send_text().status_code == 201


def test_rate_limit_applies_per_ip_address(channel, visitor):
    other_visitors = [create_website_visitor(channel) for _ in range(4)]
    responses = [
        other_visitor.send_text(client_id=CLIENT_ID) for other_visitor in other_visitors * 15
    ]

    assert {response.status_code for response in responses} == {201}
    assert visitor.send_text().status_code == 429
    assert visitor.send_text(environ_overrides={"REMOTE_ADDR": "192.0.2.7"}).status_code == 201


def test_uploads_are_rate_limited(visitor):
    content = create_pdf("Receipt")

    status_codes = [visitor.send_file(content).status_code for _ in range(11)]

    assert status_codes == [201] * 10 + [429]


def test_sessions_are_limited_per_ip_address(channel):
    status_codes = [request_session(channel).status_code for _ in range(21)]

    assert status_codes == [201] * 20 + [429]
