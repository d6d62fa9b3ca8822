import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

/**
 * The account's chat messages that are not in the fetched history yet, oldest first. A message is
 * `{ id, spaceId, body, createdAt, delivery }`, where `delivery` is 'sending', 'failed' or 'sent'.
 * A sent message also has a `sequenceNumber`.
 */
export const useOutgoingMessageStore = create(() => ({ profileId: null, messages: [] }));

function getStorageKey(profileId) {
  return `hanjip.outgoingMessages.${profileId}`;
}

/** Persists every unacknowledged message as failed, because a restart ends its request. */
async function updateMessages(getNextMessages) {
  const { profileId, messages } = useOutgoingMessageStore.getState();
  if (profileId === null) return;
  const nextMessages = getNextMessages(messages);
  useOutgoingMessageStore.setState({ messages: nextMessages });
  const unsentMessages = nextMessages
    .filter(({ delivery }) => delivery !== 'sent')
    .map((message) => ({ ...message, delivery: 'failed' }));
  await AsyncStorage.setItem(getStorageKey(profileId), JSON.stringify(unsentMessages));
}

export async function loadOutgoingMessages(profileId) {
  const stored = await AsyncStorage.getItem(getStorageKey(profileId));
  useOutgoingMessageStore.setState({ profileId, messages: JSON.parse(stored) ?? [] });
}

export async function deleteOutgoingMessages(profileId) {
  useOutgoingMessageStore.setState({ profileId: null, messages: [] });
  await AsyncStorage.removeItem(getStorageKey(profileId));
}

/** Replaces a message with the same id, so that a retried message moves to the end. */
export function addOutgoingMessage(message) {
  return updateMessages((messages) => [...messages.filter(({ id }) => id !== message.id), message]);
}

export function patchOutgoingMessage(messageId, changes) {
  return updateMessages((messages) =>
    messages.map((message) => (message.id === messageId ? { ...message, ...changes } : message)),
  );
}

export function removeOutgoingMessage(messageId) {
  return updateMessages((messages) => messages.filter(({ id }) => id !== messageId));
}
