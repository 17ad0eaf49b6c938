from shopbell.integrations.mail import build_message


def test_message_id_has_the_senders_domain():
    message = build_message("Shopbell <help@example.com>", "rosa@example.org", "Code", "123456")

    assert message["Message-ID"].endswith("@example.com>")
