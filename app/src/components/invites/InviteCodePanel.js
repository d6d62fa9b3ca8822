import { buildInviteLink, formatInviteCode } from '@hanjip/domain/inviteCodes';
import { useTranslation } from 'react-i18next';

import { spacing } from '../../config/theme';
import { useAdapters } from '../../hooks/useAdapters';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles } from '../../hooks/useTheme';
import { copyToClipboard } from '../../services/clipboard';
import { showError } from '../../services/feedback';
import { Badge, Button, Card, Text } from '../ui';
import { isInviteExpired } from './inviteExpiry';

/** An invite's code and expiry, with copy and share buttons while it is valid. */
export function InviteCodePanel({ invite, spaceName, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sharing } = useAdapters();
  const { formatDateTime, isolateLeftToRight } = useFormatters();
  const code = formatInviteCode(invite.inviteCode);
  const date = formatDateTime(invite.expiresAt);
  const isExpired = isInviteExpired(invite);

  function shareInvite() {
    const message = t('invites.shareMessage', {
      name: spaceName,
      code: isolateLeftToRight(code),
      date,
      link: buildInviteLink(invite.inviteCode),
    });
    return sharing.shareText(message).catch(showError);
  }

  return (
    <>
      <Card variant="tinted" style={[styles.panel, isExpired && styles.expiredPanel]}>
        <Text
          variant="display"
          color={isExpired ? 'textSecondary' : 'primaryDark'}
          align="center"
          writingDirection="ltr"
          isNumeric
          selectable={!isExpired}
          numberOfLines={1}
          adjustsFontSizeToFit
          aria-label={[...invite.inviteCode].join(' ')}
          style={isExpired && styles.expiredCode}
        >
          {code}
        </Text>
        {isExpired ? (
          <Badge
            label={t('invites.expiredOn', { date })}
            tone="danger"
            icon="clock-alert-outline"
            style={styles.badge}
          />
        ) : (
          <Text variant="caption" color="textSecondary" align="center">
            {t('invites.validUntil', { date })}
          </Text>
        )}
      </Card>
      {children}
      {!isExpired && (
        <>
          <Button label={t('invites.share')} icon="share-variant-outline" onPress={shareInvite} />
          <Button
            label={t('invites.copy')}
            icon="content-copy"
            variant="secondary"
            onPress={() => copyToClipboard(code)}
          />
        </>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { gap: spacing.xs, paddingVertical: spacing.xxl, paddingHorizontal: spacing.sm },
  expiredPanel: { backgroundColor: colors.surfaceMuted },
  expiredCode: { textDecorationLine: 'line-through' },
  badge: { alignSelf: 'center' },
}));
