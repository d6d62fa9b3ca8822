import { parseAmountInput } from '@hanjip/domain/money';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { findNetMinor } from '../../utils/balances';
import { MemberAvatar } from '../space/MemberAvatar';
import { Amount, ListRow, RowGroup, SectionHeader } from '../ui';

function NetChangeRow({ household, balances, memberId, changeMinor }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { currency } = household.space;
  const netMinor = findNetMinor(balances, memberId);

  return (
    <ListRow
      title={household.getMemberLabel(memberId)}
      titleLines={1}
      subtitle={t('payments.currentBalance', {
        amount: formatMoney(netMinor, currency, { isSigned: true }),
      })}
      leading={<MemberAvatar member={household.getMember(memberId)} />}
      trailing={
        <Amount amountMinor={netMinor + changeMinor} currency={currency} isSigned isColoredBySign />
      }
    />
  );
}

/** Shows what the payment in `form` leaves of the sender's and the receiver's balances. */
export function PaymentPreview({ form, household, balances }) {
  const { t } = useTranslation();
  const values = useStore(form.store, (state) => state.values);
  const { fromMemberId, toMemberId } = values;
  if (!fromMemberId || !toMemberId || fromMemberId === toMemberId) return null;

  const { amountMinor = 0 } = parseAmountInput(values.amountMinor, household.space.currency);
  const rowProps = { household, balances };
  return (
    <View style={styles.preview}>
      <SectionHeader title={t('payments.balancesAfter')} />
      <RowGroup variant="outlined">
        <NetChangeRow {...rowProps} memberId={fromMemberId} changeMinor={amountMinor} />
        <NetChangeRow {...rowProps} memberId={toMemberId} changeMinor={-amountMinor} />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.sm },
});
