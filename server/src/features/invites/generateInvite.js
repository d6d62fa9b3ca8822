import { randomInt } from 'node:crypto';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@hanjip/domain/inviteCodes';
import { findInviteByCode } from './inviteQueries.js';

const INVITE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

function generateInviteCode() {
  const pickCharacter = () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)];
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
}

/** Returns `{ inviteCode, expiresAt }`, with a code that no general or personal invite has. */
export async function generateInvite(database, now) {
  let inviteCode;
  do {
    inviteCode = generateInviteCode();
  } while (await findInviteByCode(database, inviteCode));
  return { inviteCode, expiresAt: new Date(now.getTime() + INVITE_LIFETIME_MS) };
}
