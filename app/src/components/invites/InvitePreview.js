import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { getRoleLabel } from '../members/memberRoles';
import { Banner, Card, DetailRow, IconTile, RowGroup, Text } from '../ui';

function GuestClaimNotice({ guest: { name, netMinor }, currency }) {
  const { t } = useTranslation();
  const amount = useFormatters().formatMoney(Math.abs(netMinor), currency);

  function getMessage() {
    if (netMinor === 0) return t('join.claimSettled');
    return netMinor < 0 ? t('join.claimOwes', { amount }) : t('join.claimGetsBack', { amount });
  }

  return (
    <Banner
      tone={netMinor < 0 ? 'warning' : 'info'}
      icon="account-arrow-up-outline"
      title={t('join.claimTitle', { name })}
      message={getMessage()}
    />
  );
}

/** Shows the agreed terms; without a rent, it shows who manages the space instead. */
function PreviewFacts({ preview }) {
  const { t } = useTranslation();
  const { formatMoney, formatFullDate, formatNumber } = useFormatters();
  const { monthlyRentMinor, depositAgreedMinor, startDate, rentDay, currency, manager } = preview;
  const hasRent = monthlyRentMinor !== null;

  return (
    <RowGroup>
      {hasRent ? (
        <DetailRow
          label={t('join.rent')}
          value={t('members.monthlyRent', { amount: formatMoney(monthlyRentMinor, currency) })}
        />
      ) : (
        <DetailRow label={getRoleLabel({ ...manager, isManager: true }, t)} value={manager.name} />
      )}
      {!hasRent && (
        <DetailRow label={t('join.members')} value={formatNumber(preview.memberCount)} />
      )}
      {monthlyRentMinor > 0 && (
        <DetailRow
          label={t('join.dueOn')}
          value={t('join.dueDay', { count: rentDay, ordinal: true })}
        />
      )}
      {depositAgreedMinor !== null && (
        <DetailRow label={t('join.deposit')} value={formatMoney(depositAgreedMinor, currency)} />
      )}
      {startDate !== null && (
        <DetailRow label={t('join.startDate')} value={formatFullDate(startDate)} />
      )}
    </RowGroup>
  );
}

export function InvitePreview({ preview }) {
  const { t } = useTranslation();
  const isProperty = preview.spaceKind === 'property';

  return (
    <Card variant="tinted">
      <View aria-live="polite" style={styles.heading}>
        <IconTile
          icon={isProperty ? 'home-heart' : 'account-group'}
          tone="surface"
          size={72}
          style={styles.icon}
        />
        <Text role="heading" variant="title" align="center">
          {preview.spaceName}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {isProperty ? t('join.invitedAsTenant') : t('join.invitedToGroup')}
        </Text>
      </View>
      {preview.guest && <GuestClaimNotice guest={preview.guest} currency={preview.currency} />}
      <PreviewFacts preview={preview} />
      {isProperty && preview.monthlyRentMinor === null && (
        <Text variant="caption" color="textSecondary" align="center">
          {preview.manager.role === 'landlord'
            ? t('join.landlordSetsRent')
            : t('join.organiserSetsRent')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.xs },
  icon: { marginBottom: spacing.sm },
});
