import { VERIFICATION_CODE_LIFETIME_MINUTES } from '@hanjip/domain/schemas/authSchemas';
import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'hanjip.pendingSignIn';
const CODE_LIFETIME_MS = VERIFICATION_CODE_LIFETIME_MINUTES * 60_000;

export function isCodeExpired({ requestedAt }, nowMs) {
  return nowMs - requestedAt >= CODE_LIFETIME_MS;
}

/**
 * Stores a sign-in that awaits its code, because the system can stop the app while the user reads
 * the email.
 *
 * @param pendingSignIn `{ email, retryToken, requestedAt, isMailUnconfirmed }`.
 */
export function savePendingSignIn(pendingSignIn) {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(pendingSignIn));
}

export function deletePendingSignIn() {
  return AsyncStorage.removeItem(STORAGE_KEY);
}

/** Returns null if none is stored or its code has expired. */
export async function loadPendingSignIn() {
  const pendingSignIn = JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));
  if (!pendingSignIn) return null;
  if (!isCodeExpired(pendingSignIn, Date.now())) return pendingSignIn;
  await deletePendingSignIn();
  return null;
}
