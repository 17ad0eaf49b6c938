import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { locateButton, locateText, openChat } from '../support/app';
import { runPython } from '../support/python';
import { test } from '../support/shop';
import { listReplyTexts } from '../support/simulator';

const QUESTION = 'How much is the lemon tart?';
// The audio is tones that the simulator's transcription service decodes, not speech.
const CREATE_VOICE_NOTE_SCRIPT = `
import sys
from dev.sample_media import create_voice_note
sys.stdout.buffer.write(create_voice_note(sys.argv[1]).data)
`;

test('a voice note shows its transcript and is answered', async ({ page, messenger }) => {
  const audioPath = test.info().outputPath('voice.ogg');
  await writeFile(audioPath, await runPython('-c', CREATE_VOICE_NOTE_SCRIPT, QUESTION));

  await messenger.sendCustomerFile('Tom Becker', createReadStream(audioPath));
  await expect.poll(() => listReplyTexts(messenger)).toEqual([expect.stringContaining('$28.00')]);
  await openChat(page, 'Tom Becker');

  const playButtonBox = await locateButton(page, 'Play voice note').boundingBox();
  const transcriptBox = await locateText(page, `“${QUESTION}”`).boundingBox();
  expect(transcriptBox.y).toBeGreaterThan(playButtonBox.y);
});
