import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useShallow } from 'zustand/react/shallow';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useDeviceValue } from '../../queries/deviceValues';
import { useSendMessageMutation } from '../../queries/messages';
import { removeOutgoingMessage, useOutgoingMessageStore } from '../../stores/outgoingMessageStore';
import { EmptyState } from '../ui';
import { MessageActions } from './MessageActions';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { useReadReceipts } from './useReadReceipts';

const ACTIONS_USED_KEY = 'hanjip.hasUsedMessageActions';

/** A failed send can be stored too, when only its response was lost. */
function isInHistory(outgoingMessage, history) {
  return (
    history.items.some(({ id }) => id === outgoingMessage.id) ||
    history.deletedIds.includes(outgoingMessage.id) ||
    outgoingMessage.sequenceNumber <= history.lastSequenceNumber
  );
}

/** An outgoing message is listed after the history, so it must not start an earlier day. */
function getListedTime(outgoingMessage, history) {
  const newestTime = history.items[0]?.createdAt;
  return newestTime > outgoingMessage.createdAt ? newestTime : outgoingMessage.createdAt;
}

/**
 * Joins the stored `history` and this device's outgoing messages into one list, newest first.
 * An outgoing message has a `delivery` of 'sending', 'sent' or 'failed'.
 */
function useConversation({ spaceId, ownMemberId, history }) {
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

  return { messages: [...unlistedMessages, ...history.items], sendMessage, retryMessage };
}

export function Conversation({ history }) {
  const { t } = useTranslation();
  const { space, ownMember } = useCurrentSpace();
  const spaceId = space.id;
  const { messages, sendMessage, retryMessage } = useConversation({
    spaceId,
    ownMemberId: ownMember.id,
    history,
  });
  const [selectedMessage, setSelectedMessage] = useState(null);
  const [hasUsedActions, setHasUsedActions] = useDeviceValue(ACTIONS_USED_KEY);
  const hasMessages = messages.length > 0 || history.earlierBoundary !== null;
  useReadReceipts(spaceId, history);

  function selectMessage(message) {
    setSelectedMessage(message);
    if (!hasUsedActions) setHasUsedActions('true');
  }

  return (
    // automaticOffset pads by the keyboard's overlap with this view, which excludes the tab bar.
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.conversation}>
      {hasMessages ? (
        <MessageList
          messages={messages}
          history={history}
          hasActionsHint={hasUsedActions === null}
          onMessageSelect={selectMessage}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <EmptyState
            illustration="chat"
            title={t('chat.emptyTitle')}
            message={t('chat.emptyMessage')}
          />
        </ScrollView>
      )}
      <MessageComposer onSend={sendMessage} />
      <MessageActions
        message={selectedMessage}
        onClose={() => setSelectedMessage(null)}
        onRetry={retryMessage}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  conversation: { flex: 1 },
  emptyContent: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.screen },
});
