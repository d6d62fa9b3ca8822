import { parseAmountInput } from '@hanjip/domain/money';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { findNetMinor } from '../../utils/balances';
import { MemberAvatar } from '../members/MemberAvatar';
import { Amount, ListRow, RowGroup, SectionHeader } from '../ui';

function NetChangeRow({ balances, memberId, changeMinor }) {
  const { t } = useTranslation();
  const { space, getMemberLabel, getMember } = useCurrentSpace();
  const { formatMoney } = useFormatters();
  const { currency } = space;
  const netMinor = findNetMinor(balances, memberId);

  return (
    <ListRow
      title={getMemberLabel(memberId)}
      titleLines={1}
      subtitle={t('payments.currentBalance', {
        amount: formatMoney(netMinor, currency, { isSigned: true }),
      })}
      leading={<MemberAvatar member={getMember(memberId)} />}
      trailing={
        <Amount amountMinor={netMinor + changeMinor} currency={currency} isSigned isColoredBySign />
      }
    />
  );
}

/** Shows what the payment in `form` leaves of the sender's and the receiver's balances. */
export function PaymentPreview({ form, balances }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const values = useStore(form.store, (state) => state.values);
  const { fromMemberId, toMemberId } = values;
  if (!fromMemberId || !toMemberId || fromMemberId === toMemberId) return null;

  const { amountMinor = 0 } = parseAmountInput(values.amountMinor, space.currency);
  return (
    <View style={styles.preview}>
      <SectionHeader title={t('payments.balancesAfter')} />
      <RowGroup variant="outlined">
        <NetChangeRow balances={balances} memberId={fromMemberId} changeMinor={amountMinor} />
        <NetChangeRow balances={balances} memberId={toMemberId} changeMinor={-amountMinor} />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.sm },
});
