import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles } from '../../hooks/useTheme';
import { IconTile, ListRow, Text } from '../ui';
import { getNotificationType } from './notificationTypes';

const UNREAD_DOT_SIZE = 10;

export function NotificationRow({ notification, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const { type, title, body, createdAt, isRead } = notification;
  const { icon, tone } = getNotificationType(type);
  const time = formatTime(createdAt);
  const labelValues = { title, body, time };

  return (
    <ListRow
      aria-label={isRead ? t('inbox.readRow', labelValues) : t('inbox.unreadRow', labelValues)}
      title={title}
      subtitle={body}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={isRead ? null : <View style={styles.unreadDot} />}
      onPress={onPress}
      style={styles.row}
    >
      <Text
        variant={isRead ? 'small' : 'smallStrong'}
        color={isRead ? 'textSecondary' : 'primaryDark'}
      >
        {time}
      </Text>
    </ListRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { alignItems: 'flex-start' },
  unreadDot: {
    width: UNREAD_DOT_SIZE,
    height: UNREAD_DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryDark,
  },
}));
