import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BalanceBreakdownSheet } from '../../modals/BalanceBreakdownSheet';
import { listVisibleBalances } from '../../utils/balances';
import { RowGroup, SectionHeader } from '../ui';
import { BalanceRow } from './BalanceRow';

export function MemberBalances({ household, balances }) {
  const { t } = useTranslation();
  const [selectedMemberId, setSelectedMemberId] = useState(null);
  const visibleBalances = listVisibleBalances(household, balances);
  if (visibleBalances.length === 0) return null;

  const largestMagnitudeMinor = Math.max(...balances.map(({ netMinor }) => Math.abs(netMinor)));
  const selectedBalance = balances.find(({ memberId }) => memberId === selectedMemberId);

  return (
    <>
      <SectionHeader title={t('balances.everyone')} />
      <RowGroup>
        {visibleBalances.map((balance) => (
          <BalanceRow
            key={balance.memberId}
            household={household}
            balance={balance}
            largestMagnitudeMinor={largestMagnitudeMinor}
            onPress={() => setSelectedMemberId(balance.memberId)}
          />
        ))}
      </RowGroup>
      {selectedBalance && (
        <BalanceBreakdownSheet
          household={household}
          balance={selectedBalance}
          onClose={() => setSelectedMemberId(null)}
        />
      )}
    </>
  );
}
