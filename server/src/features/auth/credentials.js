import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto';
import { VERIFICATION_CODE_LENGTH } from '@hanjip/domain/schemas/authSchemas';

const TOKEN_BYTE_COUNT = 32;

export function generateVerificationCode() {
  return String(randomInt(10 ** VERIFICATION_CODE_LENGTH)).padStart(VERIFICATION_CODE_LENGTH, '0');
}

/** Keyed, because an unkeyed hash of six digits or an IP address can be reversed by trying them all. */
export function calculateHmac(authSecret, text) {
  return createHmac('sha256', authSecret).update(text).digest('hex');
}

export function calculateCodeHmac(authSecret, email, verificationCode) {
  return calculateHmac(authSecret, `${email}:${verificationCode}`);
}

export function generateToken() {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

export function hashToken(token) {
  return createHash('sha256').update(token).digest('hex');
}
