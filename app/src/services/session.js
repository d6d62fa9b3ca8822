import AsyncStorage from '@react-native-async-storage/async-storage';

import { i18n } from '../config/i18n';
import { setRequiredUpdate, setServerReachable } from '../stores/connectionStore';
import { closeOutbox, configureOutbox, deleteOutbox, openOutbox } from '../stores/outboxStore';
import { deleteOutgoingMessages, loadOutgoingMessages } from '../stores/outgoingMessageStore';
import { getQueryClient, useSessionStore } from '../stores/sessionStore';
import { configureApiClient } from './apiClient';
import { showErrorMessage } from './feedback';
import { isFromEarlierInstallation, markInstallation } from './installation';
import { applyProfileLanguage, clearUnsentLanguage, restoreLanguage } from './language';
import { getAccountQueryKey } from './queryKeys';
import { closeQueryCache, deleteQueryCache, openQueryCache } from './queryPersistence';
import { openRevocationQueue } from './revocationQueue';

const STORAGE_KEY = 'hanjip.session';
/** Starts each storage key whose value is deleted when the session ends. */
export const SESSION_VALUE_PREFIX = 'hanjip.sessionValue.';
const NO_SESSION = { token: null, profile: null };

let adapters;
let revocationQueue;
/** Outlasts an expiry, because the server's 401 can arrive while the user is signing out. */
let lastProfileId;

async function activateSession({ token, profile }) {
  const isNewAccount = profile && profile.id !== useSessionStore.getState().profile?.id;
  if (isNewAccount) {
    await openQueryCache(profile.id);
    await openOutbox(profile.id, getQueryClient());
    await loadOutgoingMessages(profile.id);
  }
  lastProfileId = profile?.id;
  useSessionStore.setState({ token, profile });
}

/** Activates before it writes, so that a sign-out during the write is not undone. */
async function storeSession(session) {
  await activateSession(session);
  await adapters.secureStorage.setItem(STORAGE_KEY, JSON.stringify(session));
}

/** Android's keystore can fail to decrypt a value. The user then signs in again. */
async function readStoredSession() {
  return JSON.parse(await adapters.secureStorage.getItem(STORAGE_KEY).catch(() => null));
}

/** Returns the stored session, unless it has outlasted an uninstall. That one is revoked. */
async function loadSession() {
  const session = await readStoredSession();
  if (!session || !(await isFromEarlierInstallation(session, adapters.secureStorage)))
    return session;
  await revocationQueue.add(session.token);
  await adapters.secureStorage.removeItem(STORAGE_KEY);
  return null;
}

async function deleteSessionValues() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
    key.startsWith(SESSION_VALUE_PREFIX),
  );
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
}

async function clearSession() {
  useSessionStore.setState(NO_SESSION);
  setServerReachable(true);
  // Not awaited, because Android waits for the network.
  adapters.push.unregister();
  await Promise.all([
    adapters.secureStorage.removeItem(STORAGE_KEY),
    adapters.photos.clearCache(),
    adapters.cacheDirectory.deleteUserFiles(),
    clearUnsentLanguage(),
    deleteSessionValues(),
    deleteQueryCache(),
  ]);
}

/** Signs out but keeps the outbox for the account's next sign-in. */
async function expireSession() {
  await Promise.all([clearSession(), closeOutbox()]);
  showErrorMessage(i18n.t('errors.session_ended'));
}

/** Loads the language, session, cache and queues from the device. Waits for no network request. */
export async function restoreSession(deviceAdapters) {
  adapters = deviceAdapters;
  configureOutbox(adapters);
  configureApiClient({
    apiUrl: adapters.apiUrl,
    appVersion: adapters.appVersion,
    onSessionExpired: expireSession,
  });
  revocationQueue = await openRevocationQueue(adapters);
  const session = await loadSession();
  await restoreLanguage(session?.profile?.language);
  if (session) await activateSession(session);
  revocationQueue.flush();
  await markInstallation(adapters.secureStorage);
}

/** Unloads the account from memory and leaves everything that restoreSession reads. */
export function unloadSession() {
  useSessionStore.setState(NO_SESSION);
  setServerReachable(true);
  setRequiredUpdate(null);
  revocationQueue?.close();
  closeQueryCache();
  closeOutbox();
}

/** Stores the response of a sign-in. `profile` is null on the first one. */
export async function startSession({ token, profile }) {
  if (profile) await applyProfileLanguage(profile.language);
  await storeSession({ token, profile });
}

/** Ignores a `profile` that arrives after its account has signed out. */
export async function saveProfile(profile) {
  // A read in flight would bring back the previous profile.
  await getQueryClient().cancelQueries({ queryKey: getAccountQueryKey('profile') });
  const { token, profile: currentProfile } = useSessionStore.getState();
  const isCurrentAccount = currentProfile === null || currentProfile.id === profile.id;
  if (token && isCurrentAccount) await storeSession({ token, profile });
}

/** Removes the session, cache, outbox and unsent chat messages from the device. */
export async function endSession() {
  const profileId = lastProfileId;
  await clearSession();
  if (profileId) await Promise.all([deleteOutbox(profileId), deleteOutgoingMessages(profileId)]);
}

/** Signs this device out at once, also offline. The server's session is revoked in the background. */
export async function signOut() {
  const { token } = useSessionStore.getState();
  if (token) await revocationQueue.add(token);
  await endSession();
  revocationQueue.flush();
}
