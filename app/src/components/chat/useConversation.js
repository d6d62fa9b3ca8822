import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useSendMessageMutation } from '../../queries/messages';
import { removeOutgoingMessage, useOutgoingMessageStore } from '../../stores/outgoingMessageStore';

/** A failed send can be stored too, when only its response was lost. */
function isInHistory(outgoingMessage, history) {
  return (
    history.some(({ id }) => id === outgoingMessage.id) ||
    outgoingMessage.sequenceNumber <= history[0]?.sequenceNumber
  );
}

/** An outgoing message is listed after the history, so it must not start an earlier day. */
function getListedTime(outgoingMessage, history) {
  const newestTime = history[0]?.createdAt;
  return newestTime > outgoingMessage.createdAt ? newestTime : outgoingMessage.createdAt;
}

/**
 * Joins the stored `history` and this device's outgoing messages into one list, newest first.
 * An outgoing message has a `delivery` of 'sending', 'sent' or 'failed'.
 */
export function useConversation({ spaceId, ownMemberId, history }) {
  const outgoingMessages = useOutgoingMessageStore(
    useShallow(({ messages }) => messages.filter((message) => message.spaceId === spaceId)),
  );
  const { mutate: sendMessage } = useSendMessageMutation(spaceId);

  useEffect(() => {
    for (const message of outgoingMessages) {
      if (isInHistory(message, history)) removeOutgoingMessage(message.id);
    }
  }, [outgoingMessages, history]);

  const unlistedMessages = outgoingMessages
    .filter((message) => !isInHistory(message, history))
    .map((message) => ({
      ...message,
      authorMemberId: ownMemberId,
      createdAt: getListedTime(message, history),
    }))
    .reverse();

  /** Reuses the id, so that the server stores the message once. */
  function retryMessage({ id, body }) {
    sendMessage({ id, body });
  }

  return {
    messages: [...unlistedMessages, ...history],
    sendMessage,
    retryMessage,
    discardMessage: ({ id }) => removeOutgoingMessage(id),
  };
}
