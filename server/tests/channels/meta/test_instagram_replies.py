from dev.simulator.channel import SendFault
from tests.support.owner_actions import send_owner_message


def test_long_arabic_text_is_split_at_sentences_and_sent_in_order(
    instagram_chat, owner_client, worker
):
    instagram_chat.send_message("مرحبا")
    text = " ".join(f"هذه هي الجملة رقم {index} عن مخبوزاتنا الطازجة." for index in range(62))

    # The second part is refused once, and the later parts must wait for its retry.
    instagram_chat.service.send_faults.extend([None, SendFault.RATE_LIMIT])

    send_owner_message(owner_client, instagram_chat.conversation, text)
    worker.run_queued_tasks()

    parts = instagram_chat.replies[1:]
    assert " ".join(parts) == text
    assert all(part.endswith(".") for part in parts)


def test_customer_blacklisted_by_profile_url_gets_no_reply(instagram_chat, owner_client):
    entry = {"channelKind": "instagram", "identifier": "https://instagram.com/Lucia_Moreno/?hl=es"}
    owner_client.post("/api/v1/blacklist-entries", json=entry)

    instagram_chat.send_message("Hello")

    assert [message.author for message in instagram_chat.messages] == ["customer"]
