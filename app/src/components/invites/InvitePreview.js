import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsShortWindow } from '../../hooks/useWindowSize';
import { getRoleLabel } from '../members/memberRoles';
import { Banner, Card, DetailRow, IconTile, RowGroup, Text } from '../ui';

/** `guest` is the guest or tenant by name whose records the invite hands over. */
function ClaimNotice({ preview: { guest, currency, needsConfirmation } }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { name, netMinor } = guest;

  function getMessage() {
    if (needsConfirmation) return t('join.claimNeedsConfirmation');
    if (netMinor === 0) return t('join.claimSettled');
    const amount = formatMoney(Math.abs(netMinor), currency);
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

function LandlordNotice({ preview: { passesManagement, managers } }) {
  const { t } = useTranslation();
  if (!passesManagement) return <Banner icon="home-account" message={t('join.sharesMessage')} />;
  return (
    <Banner
      tone="warning"
      icon="account-switch-outline"
      title={t('join.passesTitle')}
      message={t('join.passesMessage', { name: managers[0].name })}
    />
  );
}

function getInvitationText({ spaceKind, role }, t) {
  if (spaceKind !== 'property') return t('join.invitedToGroup');
  return role === 'landlord' ? t('join.invitedAsLandlord') : t('join.invitedAsTenant');
}

/** Shows the agreed terms; without a rent, it shows who manages the space instead. */
function PreviewDetails({ preview }) {
  const { t } = useTranslation();
  const { formatMoney, formatFullDate, formatNumber } = useFormatters();
  const { monthlyRentMinor, maintenanceFeeMinor, depositAgreedMinor } = preview;
  const { startDate, rentDay, currency, managers } = preview;
  const hasRent = monthlyRentMinor !== null;
  const hasFee = hasRent && maintenanceFeeMinor > 0;
  const formatMonthly = (amountMinor) =>
    t('members.monthlyRent', { amount: formatMoney(amountMinor, currency) });

  return (
    <RowGroup>
      {preview.name && !preview.guest && (
        <DetailRow label={t('join.invitee')} value={preview.name} />
      )}
      {hasRent ? (
        <DetailRow label={t('join.rent')} value={formatMonthly(monthlyRentMinor)} />
      ) : (
        managers.map(({ name, role }, index) => (
          <DetailRow key={index} label={getRoleLabel({ role, isManager: true }, t)} value={name} />
        ))
      )}
      {!hasRent && (
        <DetailRow label={t('join.members')} value={formatNumber(preview.memberCount)} />
      )}
      {hasFee && <DetailRow label={t('tenancy.fee')} value={formatMonthly(maintenanceFeeMinor)} />}
      {(monthlyRentMinor > 0 || hasFee) && (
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
  // In a short window the icon would push the notices below the Join button.
  const hasIcon = !useIsShortWindow();

  return (
    <Card variant="tinted">
      <View aria-live="polite" style={styles.heading}>
        {hasIcon && (
          <IconTile
            icon={isProperty ? 'home-heart' : 'account-group'}
            tone="surface"
            size={72}
            style={styles.icon}
          />
        )}
        <Text role="heading" variant="title" align="center">
          {preview.spaceName}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {getInvitationText(preview, t)}
        </Text>
      </View>
      {preview.guest && <ClaimNotice preview={preview} />}
      {preview.role === 'landlord' && <LandlordNotice preview={preview} />}
      <PreviewDetails preview={preview} />
      {preview.role === 'tenant' && preview.monthlyRentMinor === null && (
        <Text variant="caption" color="textSecondary" align="center">
          {preview.managers[0].role === 'landlord'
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
