from tests.support.notifications import add_keyword, list_alerts, register_device


def test_keyword_sends_a_push_and_adds_an_alert(chat, owner_client, simulator):
    register_device(owner_client)
    keyword = add_keyword(owner_client, "refund").json

    chat.send_message("I want a Refund")

    pushes = simulator.services["expo_push"].pushes
    [push] = [push for push in pushes if push["channelId"] == "keywords"]
    [alert] = [alert for alert in list_alerts(owner_client) if alert["type"] == "keyword"]
    assert (push["title"], push["body"]) == ("Lucía Moreno mentioned “refund”", "I want a Refund")
    assert alert["keywordId"] == keyword["id"]
    assert push["data"]["target"] == alert["target"]
    assert alert["target"] == {
        "type": "conversation",
        "id": str(chat.conversation.id),
        "messageId": str(chat.messages[0].id),
    }
