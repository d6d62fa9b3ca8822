import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { ActionSheet } from '../../modals/ActionSheet';
import { copyToClipboard } from '../../services/clipboard';
import { EmptyState } from '../ui';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { useConversation } from './useConversation';
import { useMarkMessagesRead } from './useMarkMessagesRead';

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

  function offerRetry(message) {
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
          onMessagePress={offerRetry}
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
