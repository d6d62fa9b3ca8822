import { addNetEffects } from '@hanjip/domain/netEffects';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { isUnsynced } from '../../utils/outboxEntries';
import { OutboxBadge } from '../outbox/OutboxBadge';
import { Amount, Icon, ListRow, Text } from '../ui';
import { CategoryTile } from './CategoryTile';
import { getPayerLabel } from './expenseLabels';

/** Says how the expense changed the user's own balance. */
function OwnEffect({ expense }) {
  const { t } = useTranslation();
  const { ownMember, space } = useCurrentSpace();
  const { formatMoney } = useFormatters();
  const isPayer = expense.payerMemberId === ownMember.id;
  const effectMinor = addNetEffects(new Map(), expense).get(ownMember.id) ?? 0;
  const amount = formatMoney(Math.abs(effectMinor), expense.currency ?? space.currency);

  function getCaption() {
    if (effectMinor > 0) return { text: t('expenses.youLent', { amount }), color: 'primaryDark' };
    if (effectMinor < 0) return { text: t('expenses.youOwe', { amount }), color: 'danger' };
    const text = isPayer ? t('expenses.ownExpense') : t('expenses.notInvolved');
    return { text, color: 'textSecondary' };
  }

  const { text, color } = getCaption();
  return (
    <Text variant="small" color={color} align="end">
      {text}
    </Text>
  );
}

function ExpenseStatus({ expense }) {
  const { t } = useTranslation();
  const currentSpace = useCurrentSpace();
  if (isUnsynced(expense.outboxEntry)) {
    return (
      <View style={styles.status}>
        <OutboxBadge entry={expense.outboxEntry} />
      </View>
    );
  }
  return (
    <View style={styles.status}>
      {expense.recurringBillId && <Icon name="repeat" size={14} color="textSecondary" />}
      <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.payer}>
        {getPayerLabel(t, currentSpace, expense.payerMemberId)}
      </Text>
    </View>
  );
}

export function ExpenseRow({ expense }) {
  const { space } = useCurrentSpace();
  const navigation = useNavigation();
  return (
    <ListRow
      title={expense.title}
      subtitle={<ExpenseStatus expense={expense} />}
      leading={<CategoryTile category={expense.category} />}
      trailing={
        <View style={styles.amounts}>
          <Amount
            amountMinor={expense.amountMinor}
            currency={expense.currency ?? space.currency}
            align="end"
          />
          <OwnEffect expense={expense} />
        </View>
      }
      onPress={() =>
        navigation.navigate('ExpenseDetail', { spaceId: space.id, expenseId: expense.id })
      }
    />
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  payer: { flexShrink: 1 },
  amounts: { flexShrink: 1, alignItems: 'flex-end' },
});
