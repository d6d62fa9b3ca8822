import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildInviteDeepLink,
  buildInviteLink,
  extractInviteCode,
  formatInviteCode,
} from '../src/inviteCodes.js';

const INVITE_CODE = 'K7M4QX9P';

const ACCEPTED_TEXTS = {
  'lower case': 'k7m4qx9p',
  'spaces and hyphens': ' k7 m4-QX 9p\n',
  'full-width characters': 'Ｋ７Ｍ４ＱＸ９Ｐ',
  'the displayed form': formatInviteCode(INVITE_CODE),
  'a link': buildInviteLink('https://SUNSHADE.example', INVITE_CODE),
  'a deep link': buildInviteDeepLink(INVITE_CODE),
  'a lower-case link': 'hanjip://join/k7m4qx9p',
  'a sentence with an eight-letter word': 'Saturday works. The code is K7M4-QX9P.',
  'a Korean sentence': '초대 코드는 K7M4-QX9P입니다',
  'a message whose house name resembles a code': `Join GANGNAM2: ${buildInviteDeepLink(INVITE_CODE)}`,
  'a reworded message whose house name resembles a code': 'SUNSHADE: use K7M4-QX9P',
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

/** The messages that version 1.0.0 shares, without their link line. */
const RELEASED_MESSAGES = {
  en: 'Join {{name}} on Hanjip with the invite code {{code}}. It’s valid until {{date}}.',
  ko: '한집에서 {{name}}에 참여해 주세요. 초대 코드: {{code}} ({{date}}까지 유효)',
  hi: 'Hanjip पर इनवाइट कोड {{code}} डालकर {{name}} से जुड़ें। यह कोड {{date}} तक मान्य है।',
  ne: 'Hanjip मा निम्तो कोड {{code}} हालेर {{name}} मा जोडिनुहोस्। यो कोड {{date}} सम्म मान्य छ।',
  bn: 'Hanjip অ্যাপে আমন্ত্রণ কোড {{code}} দিয়ে {{name}}-এ যোগ দিন। কোডের মেয়াদ {{date}} পর্যন্ত।',
  ur: 'دعوتی کوڈ {{code}} کے ذریعے Hanjip پر {{name}} میں شامل ہوں۔ یہ کوڈ {{date}} تک کارآمد ہے۔',
};

for (const [language, template] of Object.entries(RELEASED_MESSAGES)) {
  for (const name of ['SUNSHADE', 'EAST-GATE']) {
    test(`extracts the code and not the name ${name} from the 1.0.0 message in ${language}`, () => {
      const values = { name, code: `\u2066${formatInviteCode(INVITE_CODE)}\u2069`, date: '17' };
      const message = template.replace(/{{(\w+)}}/g, (placeholder, key) => values[key]);

      assert.equal(extractInviteCode(message), INVITE_CODE);
    });
  }
}
