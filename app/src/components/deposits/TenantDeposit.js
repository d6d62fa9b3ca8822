import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useDepositQuery } from '../../queries/deposits';
import {
  Button,
  Card,
  EmptyState,
  FloatingButton,
  IconTile,
  List,
  ListRow,
  QueryState,
  RowGroup,
  Screen,
  SummaryCard,
} from '../ui';
import { ListSkeleton } from '../ui/skeletons';
import { DepositEntryRow, listDepositHistory } from './DepositEntryRow';
import { DepositFigures, useDepositStatus } from './DepositFigures';
import { FutureEntryNotice } from './FutureEntryNotice';

/** Prefills a new entry with the part of the agreed deposit that is still to be paid, if any. */
function createPaymentDraft({ agreedMinor, paidMinor }) {
  return agreedMinor > paidMinor ? { type: 'paid', amountMinor: agreedMinor - paidMinor } : {};
}

function DepositOverview({ deposit, isEditable }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const navigation = useNavigation();
  const status = useDepositStatus(deposit, space.currency);
  const routeParams = { spaceId: space.id, memberId: deposit.memberId };

  return (
    <>
      <SummaryCard
        label={t('deposits.held')}
        amountMinor={deposit.heldMinor}
        currency={space.currency}
        caption={status.text}
      />
      <FutureEntryNotice deposit={deposit} />
      <Card>
        <DepositFigures deposit={deposit} currency={space.currency} />
        {isEditable && (
          <Button
            variant="neutral"
            size="small"
            icon="pencil-outline"
            label={t('deposits.changeAgreed')}
            onPress={() => navigation.navigate('TenancyForm', routeParams)}
          />
        )}
      </Card>
      <RowGroup>
        <ListRow
          title={t('moveOut.title')}
          subtitle={t('moveOut.description')}
          leading={<IconTile icon="truck-outline" tone="purple" />}
          onPress={() => navigation.navigate('MoveOut', routeParams)}
          hasChevron
        />
      </RowGroup>
    </>
  );
}

/** The whole screen for one tenant's deposit, as that tenant or the manager sees it. */
export function TenantDeposit({ memberId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ownMember, space, getMemberName } = useCurrentSpace();
  const spaceId = space.id;
  const depositQuery = useDepositQuery(spaceId, memberId);
  const isOwn = ownMember.id === memberId;
  const isEditable = ownMember.isManager && depositQuery.data?.hasLeft === false;

  function openEntryForm(entry) {
    navigation.navigate('DepositEntryForm', { spaceId, memberId, entry });
  }

  function openEntry(entry) {
    if (!entry.isRentPayment) openEntryForm(entry);
    else navigation.navigate('TenantAccount', { spaceId, memberId }, { pop: true });
  }

  return (
    <Screen
      title={isOwn ? t('deposits.ownTitle') : t('deposits.tenantTitle')}
      subtitle={isOwn ? space.name : getMemberName(memberId)}
      floatingButton={
        isEditable && (
          <FloatingButton
            label={t('deposits.addEntry')}
            onPress={() => openEntryForm(createPaymentDraft(depositQuery.data))}
          />
        )
      }
    >
      <QueryState query={depositQuery} skeleton={<ListSkeleton hasSummary />}>
        {(deposit) => (
          <List
            query={depositQuery}
            items={listDepositHistory(deposit)}
            getSectionTitle={() => t('deposits.history')}
            renderItem={(entry) => (
              <DepositEntryRow
                entry={entry}
                currency={space.currency}
                getMemberName={getMemberName}
                onPress={isEditable && !entry.deletedAt ? () => openEntry(entry) : undefined}
              />
            )}
            header={<DepositOverview deposit={deposit} isEditable={isEditable} />}
            empty={
              <EmptyState
                isCompact
                illustration="deposits"
                title={t('deposits.noEntries.title')}
                message={t(isEditable ? 'deposits.noEntries.manager' : 'deposits.noEntries.tenant')}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
