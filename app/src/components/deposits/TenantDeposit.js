import { getHeldChangeMinor } from '@hanjip/domain/deposits';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { useDepositQuery } from '../../queries/deposits';
import {
  Amount,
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
  Text,
} from '../ui';
import { ListSkeleton } from '../ui/skeletons';
import { DepositFigures } from './DepositFigures';
import { useDepositStatus } from './useDepositStatus';

const ICON_TILES_BY_TYPE = {
  paid: { icon: 'cash-plus', tone: 'success' },
  deduction: { icon: 'cash-minus', tone: 'orange' },
  refund: { icon: 'cash-refund', tone: 'info' },
};

function DepositEntryRow({ entry, currency, onPress }) {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  return (
    <ListRow
      title={t(`deposits.types.${entry.type}`)}
      subtitle={formatFullDate(entry.date)}
      leading={<IconTile {...ICON_TILES_BY_TYPE[entry.type]} />}
      trailing={
        <Amount
          amountMinor={getHeldChangeMinor(entry)}
          currency={currency}
          color={entry.type === 'paid' ? 'primaryDark' : 'text'}
          isSigned
        />
      }
      onPress={onPress}
    >
      {entry.note !== '' && <Text variant="caption">{entry.note}</Text>}
    </ListRow>
  );
}

/** Prefills a new entry with the part of the agreed deposit that is still to be paid, if any. */
function createPaymentDraft({ agreedMinor, paidMinor }) {
  return agreedMinor > paidMinor ? { type: 'paid', amountMinor: agreedMinor - paidMinor } : {};
}

function DepositOverview({ deposit, space, isEditable }) {
  const { t } = useTranslation();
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
export function TenantDeposit({ spaceId, memberId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ownMember, space, getMemberName } = useCurrentSpace();
  const depositQuery = useDepositQuery(spaceId, memberId);
  const isOwn = ownMember.id === memberId;
  const isEditable = ownMember.isManager && depositQuery.data?.hasLeft === false;

  function openEntryForm(entry) {
    navigation.navigate('DepositEntryForm', { spaceId, memberId, entry });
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
            items={deposit.entries}
            getSectionTitle={() => t('deposits.history')}
            renderItem={(entry) => (
              <DepositEntryRow
                entry={entry}
                currency={space.currency}
                onPress={isEditable ? () => openEntryForm(entry) : undefined}
              />
            )}
            header={<DepositOverview deposit={deposit} space={space} isEditable={isEditable} />}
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
