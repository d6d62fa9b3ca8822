import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BlockerRow, getBlockerRoute } from '../components/members/blockers';
import {
  Banner,
  Button,
  IconTile,
  ListRow,
  QueryState,
  RowGroup,
  Screen,
  SectionHeader,
  Text,
} from '../components/ui';
import { ListSkeleton } from '../components/ui/skeletons';
import { useFormatters } from '../hooks/useFormatters';
import { useUnsyncedCount } from '../hooks/useOutboxEntries';
import { ConfirmSheet } from '../modals/ConfirmSheet';
import { useDeleteAccountMutation, useDeletionPlanQuery } from '../queries/profile';
import { showSuccess } from '../services/feedback';
import { endSession } from '../services/session';

function DeletionBlockers({ blockers }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();

  function getTitle({ code, amountMinor, currency }) {
    if (code === 'manages_members') return t('deleteAccount.blockers.managesMembers');
    const amount = formatMoney(Math.abs(amountMinor), currency);
    if (code === 'holds_deposits') return t('deleteAccount.blockers.holdsDeposits', { amount });
    return amountMinor < 0
      ? t('deleteAccount.blockers.owes', { amount })
      : t('deleteAccount.blockers.getsBack', { amount });
  }

  return (
    <>
      <Banner
        tone="warning"
        icon="lock-outline"
        title={t('deleteAccount.blockedTitle')}
        message={t('deleteAccount.blockedMessage')}
      />
      <RowGroup>
        {blockers.map(({ spaceId, spaceName, ...blocker }) => (
          <BlockerRow
            key={`${spaceId}:${blocker.code}`}
            blocker={blocker}
            title={getTitle(blocker)}
            subtitle={spaceName}
            onPress={() => navigation.navigate(...getBlockerRoute(blocker, { spaceId }))}
          />
        ))}
      </RowGroup>
    </>
  );
}

function EffectRow({ icon, tone = 'neutral', ...rowProps }) {
  return <ListRow leading={<IconTile icon={icon} tone={tone} />} {...rowProps} />;
}

function RetainedTenancyRow({ tenancy }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const {
    spaceName,
    currency,
    unpaidRentMinor,
    heldDepositMinor,
    creditMinor,
    submittedChargeCount,
  } = tenancy;
  const warnings = [
    unpaidRentMinor > 0 &&
      t('departure.blockers.unpaidRent', { amount: formatMoney(unpaidRentMinor, currency) }),
    heldDepositMinor > 0 &&
      t('departure.blockers.depositHeld', { amount: formatMoney(heldDepositMinor, currency) }),
    creditMinor > 0 &&
      t('departure.blockers.rentCredit', { amount: formatMoney(creditMinor, currency) }),
    submittedChargeCount > 0 && t('deleteAccount.pendingAgain'),
  ].filter(Boolean);

  return (
    <EffectRow
      icon="home-account"
      tone="warning"
      title={t('deleteAccount.retainedTenancy', { name: spaceName })}
      subtitle={t('deleteAccount.retainedTenancyCaption')}
    >
      {warnings.map((warning) => (
        <Text key={warning} variant="label" color="warning">
          {warning}
        </Text>
      ))}
    </EffectRow>
  );
}

function DeletionEffects({ plan: { retainedTenancies, deletedSpaces } }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('deleteAccount.keptHeading')} />
      <RowGroup>
        {retainedTenancies.map((tenancy) => (
          <RetainedTenancyRow key={tenancy.spaceId} tenancy={tenancy} />
        ))}
        <EffectRow
          icon="history"
          tone="success"
          title={t('deleteAccount.kept')}
          subtitle={t('deleteAccount.keptCaption')}
        />
      </RowGroup>
      <SectionHeader title={t('deleteAccount.removedHeading')} />
      <RowGroup>
        <EffectRow
          icon="account-outline"
          title={t('deleteAccount.removedProfile')}
          subtitle={t('deleteAccount.removedProfileCaption')}
        />
        <EffectRow
          icon="bank-outline"
          title={t('deleteAccount.removedRecords')}
          subtitle={t('deleteAccount.removedRecordsCaption')}
        />
        {deletedSpaces.map(({ spaceId, spaceName }) => (
          <EffectRow
            key={spaceId}
            icon="home-remove-outline"
            tone="danger"
            title={spaceName}
            titleLines={2}
            subtitle={t('deleteAccount.removedSpaceCaption')}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const planQuery = useDeletionPlanQuery();
  const unsyncedCount = useUnsyncedCount();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteMutation = useDeleteAccountMutation({
    async onSuccess() {
      await endSession();
      showSuccess(t('deleteAccount.deleted'));
    },
    onError() {
      setIsConfirming(false);
      planQuery.refetch();
    },
  });

  return (
    <Screen
      title={t('deleteAccount.title')}
      isScrollable
      onRefresh={planQuery.refetch}
      footer={
        planQuery.data?.blockers.length === 0 && (
          <Button
            label={t('deleteAccount.submit')}
            variant="danger"
            icon="trash-can-outline"
            onPress={() => setIsConfirming(true)}
          />
        )
      }
    >
      <QueryState query={planQuery} skeleton={<ListSkeleton />}>
        {(plan) => (
          <>
            {plan.blockers.length > 0 && <DeletionBlockers blockers={plan.blockers} />}
            <DeletionEffects plan={plan} />
          </>
        )}
      </QueryState>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon="trash-can-outline"
        title={t('deleteAccount.confirmTitle')}
        message={t('deleteAccount.confirmMessage')}
        confirmLabel={t('deleteAccount.confirm')}
        isBusy={deleteMutation.isPending}
        onConfirm={() => deleteMutation.mutate()}
      >
        {planQuery.data?.retainedTenancies.length > 0 && (
          <Banner icon="home-account" message={t('deleteAccount.confirmRetained')} />
        )}
        {unsyncedCount > 0 && (
          <Banner
            tone="warning"
            icon="cloud-off-outline"
            message={t('outbox.deletedWithAccount', { count: unsyncedCount })}
          />
        )}
      </ConfirmSheet>
    </Screen>
  );
}
