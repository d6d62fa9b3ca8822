/** Upper-case letters and digits without 0, O, 1 and I. */
export const INVITE_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const INVITE_CODE_LENGTH = 8;

const CODE_CHARACTER = `[${INVITE_CODE_ALPHABET}]`;
const CODE_PATTERN = `${CODE_CHARACTER}{4}-?${CODE_CHARACTER}{4}`;
const LINKED_CODE = new RegExp(`hanjip://join/(${CODE_PATTERN})\\b`, 'i');
// Case-sensitive, so that an eight-letter word of a sentence is not taken for a code.
const EMBEDDED_CODE = new RegExp(`\\b(${CODE_PATTERN})\\b`);
const BARE_CODE = new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`);

/** Upper-cases `text` and removes everything but Latin letters and digits. */
export function normalizeInviteCode(text) {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
}

/**
 * Returns the code in typed text, a join link or a whole shared message, or null if there is none.
 * Typed text may contain characters outside the alphabet: such a code is unknown, not malformed.
 */
export function extractInviteCode(text) {
  const match = text.match(LINKED_CODE) ?? text.match(EMBEDDED_CODE);
  const inviteCode = normalizeInviteCode(match ? match[1] : text);
  return BARE_CODE.test(inviteCode) ? inviteCode : null;
}

/** Splits a code into two groups for display: 'K7QM-2XPD'. */
export function formatInviteCode(inviteCode) {
  return `${inviteCode.slice(0, 4)}-${inviteCode.slice(4)}`;
}

export function buildInviteLink(inviteCode) {
  return `hanjip://join/${inviteCode}`;
}
