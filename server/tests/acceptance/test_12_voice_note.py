from dev.sample_media import create_voice_note
from tests.support.factories import ProductFactory


def test_voice_note_shows_its_transcript(chat, owner_client):
    chat.send_message(media=create_voice_note("How much is the lemon tart?"))

    page = owner_client.get(f"/api/v1/conversations/{chat.conversation.id}/messages").json
    voice_note = page["items"][-1]
    assert voice_note["type"] == "audio"
    assert voice_note["transcript"] == "How much is the lemon tart?"
    assert owner_client.get(voice_note["mediaUrl"]).mimetype == "audio/ogg"


def test_reply_answers_the_content_of_a_voice_note(chat, business):
    ProductFactory(business=business, name="Lemon tart", price=28)

    chat.send_message(media=create_voice_note("How much is the lemon tart?"))

    [reply] = chat.replies
    assert "$28" in reply
