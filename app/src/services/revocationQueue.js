import { focusManager, onlineManager } from '@tanstack/react-query';

import { useSessionStore } from '../stores/sessionStore';
import { calculateBackoffDelay } from '../utils/backoff';
import { apiClient } from './apiClient';
import { isTransientError } from './apiErrors';

const STORAGE_KEY = 'hanjip.unrevokedTokens';

/** Resolves true once the server no longer accepts `token`. A 401 means that it already did not. */
async function revokeToken(token) {
  try {
    const headers = { Authorization: `Bearer ${token}` };
    await apiClient.delete('/auth/sessions/current', { headers });
    return true;
  } catch (error) {
    return error.status === 401 && !isTransientError(error);
  }
}

/**
 * Keeps the tokens of signed-out sessions until the server has revoked them, which also deletes
 * their device tokens. It retries with backoff, on reconnect and on each return to the foreground.
 */
export async function openRevocationQueue({ secureStorage, push }) {
  let tokens = JSON.parse(await secureStorage.getItem(STORAGE_KEY).catch(() => null)) ?? [];
  let isOpen = true;
  let failureCount = 0;
  let timer;

  /** If the keystore fails, the tokens are still retried until the app stops. */
  async function saveTokens(nextTokens) {
    tokens = nextTokens;
    await Promise.allSettled([secureStorage.setItem(STORAGE_KEY, JSON.stringify(tokens))]);
  }

  async function flush() {
    if (tokens.length === 0) return;
    // Android can unregister only with a network. A signed-in account needs the registration.
    if (!useSessionStore.getState().token) push.unregister();
    for (const token of tokens) {
      const isRevoked = await revokeToken(token);
      if (!isOpen) return;
      if (isRevoked) await saveTokens(tokens.filter((otherToken) => otherToken !== token));
    }
    clearTimeout(timer);
    if (isOpen && tokens.length > 0) {
      timer = setTimeout(flush, calculateBackoffDelay(failureCount));
      failureCount += 1;
    }
  }

  const unsubscribeFromNetwork = onlineManager.subscribe((isOnline) => isOnline && flush());
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => isFocused && flush());

  return {
    add: (token) => saveTokens([...tokens, token]),
    flush,
    close() {
      isOpen = false;
      clearTimeout(timer);
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
    },
  };
}
