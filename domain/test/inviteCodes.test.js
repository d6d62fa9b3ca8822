import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildInviteLink, extractInviteCode, formatInviteCode } from '../src/inviteCodes.js';

const INVITE_CODE = 'K7M4QX9P';

const ACCEPTED_TEXTS = {
  'lower case': 'k7m4qx9p',
  'spaces and hyphens': ' k7 m4-QX 9p\n',
  'full-width characters': 'Ｋ７Ｍ４ＱＸ９Ｐ',
  'the displayed form': formatInviteCode(INVITE_CODE),
  'a link': buildInviteLink(INVITE_CODE),
  'a lower-case link': 'hanjip://join/k7m4qx9p',
  'a sentence with an eight-letter word': 'Saturday works. The code is K7M4-QX9P.',
  'a Korean sentence': '초대 코드는 K7M4-QX9P입니다',
  'a message whose house name resembles a code': `Join GANGNAM2: ${buildInviteLink(INVITE_CODE)}`,
};

for (const [description, text] of Object.entries(ACCEPTED_TEXTS)) {
  test(`extracts the code from ${description}`, () => {
    assert.equal(extractInviteCode(text), INVITE_CODE);
  });
}

for (const text of ['', 'K7M4QX9', 'K7M4QX9PP', 'See you on Saturday']) {
  test(`finds no code in "${text}"`, () => {
    assert.equal(extractInviteCode(text), null);
  });
}

test('keeps a typed code with characters outside the alphabet', () => {
  assert.equal(extractInviteCode('0o1i-0o1i'), '0O1I0O1I');
});
