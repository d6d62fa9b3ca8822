import { canSendReminder } from '@hanjip/domain/ledgerPermissions';
import { isChargeUnpaid } from '@hanjip/domain/rentCharges';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AccountFigures, AccountSummary, LeaseDetails } from '../components/rent/AccountOverview';
import { ClosedAccount } from '../components/rent/ClosedAccount';
import { RentHistoryList } from '../components/rent/RentHistoryList';
import { formatTenancyDates } from '../components/rent/rentLabels';
import { RemindButton, ReminderSheet } from '../components/settlements/ReminderSheet';
import {
  Button,
  EmptyState,
  IconButton,
  IconTile,
  ListRow,
  QueryState,
  RowGroup,
  Screen,
} from '../components/ui';
import { ListSkeleton } from '../components/ui/skeletons';
import { spacing } from '../config/theme';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useWording } from '../hooks/useFormatters';
import { useRouteMemberId } from '../hooks/useRouteMemberId';
import { useRentAccountQuery } from '../queries/rentAccounts';
import { joinParts } from '../utils/writingDirection';

function isAccountOpen({ tenancy }) {
  return tenancy.isCurrent && !tenancy.hasLeft;
}

/** The manager's buttons on the summary card. */
function AccountActions({ account, onRemind }) {
  const { t } = useTranslation();
  const { space, ownMember } = useCurrentSpace();
  const navigation = useNavigation();
  const { memberId, outstandingMinor, creditMinor } = account;
  const canRemind =
    outstandingMinor > 0 && canSendReminder(ownMember, { debtorMemberId: memberId, kind: 'rent' });
  const openForm = (params) =>
    navigation.navigate('RentPayment', { spaceId: space.id, memberId, ...params });
  const buttonProps = { size: 'small', style: styles.action };

  return (
    <>
      <Button label={t('rentPayment.record')} onPress={() => openForm()} {...buttonProps} />
      {canRemind && (
        <RemindButton
          debtorMemberId={memberId}
          variant="onDark"
          icon="bell-ring-outline"
          onPress={onRemind}
          {...buttonProps}
        />
      )}
      {creditMinor > 0 && (
        <Button
          label={t('rentPayment.refund')}
          variant="onDark"
          onPress={() => openForm({ isRefund: true })}
          {...buttonProps}
        />
      )}
    </>
  );
}

function MoveOutLink({ tenancy: { memberId, endDate } }) {
  const { t, formatFullDate } = useWording();
  const { space } = useCurrentSpace();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        title={t('moveOut.title')}
        subtitle={
          endDate ? t('rent.endsOn', { date: formatFullDate(endDate) }) : t('moveOut.description')
        }
        leading={<IconTile icon="truck-outline" tone="purple" />}
        hasChevron
        onPress={() => navigation.navigate('MoveOut', { spaceId: space.id, memberId })}
      />
    </RowGroup>
  );
}

function EarlierTenancies({ account: { memberId, space, tenancy, otherTenancies } }) {
  const wording = useWording();
  const navigation = useNavigation();
  if (!tenancy.isCurrent || otherTenancies.length === 0) return null;

  return (
    <RowGroup>
      {otherTenancies.map(({ id, ...dates }) => (
        <ListRow
          key={id}
          title={wording.t('rentAccount.earlierStay')}
          subtitle={formatTenancyDates(dates, wording)}
          leading={<IconTile icon="history" tone="neutral" />}
          hasChevron
          onPress={() =>
            navigation.push('TenantAccount', { spaceId: space.id, memberId, tenancyId: id })
          }
        />
      ))}
    </RowGroup>
  );
}

function OpenAccount({ account, onRefresh }) {
  const { t } = useTranslation();
  const { space, ownMember } = useCurrentSpace();
  const navigation = useNavigation();
  const [isReminding, setIsReminding] = useState(false);
  const { memberId, tenancy } = account;
  const { isManager } = ownMember;
  const openScreen = (name) => navigation.navigate(name, { spaceId: space.id, memberId });
  const reminderMinor =
    account.overdueMinor || account.charges.find(isChargeUnpaid)?.outstandingMinor;

  return (
    <>
      <RentHistoryList
        account={account}
        isEditable={isManager}
        onRefresh={onRefresh}
        header={
          <>
            <AccountSummary
              account={account}
              isOwn={memberId === ownMember.id}
              actions={
                isManager && (
                  <AccountActions account={account} onRemind={() => setIsReminding(true)} />
                )
              }
            />
            <AccountFigures
              account={account}
              onPressTerms={isManager ? () => openScreen('TenancyForm') : undefined}
              onPressDeposit={() => openScreen('DepositDetail')}
            />
            {tenancy.endDate && <MoveOutLink tenancy={tenancy} />}
          </>
        }
        empty={
          <EmptyState
            isCompact
            illustration="rent"
            title={t('deposits.noEntries.title')}
            message={t('rentAccount.emptyMessage')}
          />
        }
        footer={
          <>
            <LeaseDetails account={account} title={t('rentAccount.lease')} />
            {!tenancy.endDate && <MoveOutLink tenancy={tenancy} />}
            <EarlierTenancies account={account} />
          </>
        }
      />
      {isReminding && reminderMinor > 0 && (
        <ReminderSheet
          kind="rent"
          debtorMemberId={memberId}
          amountMinor={reminderMinor}
          onClose={() => setIsReminding(false)}
        />
      )}
    </>
  );
}

/** One tenant's rent account. `tenancyId` selects an earlier tenancy. */
export function TenantAccountScreen({ navigation, route }) {
  const { spaceId, tenancyId } = route.params;
  const memberId = useRouteMemberId();
  const wording = useWording();
  const { t, formatFullDate } = wording;
  const { ownMember, getMemberName } = useCurrentSpace();
  const query = useRentAccountQuery(spaceId, memberId, tenancyId);
  const tenancy = query.data?.tenancy;
  const isOpen = Boolean(tenancy) && isAccountOpen(query.data);

  function getSubtitle() {
    if (!isOpen) return formatTenancyDates(tenancy, wording);
    return joinParts(
      tenancy.room && t('rentAccount.room', { room: tenancy.room }),
      t('rentAccount.since', { date: formatFullDate(tenancy.startDate) }),
    );
  }

  return (
    <Screen
      title={getMemberName(memberId)}
      subtitle={tenancy && getSubtitle()}
      actions={
        isOpen &&
        ownMember.isManager && (
          <IconButton
            icon="pencil-outline"
            label={t('rent.editLease')}
            onPress={() => navigation.navigate('TenancyForm', { spaceId, memberId })}
          />
        )
      }
    >
      <QueryState query={query} skeleton={<ListSkeleton hasSummary />}>
        {(account) =>
          isOpen ? (
            <OpenAccount account={account} onRefresh={query.refetch} />
          ) : (
            <ClosedAccount
              account={account}
              isOwn={memberId === ownMember.id}
              onRefresh={query.refetch}
              footer={<EarlierTenancies account={account} />}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, paddingHorizontal: spacing.md },
});
