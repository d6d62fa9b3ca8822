import { buildInviteLink, formatInviteCode } from '@hanjip/domain/inviteCodes';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-qr-code';

import { radii, spacing } from '../../config/theme';
import { useAdapters } from '../../hooks/useAdapters';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { useIsShortWindow } from '../../hooks/useWindowSize';
import { showError } from '../../services/feedback';
import { Badge, Button, Card, CopyButton, Text } from '../ui';

export function isInviteExpired({ expiresAt }) {
  return new Date(expiresAt) <= new Date();
}

/** Dark on light in both themes, because some scanners cannot read an inverted code. */
function InviteQrCode({ link }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const size = useIsShortWindow() ? 132 : 168;

  return (
    <>
      <Text variant="caption" color="textSecondary" align="center">
        {t('invites.scanHint')}
      </Text>
      <View accessible role="img" aria-label={t('invites.qrCode')} style={styles.quietZone}>
        <QRCode
          value={link}
          size={size}
          level="M"
          fgColor={colors.qrModule}
          bgColor={colors.qrBackground}
        />
      </View>
    </>
  );
}

function InviteCodeText({ inviteCode, isExpired = false }) {
  const styles = useStyles();
  return (
    <Text
      variant="headline"
      color={isExpired ? 'textSecondary' : 'primaryDark'}
      align="center"
      writingDirection="ltr"
      isNumeric
      selectable={!isExpired}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.1}
      aria-label={[...inviteCode].join(' ')}
      style={[styles.code, isExpired && styles.expiredCode]}
    >
      {formatInviteCode(inviteCode)}
    </Text>
  );
}

/** An invite's code and expiry, with its QR code and copy and share buttons while it is valid. */
export function InviteCodePanel({ invite, children }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const styles = useStyles();
  const { apiUrl, sharing } = useAdapters();
  const { formatDateTime, isolateLeftToRight } = useFormatters();
  const code = formatInviteCode(invite.inviteCode);
  const date = formatDateTime(invite.expiresAt);
  const link = buildInviteLink(apiUrl, invite.inviteCode);

  function shareInvite() {
    const values = { name: space.name, code: isolateLeftToRight(code), date, link };
    return sharing.shareText(t('invites.shareMessage', values)).catch(showError);
  }

  if (isInviteExpired(invite)) {
    return (
      <>
        <Card variant="tinted" style={[styles.panel, styles.expiredPanel]}>
          <InviteCodeText inviteCode={invite.inviteCode} isExpired />
          <Badge
            label={t('invites.expiredOn', { date })}
            tone="danger"
            icon="clock-alert-outline"
            style={styles.badge}
          />
        </Card>
        {children}
      </>
    );
  }

  return (
    <>
      <Card variant="tinted" style={styles.panel}>
        <InviteQrCode link={link} />
        <View style={styles.codeRow}>
          <InviteCodeText inviteCode={invite.inviteCode} />
          <CopyButton text={code} label={t('invites.copy')} variant="plain" />
        </View>
        <Text variant="caption" color="textSecondary" align="center">
          {t('invites.validUntil', { date })}
        </Text>
      </Card>
      <Button label={t('invites.share')} icon="share-variant-outline" onPress={shareInvite} />
      {children}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { gap: spacing.xs, paddingVertical: spacing.md, paddingHorizontal: spacing.sm },
  expiredPanel: { paddingVertical: spacing.xxl, backgroundColor: colors.surfaceMuted },
  quietZone: {
    alignSelf: 'center',
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.qrBackground,
  },
  codeRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  code: { flexShrink: 1, letterSpacing: 2 },
  expiredCode: { textDecorationLine: 'line-through' },
  badge: { alignSelf: 'center' },
}));
