import { useTranslation } from 'react-i18next';

import { MemberAvatar } from '../components/space/MemberAvatar';
import { Amount, DetailRow, RowGroup, Text } from '../components/ui';
import { Sheet } from './Sheet';

export function BalanceBreakdownSheet({ household, balance, onClose }) {
  const { t } = useTranslation();
  const { currency, kind } = household.space;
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
      title={household.getMemberLabel(balance.memberId)}
      subtitle={t('balances.breakdown')}
      headerAction={<MemberAvatar member={household.getMember(balance.memberId)} size={48} />}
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
