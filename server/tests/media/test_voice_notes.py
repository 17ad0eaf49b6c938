from dataclasses import replace
from io import BytesIO

import av
import pytest
from pydantic import SecretStr

from dev import tone_speech
from dev.sample_media import VOICE_NOTE_TEXT, create_noise, create_silence, create_voice_note
from shopbell.models.message import MediaStatus, MessageType
from shopbell.services.media.audio import decode_audio
from tests.support.media import receive_media


@pytest.fixture
def transcription(simulator):
    return simulator.services["transcription"]


@pytest.mark.parametrize("extension", ["ogg", "m4a", "mp3", "wav"])
def test_audio_is_transcribed(chat, extension):
    message = receive_media(chat, create_voice_note("¿Tienen tarta de limón?", extension))

    assert (message.type, message.transcript) == (MessageType.AUDIO, "¿Tienen tarta de limón?")


def test_opus_voice_note_is_also_served_as_aac(chat, client):
    response = client.get(receive_media(chat, create_voice_note()).media_file.playback_url)

    assert response.mimetype == "audio/mp4"
    assert av.open(BytesIO(response.data)).streams.audio[0].codec_context.name == "aac"
    assert tone_speech.decode_text(decode_audio(response.data, 60).samples) == VOICE_NOTE_TEXT


def test_playback_supports_the_range_probe_of_ios(chat, client):
    url = receive_media(chat, create_voice_note()).media_file.playback_url

    response = client.get(url, headers={"Range": "bytes=0-1"})

    assert (response.status_code, len(response.data)) == (206, 2)


def test_player_is_published_before_the_transcript(chat, worker):
    chat.send_message(media=create_noise(seconds=3))

    changes = worker.get_payloads("message.status")
    first_playable = next(item for item in changes if item["mediaFile"]["playbackUrl"])
    assert first_playable["mediaStatus"] == "pending"
    assert first_playable["mediaFile"]["durationSeconds"] == pytest.approx(3, abs=0.05)
    assert len(first_playable["mediaFile"]["waveform"]) == 40


def test_inbox_row_has_the_duration(chat, worker):
    chat.send_message(media=create_noise(seconds=3), author="owner")

    preview = worker.get_payloads("conversation.updated")[-1]["lastMessage"]
    assert preview["mediaFile"]["durationSeconds"] == pytest.approx(3, abs=0.05)


def test_silence_is_unintelligible_without_a_transcription_request(chat, transcription):
    assert receive_media(chat, create_silence()).media_status is MediaStatus.UNINTELLIGIBLE
    assert transcription.requests == []


@pytest.mark.parametrize("text", ["", " ... ", "[BLANK_AUDIO]", "(music) ♪♪"])
def test_transcript_without_words_is_unintelligible(chat, transcription, text):
    transcription.queued_responses.append({"text": text})

    message = receive_media(chat, create_noise())

    assert (message.media_status, message.transcript) == (MediaStatus.UNINTELLIGIBLE, None)


@pytest.mark.parametrize("create_audio", [create_silence, create_noise])
def test_unintelligible_audio_gets_a_request_to_repeat_in_the_same_language(chat, create_audio):
    chat.send_message("Hola, buenos días")

    chat.send_message(media=create_audio())

    assert "repetir" in chat.replies[-1]
    assert chat.conversation.contact.language == "es"


def test_audio_without_a_transcription_server_gets_a_request_for_text(chat, settings, monkeypatch):
    monkeypatch.setattr(settings, "transcription_url", None)

    message = receive_media(chat, create_voice_note())

    assert message.media_status is MediaStatus.NO_MODEL
    assert "as text" in chat.replies[0]


def test_audio_over_five_minutes_plays_but_is_not_transcribed(chat, transcription):
    message = receive_media(chat, create_noise(301, "wav"))

    assert message.media_status is MediaStatus.TOO_LARGE
    assert message.media_file.has_playback
    assert transcription.requests == []


def test_mp4_without_a_picture_becomes_audio(chat):
    message = receive_media(chat, replace(create_voice_note(extension="m4a"), mime="video/mp4"))

    assert (message.type, message.media_file.mime) == (MessageType.AUDIO, "audio/mp4")


def test_overloaded_transcription_server_is_retried(chat, transcription):
    transcription.queued_responses.append(({"error": "loading"}, 503))

    assert receive_media(chat, create_voice_note()).transcript == VOICE_NOTE_TEXT


@pytest.mark.parametrize(
    "response",
    [({"error": {"message": "unknown model"}}, 404), {"error": "failed to read"}, "<html>"],
    ids=["error status", "error with status 200", "not JSON"],
)
def test_transcription_failure_still_gets_a_reply(chat, transcription, response):
    transcription.queued_responses.append(response)

    assert receive_media(chat, create_voice_note()).media_status is MediaStatus.FAILED
    assert len(chat.replies) == 1


def test_transcript_is_made_storable(chat, transcription):
    transcription.queued_responses.append({"text": " Hel\x00lo\ud83d\n"})

    assert receive_media(chat, create_voice_note()).transcript == "Hello"


def test_api_key_is_sent_as_a_bearer_token(chat, transcription, settings, monkeypatch):
    monkeypatch.setattr(settings, "transcription_api_key", SecretStr("test-key"))

    chat.send_message(media=create_voice_note())

    assert transcription.requests[0]["authorization"] == "Bearer test-key"
