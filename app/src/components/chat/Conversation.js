import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useShallow } from 'zustand/react/shallow';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ActionSheet } from '../../modals/ActionSheet';
import {
  useMarkMessagesReadMutation,
  useSendMessageMutation,
  useUnreadMessageCount,
} from '../../queries/messages';
import { copyToClipboard } from '../../services/clipboard';
import { removeOutgoingMessage, useOutgoingMessageStore } from '../../stores/outgoingMessageStore';
import { EmptyState } from '../ui';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';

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

  return {
    messages: [...unlistedMessages, ...history],
    sendMessage,
    retryMessage,
    discardMessage: ({ id }) => removeOutgoingMessage(id),
  };
}

/** Marks the chat read up to `sequenceNumber` while its tab is shown and the app is in front. */
function useMarkMessagesRead(spaceId, sequenceNumber) {
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isOnline = useIsOnline();
  const unreadCount = useUnreadMessageCount(spaceId);
  const { mutate: markRead } = useMarkMessagesReadMutation(spaceId);
  const shouldMarkRead = isScreenFocused && isAppFocused && isOnline && unreadCount > 0;

  useEffect(() => {
    if (shouldMarkRead && sequenceNumber) markRead(sequenceNumber);
  }, [shouldMarkRead, sequenceNumber, markRead]);
}

/** `query` is the history query, with its data loaded. */
export function Conversation({ query }) {
  const { t } = useTranslation();
  const { space, ownMember } = useCurrentSpace();
  const spaceId = space.id;
  const history = query.data.items;
  const { messages, sendMessage, retryMessage, discardMessage } = useConversation({
    spaceId,
    ownMemberId: ownMember.id,
    history,
  });
  const [failedMessage, setFailedMessage] = useState(null);
  useMarkMessagesRead(spaceId, history[0]?.sequenceNumber);

  function openRetryMenu(message) {
    if (message.delivery !== 'failed') return;
    Keyboard.dismiss();
    setFailedMessage(message);
  }

  return (
    // automaticOffset pads by the keyboard's overlap with this view, which excludes the tab bar.
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.conversation}>
      {messages.length > 0 ? (
        <MessageList
          messages={messages}
          query={query}
          onMessagePress={openRetryMenu}
          onMessageLongPress={({ body }) => copyToClipboard(body)}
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
      <ActionSheet
        isOpen={failedMessage !== null}
        onClose={() => setFailedMessage(null)}
        title={t('chat.notSentTitle')}
        actions={[
          {
            label: t('chat.sendAgain'),
            icon: 'refresh',
            onPress: () => retryMessage(failedMessage),
          },
          {
            label: t('common.copy'),
            icon: 'content-copy',
            onPress: () => copyToClipboard(failedMessage.body),
          },
          {
            label: t('chat.deleteMessage'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => discardMessage(failedMessage),
          },
        ]}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  conversation: { flex: 1 },
  emptyContent: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.screen },
});
