import { createSpokenAudio, readSpokenWords } from '../../dev/spokenAudio.mjs';

test.each(['buy milk', '', 'café at 7 ☕\nthen home'])(
  'the words %j survive a round trip',
  words => {
    expect(readSpokenWords(createSpokenAudio(words))).toBe(words);
  },
);

test('a file without the comment tag has no words', () => {
  expect(readSpokenWords(createSpokenAudio('buy milk').subarray(0, 200))).toBeNull();
});

test('bytes in another format have no words', () => {
  expect(readSpokenWords(Buffer.from('RIFF\0\0\0\0WAVEfmt '))).toBeNull();
});
