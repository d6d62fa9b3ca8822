import { useTranslation } from 'react-i18next';

import { BillRow } from '../components/bills/BillRow';
import {
  getBillSection,
  sortBillsBySection,
  summarizeBills,
} from '../components/bills/billSummaries';
import {
  EmptyState,
  FloatingButton,
  List,
  QueryState,
  Screen,
  SummaryCard,
} from '../components/ui';
import { ListSkeleton } from '../components/ui/skeletons';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useFormatters } from '../hooks/useFormatters';
import { useBillsQuery } from '../queries/bills';

function BillsSummary({ bills }) {
  const { t } = useTranslation();
  const { space, ownMember } = useCurrentSpace();
  const { formatMoney } = useFormatters();
  const { totalMinor, ownShareMinor, variableCount } = summarizeBills(bills, ownMember.id);
  if (totalMinor === 0) return null;

  const amount = formatMoney(totalMinor, space.currency);
  return (
    <SummaryCard
      label={t('bills.monthlyShare')}
      amountMinor={ownShareMinor}
      currency={space.currency}
      caption={
        variableCount > 0
          ? t('bills.fixedAndVariableTotal', { amount, count: variableCount })
          : t('bills.fixedTotal', { amount })
      }
    />
  );
}

export function BillsScreen({ navigation, route }) {
  const { spaceId } = route.params;
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const billsQuery = useBillsQuery(spaceId);
  const openNewBill = () => navigation.navigate('AddBill', { spaceId });

  return (
    <Screen
      title={t('bills.title')}
      subtitle={space.name}
      floatingButton={
        billsQuery.data?.length > 0 && (
          <FloatingButton label={t('bills.add')} onPress={openNewBill} />
        )
      }
    >
      <QueryState query={billsQuery} skeleton={<ListSkeleton hasSummary rowCount={4} />}>
        {(bills) => (
          <List
            items={sortBillsBySection(bills)}
            query={billsQuery}
            header={<BillsSummary bills={bills} />}
            getSectionTitle={(bill) => t(`bills.sections.${getBillSection(bill)}`)}
            renderItem={(bill) => (
              <BillRow
                bill={bill}
                onPress={() => navigation.navigate('BillDetail', { spaceId, billId: bill.id })}
              />
            )}
            empty={
              <EmptyState
                illustration="bills"
                title={t('bills.emptyTitle')}
                message={t('bills.emptyMessage')}
                actionLabel={t('bills.add')}
                actionIcon="plus"
                onAction={openNewBill}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
