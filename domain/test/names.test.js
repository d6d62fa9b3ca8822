import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bankDetailsSchema } from '../src/schemas/commonSchemas.js';
import { createPersonalInviteSchema } from '../src/schemas/inviteSchemas.js';
import { personNameSchema } from '../src/schemas/memberSchemas.js';
import { profileSchema } from '../src/schemas/profileSchemas.js';
import { createSpaceSchema } from '../src/schemas/spaceSchemas.js';

const INVISIBLE_NAMES = {
  'zero-width spaces': '\u200b\u200b',
  joiners: '\u200d \u200c\u2060',
  'a Hangul filler': '\u3164',
  'a variation selector': '\ufe0f',
};

const UNCHANGED_NAMES = {
  'ZWJ in Nepali': 'आचार्\u200dय',
  'ZWNJ in Urdu': 'علی\u200cرضا',
  'an emoji sequence': 'Kim 👩\u200d👩\u200d👧 ❤\ufe0f',
};

const NAME_SCHEMAS = {
  "a profile's name": profileSchema.shape.displayName,
  "a space's name": createSpaceSchema.shape.name,
  "an invite's name": createPersonalInviteSchema.shape.name,
  "a bank's name": bankDetailsSchema.shape.bankName,
  'an account holder': bankDetailsSchema.shape.accountHolder,
};

for (const [description, name] of Object.entries(INVISIBLE_NAMES)) {
  test(`refuses a name of only ${description}`, () => {
    assert.equal(personNameSchema.safeParse(name).error.issues[0].code, 'too_small');
  });
}

for (const [description, name] of Object.entries(UNCHANGED_NAMES)) {
  test(`keeps ${description}`, () => {
    assert.equal(personNameSchema.parse(name), name);
  });
}

for (const [description, schema] of Object.entries(NAME_SCHEMAS)) {
  test(`drops line breaks and direction overrides from ${description}`, () => {
    assert.equal(schema.parse('\u202eKim\r\n\u2028Min\u2066jun\u202c'), 'Kim Minjun');
  });
}
