import { Chat, defaultTheme } from '@flyerhq/react-native-chat-ui';
import { startOfDay } from 'date-fns/startOfDay';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useDateLabel } from '../../hooks/useDateLabel';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { useLoadEarlierMessagesMutation } from '../../queries/messages';
import { getDeviceDate } from '../../utils/deviceDate';
import { Button, Text, useTextStyle } from '../ui';
import { MessageBubble, MessageContent } from './MessageBubble';

// A new message moves the list only when the reader is within 80 points of the newest one.
const VISIBLE_CONTENT_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

/**
 * chat-ui inserts a separator, keyed by its text, after every 15-minute pause. Giving it the start
 * of the day as createdAt yields exactly one separator a day; the bubble shows the real time.
 */
function toChatUiMessage(message, currentSpace) {
  return {
    type: 'text',
    id: message.id,
    text: message.body,
    author: {
      id: message.authorMemberId,
      firstName: currentSpace.getMemberName(message.authorMemberId),
    },
    createdAt: startOfDay(new Date(message.createdAt)).getTime(),
    metadata: message,
  };
}

function useChatUiTheme() {
  const { colors } = useTheme();
  const styles = useStyles();
  const separatorTextStyle = useTextStyle('smallStrong');
  return {
    ...defaultTheme,
    colors: { ...defaultTheme.colors, background: colors.background, primary: colors.primaryDark },
    fonts: {
      ...defaultTheme.fonts,
      dateDividerTextStyle: { ...separatorTextStyle, ...styles.daySeparator },
    },
  };
}

function ActionsHint() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.hint}>
      <Text variant="small" color="textSecondary" align="center">
        {t('chat.actionsHint')}
      </Text>
    </View>
  );
}

/** `messages` are newest first: `history` and the outgoing ones. */
export function MessageList({ messages, history, hasActionsHint, onMessageSelect }) {
  const { t, i18n } = useTranslation();
  const currentSpace = useCurrentSpace();
  const theme = useChatUiTheme();
  const getDateLabel = useDateLabel();
  const ownMemberId = currentSpace.ownMember.id;
  const loadEarlierMutation = useLoadEarlierMessagesMutation(currentSpace.space.id);
  const hasEarlier = history.earlierBoundary !== null;

  function loadEarlierMessages() {
    if (!loadEarlierMutation.isPending) loadEarlierMutation.mutate(history);
  }

  function renderContent({ author, metadata }, _messageWidth, isNameShown) {
    return (
      <MessageContent
        message={metadata}
        isOwn={author.id === ownMemberId}
        authorName={isNameShown ? author.firstName : null}
      />
    );
  }

  function renderBubble({ child, message: { author, metadata }, nextMessageInGroup }) {
    return (
      <MessageBubble
        author={currentSpace.getMember(author.id)}
        isOwn={author.id === ownMemberId}
        isFailed={metadata.delivery === 'failed'}
        isLastInGroup={!nextMessageInGroup}
      >
        {child}
      </MessageBubble>
    );
  }

  // chat-ui ignores onEndReached when a scroll lands exactly on the end, and never retries it.
  const earlierMessagesButton = hasEarlier ? (
    <Button
      variant="text"
      size="small"
      label={t('chat.loadEarlier')}
      isBusy={loadEarlierMutation.isPending}
      onPress={loadEarlierMessages}
    />
  ) : null;

  return (
    <Chat
      messages={messages.map((message) => toChatUiMessage(message, currentSpace))}
      user={{ id: ownMemberId }}
      theme={theme}
      locale={i18n.language}
      showUserNames
      enableAnimation={false}
      customDateHeaderText={(time) => getDateLabel(getDeviceDate(time))}
      renderTextMessage={renderContent}
      renderBubble={renderBubble}
      // The built-in input ignores the tab bar and, on edge-to-edge Android, the keyboard.
      customBottomComponent={() => null}
      isLastPage={!hasEarlier}
      onEndReached={loadEarlierMessages}
      // A screen reader's double tap is a press, and chat-ui's row takes no accessibility action.
      onMessagePress={({ metadata }) => onMessageSelect(metadata)}
      onMessageLongPress={({ metadata }) => onMessageSelect(metadata)}
      flatListProps={{
        // Removes chat-ui's bottom inset, which the tab bar already covers.
        contentContainerStyle: undefined,
        initialNumToRender: 20,
        maintainVisibleContentPosition: VISIBLE_CONTENT_POSITION,
        ListEmptyComponent: null,
        // The list is inverted, so its header follows the newest message.
        ListHeaderComponent: <View>{hasActionsHint && <ActionsHint />}</View>,
        ListHeaderComponentStyle: { minHeight: spacing.xs },
        ListFooterComponent: earlierMessagesButton,
      }}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hint: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
  daySeparator: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    color: colors.textSecondary,
    // Evens out chat-ui's fixed margins of 16 points above and 32 below.
    marginTop: -spacing.md,
    marginBottom: -spacing.lg,
  },
}));
