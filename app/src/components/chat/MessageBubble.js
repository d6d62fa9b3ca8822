import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useDirection } from '../../hooks/useLanguage';
import { createThemedStyles } from '../../hooks/useTheme';
import { MemberAvatar } from '../members/MemberAvatar';
import { Icon, Text } from '../ui';

const AVATAR_SIZE = 32;
const TAIL_RADIUS = 6;
// chat-ui sets this as marginLeft on every row, so a mirrored row has it on the wrong side.
const ROW_MARGIN = 20;

function DeliveryLine({ message, isOwn }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();

  if (message.delivery === 'failed') {
    return (
      <View role="alert" style={styles.deliveryLine}>
        <Icon name="alert-circle-outline" size={14} color="danger" />
        <Text variant="smallStrong" color="danger" style={styles.shrinking}>
          {t('chat.notSent')}
        </Text>
      </View>
    );
  }
  const isSending = message.delivery === 'sending';
  const color = isOwn ? 'onDarkSecondary' : 'textSecondary';
  return (
    <View style={styles.deliveryLine}>
      <Text variant="small" color={color}>
        {isSending ? t('chat.sending') : formatTime(message.createdAt)}
      </Text>
      {isOwn && <Icon name={isSending ? 'clock-outline' : 'check'} size={14} color={color} />}
    </View>
  );
}

/** The inside of a bubble. `authorName` is given for the first of an author's run of messages. */
export function MessageContent({ message, isOwn, authorName }) {
  const styles = useStyles();
  const isOnDark = isOwn && message.delivery !== 'failed';
  return (
    <>
      {authorName && (
        <Text variant="labelStrong" color="primaryDark" numberOfLines={1}>
          {authorName}
        </Text>
      )}
      <View style={styles.content}>
        <Text color={isOnDark ? 'onDark' : 'text'} align="natural" style={styles.shrinking}>
          {message.body}
        </Text>
        <DeliveryLine message={message} isOwn={isOwn} />
      </View>
    </>
  );
}

/** Replaces chat-ui's bubble and avatar, whose corners and margins do not mirror. */
export function MessageBubble({ author, isOwn, isFailed, isLastInGroup, children }) {
  const styles = useStyles();
  const isMirrored = useDirection() === 'rtl';
  if (isOwn) {
    return (
      <View
        style={[
          styles.bubble,
          styles.ownBubble,
          isMirrored && styles.mirroredOwnBubble,
          isFailed && styles.failedBubble,
          isLastInGroup && styles.ownTail,
        ]}
      >
        {children}
      </View>
    );
  }
  return (
    <View style={[styles.row, isMirrored && styles.mirroredRow]}>
      <View style={styles.avatar}>
        {isLastInGroup && <MemberAvatar member={author} size={AVATAR_SIZE} />}
      </View>
      <View style={[styles.bubble, isLastInGroup && styles.tail]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  mirroredRow: { marginStart: ROW_MARGIN },
  avatar: { width: AVATAR_SIZE },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  tail: { borderBottomStartRadius: TAIL_RADIUS },
  ownBubble: { marginEnd: spacing.xs, backgroundColor: colors.ownBubble },
  mirroredOwnBubble: { marginEnd: spacing.xs - ROW_MARGIN },
  ownTail: { borderBottomEndRadius: TAIL_RADIUS },
  failedBubble: { backgroundColor: tones.danger.background },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.sm,
  },
  deliveryLine: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    marginStart: 'auto',
  },
  shrinking: { flexShrink: 1, minWidth: 0 },
}));
