import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { Button, DetailRow, RowGroup } from '../ui';
import { StatementCard } from './StatementCard';

function DepositBreakdown({ deposit, currency }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const deductions = deposit.entries.filter((entry) => entry.type === 'deduction');
  return (
    <RowGroup variant="outlined">
      <DetailRow label={t('deposits.paid')} value={formatMoney(deposit.paidMinor, currency)} />
      {deductions.map(({ id, note, amountMinor }) => (
        <DetailRow key={id} label={note} value={formatMoney(-amountMinor, currency)} />
      ))}
      {deposit.refundedMinor > 0 && (
        <DetailRow
          label={t('deposits.refunded')}
          value={formatMoney(-deposit.refundedMinor, currency)}
        />
      )}
    </RowGroup>
  );
}

function DepositActions({ deposit: { memberId, heldMinor } }) {
  const { t } = useTranslation();
  const { space, ownMember } = useCurrentSpace();
  const navigation = useNavigation();
  const spaceId = space.id;

  function openEntryForm(entry) {
    navigation.navigate('DepositEntryForm', { spaceId, memberId, entry });
  }

  if (!ownMember.isManager) {
    return (
      <Button
        variant="secondary"
        size="small"
        label={t('moveOut.deposit.view')}
        onPress={() => navigation.navigate('DepositDetail', { spaceId, memberId }, { pop: true })}
      />
    );
  }
  return (
    <View style={styles.actions}>
      <Button
        variant="neutral"
        size="small"
        label={t('moveOut.deposit.deduct')}
        onPress={() => openEntryForm({ type: 'deduction' })}
        style={styles.action}
      />
      <Button
        variant="secondary"
        size="small"
        label={t('moveOut.deposit.refund')}
        onPress={() => openEntryForm({ type: 'refund', amountMinor: heldMinor })}
        style={styles.action}
      />
    </View>
  );
}

export function HeldDepositCard({ statement: { deposit } }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const { currency } = space;
  const isHeld = deposit.heldMinor > 0;

  return (
    <StatementCard
      icon="safe-square-outline"
      tone="info"
      title={t('moveOut.deposit.title')}
      subtitle={isHeld ? t('moveOut.deposit.toReturn') : t('moveOut.deposit.cleared')}
      amountMinor={deposit.heldMinor}
      currency={currency}
    >
      {deposit.paidMinor > 0 && <DepositBreakdown deposit={deposit} currency={currency} />}
      {isHeld && <DepositActions deposit={deposit} />}
    </StatementCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
