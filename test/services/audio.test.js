import { pressButton } from '../support';
import { renderChat } from '../support/chat';
import { buildMediaMessage } from '../support/chatFactories';
import { registerExpoModule } from '../support/nativeModules';

jest.unmock('expo-audio');

const PLAYBACK_URL = 'https://api.shopbell.test/media/playback/voice.m4a';
const replaceSource = jest.fn();

class AudioPlayer extends globalThis.expo.SharedObject {
  currentStatus = { playing: false, currentTime: 0, duration: 0 };

  play() {}

  replace(source) {
    replaceSource(source);
  }

  release() {}
}

class AudioRecorder {
  prepareToRecordAsync() {}
}

const { setAudioModeAsync } = registerExpoModule('ExpoAudio', {
  AudioPlayer,
  AudioRecorder,
  setAudioModeAsync: jest.fn(),
});

async function playVoiceNote() {
  const message = buildMediaMessage('audio', { mediaFile: { playbackUrl: PLAYBACK_URL } });
  const { user } = await renderChat({ messages: [message] });
  await pressButton(user, /^Play/);
}

test('the AAC copy is played, because iOS cannot play Ogg', async () => {
  await playVoiceNote();

  expect(replaceSource.mock.calls).toEqual([[{ uri: PLAYBACK_URL }]]);
});

test('the silent switch does not mute a voice note', async () => {
  await playVoiceNote();

  expect(setAudioModeAsync.mock.calls).toMatchObject([[{ playsInSilentMode: true }]]);
});
