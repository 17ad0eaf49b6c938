import { linkifyText } from './links';

const listTargets = (text) => linkifyText(text).flatMap((node) => node.href ?? []);

test.each([
  ['See https://example.com/menu?day=1.', 'https://example.com/menu?day=1'],
  ['(www.example.com)', 'https://www.example.com/'],
  ['https://example.com/tart_(large)', 'https://example.com/tart_(large)'],
  ['请看https://example.com/menu。谢谢', 'https://example.com/menu'],
  ['https://example.com/"onclick="run()', 'https://example.com/'],
  ['Write to rosa@example.com!', 'mailto:rosa@example.com'],
])('links the address in %s and keeps the text', (text, expectedTarget) => {
  const renderedText = linkifyText(text).map((node) => node.textContent ?? node);

  expect(listTargets(text)).toEqual([expectedTarget]);
  expect(renderedText.join('')).toBe(text);
});

test.each(['javascript:run()', 'data:text/html,hi', 'It costs 4.50', '2 tarts@4.50'])(
  'creates no link for %s',
  (text) => {
    expect(listTargets(text)).toEqual([]);
  },
);
