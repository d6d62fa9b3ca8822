import { canChangeExpense } from '@hanjip/domain/ledgerPermissions';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useRestoreExpenseMutation } from '../../queries/expenses';
import { getSettlementLabel } from '../../utils/payments';
import { Amount, Button, IconTile, ListRow } from '../ui';
import { ExpenseChanges } from './ExpenseChanges';

const APPEARANCE_BY_TYPE = {
  expense_added: { icon: 'plus', tone: 'success' },
  expense_changed: { icon: 'pencil-outline', tone: 'info' },
  expense_deleted: { icon: 'trash-can-outline', tone: 'danger', isRemoval: true },
  expense_restored: { icon: 'restore', tone: 'purple' },
  expenses_imported: { icon: 'tray-arrow-down', tone: 'teal' },
  settlement_recorded: { icon: 'cash-check', tone: 'success' },
  settlement_undone: { icon: 'undo', tone: 'warning', isRemoval: true },
};

function getTitle(t, household, { type, details }) {
  if (type === 'expenses_imported') {
    return t('activity.importedCount', { count: details.expenseCount + details.settlementCount });
  }
  return details.title ?? getSettlementLabel(t, household, details);
}

function getByline(t, household, { type, actorMemberId }, time) {
  if (actorMemberId === null) return t('activity.byRecurringBill', { time });
  if (actorMemberId === household.ownMember.id) return t(`activity.byYou.${type}`, { time });
  return t(`activity.byMember.${type}`, { name: household.getMemberName(actorMemberId), time });
}

function ActivityAmounts({ details, currency, isRemoval }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { amountMinor, previousAmountMinor = amountMinor } = details;

  return (
    <>
      <Amount
        amountMinor={amountMinor}
        currency={currency}
        color={isRemoval ? 'textSecondary' : 'text'}
        style={isRemoval && styles.struck}
      />
      {previousAmountMinor !== amountMinor && (
        <Amount
          amountMinor={previousAmountMinor}
          currency={currency}
          aria-label={t('activity.previousAmount', {
            amount: formatMoney(previousAmountMinor, currency),
          })}
          variant="caption"
          color="textSecondary"
          style={styles.struck}
        />
      )}
    </>
  );
}

function RestoreButton({ spaceId, details }) {
  const { t } = useTranslation();
  const mutation = useRestoreExpenseMutation(spaceId);
  return (
    <Button
      label={t('activity.restore')}
      aria-label={t('activity.restoreExpense', { title: details.title })}
      icon="restore"
      variant="secondary"
      size="small"
      isBusy={mutation.isPending}
      onPress={() => mutation.mutate(details.expenseId)}
      style={styles.restoreButton}
    />
  );
}

export function ActivityRow({ household, activity }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const navigation = useNavigation();
  const { space, ownMember } = household;
  const { type, details, expense } = activity;
  const { icon, tone, isRemoval } = APPEARANCE_BY_TYPE[type];
  const isRestorable =
    type === 'expense_deleted' && expense.isDeleted && canChangeExpense(ownMember, expense);

  function openExpense() {
    navigation.navigate('ExpenseDetail', { spaceId: space.id, expenseId: details.expenseId });
  }

  return (
    <ListRow
      title={getTitle(t, household, activity)}
      subtitle={getByline(t, household, activity, formatTime(activity.createdAt))}
      leading={<IconTile icon={icon} tone={tone} size={40} />}
      trailing={
        details.amountMinor && (
          <ActivityAmounts details={details} currency={space.currency} isRemoval={isRemoval} />
        )
      }
      // A screen reader cannot reach a button inside a row that is itself a button.
      onPress={expense && !isRestorable ? openExpense : undefined}
      style={styles.row}
    >
      {type === 'expense_changed' && <ExpenseChanges details={details} />}
      {isRestorable && <RestoreButton spaceId={space.id} details={details} />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  struck: { textDecorationLine: 'line-through' },
  restoreButton: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
