import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { UnbilledBills } from '../components/bills/UnbilledBills';
import { HeldDepositCard } from '../components/deposits/HeldDepositCard';
import { MoveOutSummary } from '../components/deposits/MoveOutSummary';
import { StatementCard } from '../components/deposits/StatementCard';
import { ChargeStatusBadge } from '../components/rent/ChargeStatusBadge';
import { Button, ListRow, QueryState, RowGroup, Screen } from '../components/ui';
import { ListSkeleton } from '../components/ui/skeletons';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useFormatters } from '../hooks/useFormatters';
import { useMoveOutQuery } from '../queries/moveOut';

function UnpaidRentCard({ statement }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const navigation = useNavigation();
  const { formatMoney, formatPeriod } = useFormatters();
  const count = statement.unpaidCharges.length;

  return (
    <StatementCard
      icon="home-clock-outline"
      tone="danger"
      title={t('moveOut.rent.title')}
      subtitle={count > 0 ? t('moveOut.rent.monthCount', { count }) : t('moveOut.rent.cleared')}
      amountMinor={statement.unpaidRentMinor}
      currency={space.currency}
    >
      {count > 0 && (
        <RowGroup variant="outlined">
          {statement.unpaidCharges.map((charge) => (
            <ListRow
              key={charge.id}
              title={formatPeriod(charge.period)}
              subtitle={formatMoney(charge.amountMinor, space.currency)}
              titleAccessory={<ChargeStatusBadge charge={charge} />}
              onPress={() =>
                navigation.navigate('ChargeDetail', { spaceId: space.id, chargeId: charge.id })
              }
              hasChevron
            />
          ))}
        </RowGroup>
      )}
    </StatementCard>
  );
}

function getSubtitleKey({ netMinor, isOwn }) {
  if (netMinor === 0) return 'moveOut.balance.cleared';
  if (netMinor > 0) return isOwn ? 'moveOut.balance.ownGetsBack' : 'moveOut.balance.getsBack';
  return isOwn ? 'moveOut.balance.ownOwes' : 'moveOut.balance.owes';
}

function HousemateBalanceCard({ statement: { memberId, netMinor } }) {
  const { t } = useTranslation();
  const { space, ownMember, getMemberName } = useCurrentSpace();
  const navigation = useNavigation();
  const subtitleKey = getSubtitleKey({ netMinor, isOwn: ownMember.id === memberId });

  return (
    <StatementCard
      icon="scale-balance"
      tone="warning"
      title={t('moveOut.balance.title')}
      subtitle={t(subtitleKey, { name: getMemberName(memberId) })}
      amountMinor={Math.abs(netMinor)}
      currency={space.currency}
    >
      {netMinor !== 0 && (
        <Button
          variant="secondary"
          size="small"
          label={t('moveOut.balance.settle')}
          onPress={() => navigation.push('Space', { spaceId: space.id, screen: 'Balances' })}
        />
      )}
    </StatementCard>
  );
}

export function MoveOutScreen({ route }) {
  const { t } = useTranslation();
  const { spaceId, memberId } = route.params;
  const { getMemberName } = useCurrentSpace();
  const statementQuery = useMoveOutQuery(spaceId, memberId);

  return (
    <Screen
      title={t('moveOut.title')}
      subtitle={getMemberName(memberId)}
      isScrollable
      onRefresh={statementQuery.refetch}
    >
      <QueryState query={statementQuery} skeleton={<ListSkeleton hasSummary />}>
        {(statement) => (
          <>
            <MoveOutSummary statement={statement} />
            <UnpaidRentCard statement={statement} />
            <HeldDepositCard statement={statement} />
            <HousemateBalanceCard statement={statement} />
            <UnbilledBills unbilledBills={statement.unbilledBills} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
