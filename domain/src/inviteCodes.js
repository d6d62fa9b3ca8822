/** Upper-case letters and digits without 0, O, 1 and I. */
export const INVITE_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const INVITE_CODE_LENGTH = 8;

const CODE_GROUP = `[${INVITE_CODE_ALPHABET}]{4}`;
// The words that precede the code in the shared message of each language.
const CODE_LABELS = ['invite code', '초대 코드:', 'कोड', 'কোড', 'کوڈ'];
const SPACES_AND_DIRECTION_MARKS = '[\\s\\u200e\\u200f\\u2066-\\u2069]{1,4}';

/**
 * Ordered from the most to the least certain, because a space's name can resemble a code. Outside a
 * link they are case-sensitive, so that an eight-letter word of a sentence is not taken for a code.
 */
const EMBEDDED_CODE_PATTERNS = [
  new RegExp(`/join/(${CODE_GROUP}-?${CODE_GROUP})\\b`, 'i'),
  new RegExp(
    `(?:${CODE_LABELS.join('|')})${SPACES_AND_DIRECTION_MARKS}(${CODE_GROUP}-${CODE_GROUP})\\b`,
  ),
  new RegExp(`\\b(${CODE_GROUP}-${CODE_GROUP})\\b`),
  new RegExp(`\\b(${CODE_GROUP}${CODE_GROUP})\\b`),
];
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
  const match = EMBEDDED_CODE_PATTERNS.map((pattern) => text.match(pattern)).find(Boolean);
  const inviteCode = normalizeInviteCode(match ? match[1] : text);
  return BARE_CODE.test(inviteCode) ? inviteCode : null;
}

/** Splits a code into two groups for display: 'K7QM-2XPD'. */
export function formatInviteCode(inviteCode) {
  return `${inviteCode.slice(0, 4)}-${inviteCode.slice(4)}`;
}

/** Returns the address of the invite's page, which opens with or without the app. */
export function buildInviteLink(serverUrl, inviteCode) {
  return `${serverUrl}/join/${inviteCode}`;
}

/** Returns the link that only the installed app opens. */
export function buildInviteDeepLink(inviteCode) {
  return `hanjip://join/${inviteCode}`;
}
