import { sumIntegers } from '@hanjip/domain/allocation';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DepositFigures, useDepositStatus } from '../components/deposits/DepositFigures';
import { TenantDeposit } from '../components/deposits/TenantDeposit';
import { MemberAvatar } from '../components/members/MemberAvatar';
import {
  Amount,
  Card,
  CardHeading,
  Divider,
  EmptyState,
  Icon,
  List,
  QueryState,
  Screen,
  SummaryCard,
  Text,
} from '../components/ui';
import { ListSkeleton } from '../components/ui/skeletons';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useDepositsQuery } from '../queries/deposits';

function DepositCard({ deposit }) {
  const { t } = useTranslation();
  const { space, getMember, getMemberLabel } = useCurrentSpace();
  const navigation = useNavigation();
  const { id: spaceId, currency } = space;
  const { memberId } = deposit;
  const status = useDepositStatus(deposit, currency);

  return (
    <Card onPress={() => navigation.navigate('DepositDetail', { spaceId, memberId })}>
      <CardHeading
        leading={<MemberAvatar member={getMember(memberId)} />}
        title={getMemberLabel(memberId)}
        subtitle={status.text}
        subtitleColor={status.color}
        trailing={
          <>
            <View style={styles.caption}>
              <Text variant="caption" color="textSecondary" align="end">
                {t('deposits.held')}
              </Text>
              <Icon name="chevron-right" size={18} color="textSecondary" />
            </View>
            <Amount amountMinor={deposit.heldMinor} currency={currency} align="end" />
          </>
        }
      />
      <Divider />
      <DepositFigures deposit={deposit} currency={currency} />
    </Card>
  );
}

function HeldSummary({ deposits, currency }) {
  const { t } = useTranslation();
  const heldAmounts = deposits.map((deposit) => deposit.heldMinor).filter((amount) => amount > 0);
  return (
    <SummaryCard
      label={t('deposits.totalHeld')}
      amountMinor={sumIntegers(heldAmounts)}
      currency={currency}
      caption={
        heldAmounts.length > 0
          ? t('deposits.tenantCount', { count: heldAmounts.length })
          : t('deposits.chooseTenant')
      }
    />
  );
}

/** The manager's view: every tenant's deposit. */
function DepositList() {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const navigation = useNavigation();
  const { id: spaceId, currency } = space;
  const depositsQuery = useDepositsQuery(spaceId);

  return (
    <QueryState query={depositsQuery} skeleton={<ListSkeleton hasSummary leading="circle" />}>
      {(deposits) => (
        <List
          query={depositsQuery}
          items={deposits}
          getKey={(deposit) => deposit.memberId}
          renderItem={(deposit) => <DepositCard deposit={deposit} />}
          getSectionTitle={() => t('deposits.tenants')}
          isJoined={false}
          header={deposits.length > 0 && <HeldSummary deposits={deposits} currency={currency} />}
          empty={
            <EmptyState
              illustration="deposits"
              title={t('rent.empty.noTenantsTitle')}
              message={t('collection.noTenantsMessage')}
              actionLabel={t('addTenant.title')}
              actionIcon="account-plus-outline"
              onAction={() => navigation.navigate('AddTenant', { spaceId })}
            />
          }
        />
      )}
    </QueryState>
  );
}

/** A landlord who handed management to a tenant has no deposit and may read nobody else's. */
function FormerManagerState() {
  const { t } = useTranslation();
  const { activeMembers, getMemberName } = useCurrentSpace();
  const navigation = useNavigation();
  const manager = activeMembers.find(({ isManager }) => isManager);
  return (
    <EmptyState
      illustration="deposits"
      title={t('deposits.managerOnlyTitle')}
      message={t('deposits.managerOnlyMessage', { name: getMemberName(manager.id) })}
      actionLabel={t('common.goBack')}
      onAction={() => navigation.goBack()}
    />
  );
}

export function DepositsScreen() {
  const { t } = useTranslation();
  const { space, ownMember } = useCurrentSpace();

  if (ownMember.role === 'tenant' && !ownMember.isManager) {
    return <TenantDeposit memberId={ownMember.id} />;
  }
  return (
    <Screen title={t('deposits.title')} subtitle={space.name}>
      {ownMember.isManager ? <DepositList /> : <FormerManagerState />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center' },
});
