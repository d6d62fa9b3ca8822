import { sumIntegers } from '@hanjip/domain/splits';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useDepositsQuery } from '../../queries/deposits';
import { ListSkeleton } from '../skeletons';
import { EmptyState, List, QueryState, SummaryCard } from '../ui';
import { DepositCard } from './DepositCard';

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
export function DepositList() {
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
              title={t('deposits.empty.title')}
              message={t('deposits.empty.message')}
              actionLabel={t('deposits.empty.action')}
              actionIcon="account-plus-outline"
              onAction={() => navigation.navigate('Members', { spaceId })}
            />
          }
        />
      )}
    </QueryState>
  );
}
