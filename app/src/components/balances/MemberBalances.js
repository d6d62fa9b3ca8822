import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { Sheet } from '../../modals/Sheet';
import { listVisibleBalances } from '../../utils/balances';
import { MemberAvatar } from '../members/MemberAvatar';
import {
  Amount,
  Badge,
  DetailRow,
  ListRow,
  ProgressBar,
  RowGroup,
  SectionHeader,
  Text,
} from '../ui';

// Equal for ordinary amounts, so that the bars of all rows share one scale.
const AMOUNT_COLUMN_MIN_WIDTH = 96;

function getDirectionLabel(t, netMinor, isOwn) {
  if (netMinor === 0) return t('balances.settled');
  if (netMinor > 0) return isOwn ? t('balances.getBack') : t('balances.getsBack');
  return isOwn ? t('balances.owe') : t('balances.owes');
}

/** The bar shows the net relative to `largestMagnitudeMinor`. */
function BalanceRow({ balance, largestMagnitudeMinor, onPress }) {
  const { t } = useTranslation();
  const { getMember, getMemberLabel, space, ownMember } = useCurrentSpace();
  const { memberId, netMinor } = balance;
  const member = getMember(memberId);

  return (
    <ListRow
      title={getMemberLabel(memberId)}
      titleLines={1}
      titleAccessory={member.role === 'guest' && <Badge label={t('common.guest')} />}
      leading={<MemberAvatar member={member} />}
      trailing={
        <View style={styles.amountColumn}>
          <Amount
            amountMinor={netMinor}
            currency={space.currency}
            align="end"
            isSigned
            isColoredBySign
            isAnimated
          />
          <Text variant="caption" color="textSecondary" align="end">
            {getDirectionLabel(t, netMinor, memberId === ownMember.id)}
          </Text>
        </View>
      }
      onPress={onPress}
    >
      <ProgressBar
        progress={netMinor === 0 ? 0 : Math.abs(netMinor) / largestMagnitudeMinor}
        color={netMinor > 0 ? 'positiveBar' : 'negativeBar'}
        style={styles.bar}
      />
    </ListRow>
  );
}

function BalanceBreakdownSheet({ balance, onClose }) {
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

const styles = StyleSheet.create({
  amountColumn: {
    minWidth: AMOUNT_COLUMN_MIN_WIDTH,
    maxWidth: '100%',
    alignItems: 'flex-end',
    gap: 2,
  },
  bar: { marginVertical: spacing.xs },
});
