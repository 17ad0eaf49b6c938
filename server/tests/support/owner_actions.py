from uuid import uuid4


def send_owner_message(owner_client, conversation, text="I'll take it from here", client_id=None):
    body = {"conversationId": conversation.id, "clientId": client_id or uuid4(), "text": text}
    return owner_client.post("/api/v1/messages", json=body)
