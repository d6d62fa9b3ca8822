import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { listVisibleBalances } from '../../utils/balances';
import { RowGroup, SectionHeader } from '../ui';
import { BalanceBreakdownSheet } from './BalanceBreakdownSheet';
import { BalanceRow } from './BalanceRow';

export function MemberBalances({ balances }) {
  const { t } = useTranslation();
  const currentSpace = useCurrentSpace();
  const [selectedMemberId, setSelectedMemberId] = useState(null);
  const visibleBalances = listVisibleBalances(currentSpace, balances);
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
            balance={balance}
            largestMagnitudeMinor={largestMagnitudeMinor}
            onPress={() => setSelectedMemberId(balance.memberId)}
          />
        ))}
      </RowGroup>
      {selectedBalance && (
        <BalanceBreakdownSheet
          balance={selectedBalance}
          onClose={() => setSelectedMemberId(null)}
        />
      )}
    </>
  );
}
