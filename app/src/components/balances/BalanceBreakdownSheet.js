import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { Sheet } from '../../modals/Sheet';
import { MemberAvatar } from '../members/MemberAvatar';
import { Amount, DetailRow, RowGroup, Text } from '../ui';

export function BalanceBreakdownSheet({ balance, onClose }) {
  const { t } = useTranslation();
  const { space, getMemberLabel, getMember } = useCurrentSpace();
  const { currency, kind } = space;
  const terms = [
    { label: t('balances.paid'), amountMinor: balance.paidMinor },
    { label: t('balances.ownShares'), amountMinor: -balance.shareMinor },
    { label: t('balances.sent'), amountMinor: balance.sentMinor },
    { label: t('balances.received'), amountMinor: -balance.receivedMinor },
  ];

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={getMemberLabel(balance.memberId)}
      subtitle={t('balances.breakdown')}
      headerAction={<MemberAvatar member={getMember(balance.memberId)} size={48} />}
    >
      <RowGroup variant="outlined">
        {terms.map(({ label, amountMinor }) => (
          <DetailRow
            key={label}
            label={label}
            value={<Amount amountMinor={amountMinor} currency={currency} isSigned />}
          />
        ))}
        <DetailRow
          label={t('balances.net')}
          value={
            <Amount
              amountMinor={balance.netMinor}
              currency={currency}
              variant="title"
              isSigned
              isColoredBySign
            />
          }
          isEmphasized
        />
      </RowGroup>
      {kind === 'property' && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('balances.rentExcluded')}
        </Text>
      )}
    </Sheet>
  );
}
