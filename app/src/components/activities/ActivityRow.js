import { canChangeExpense } from '@hanjip/domain/ledgerPermissions';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { useRestoreExpenseMutation } from '../../queries/expenses';
import { getSettlementLabel } from '../settlements/settlementLabels';
import { Amount, Badge, Button, IconTile, Text, Touchable } from '../ui';

const APPEARANCE_BY_TYPE = {
  expense_added: { icon: 'plus', tone: 'success' },
  expense_changed: { icon: 'pencil-outline', tone: 'info' },
  expense_deleted: { icon: 'trash-can-outline', tone: 'danger', isRemoval: true },
  expense_restored: { icon: 'restore', tone: 'purple' },
  expenses_imported: { icon: 'tray-arrow-down', tone: 'teal' },
  settlement_recorded: { icon: 'cash-check', tone: 'success' },
  settlement_undone: { icon: 'undo', tone: 'warning', isRemoval: true },
};

/** Lists what an edit changed, with the previous amount and title. */
function ExpenseChanges({ details, currency }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const hasChanged = (field) => details.changedFields.includes(field);
  // Shares always follow a new amount, so they alone do not mean a new split.
  const hasNewSplit =
    hasChanged('splitMode') || (hasChanged('shares') && !hasChanged('amountMinor'));
  const previousAmount = formatMoney(details.previousAmountMinor, currency);
  const labels = [
    hasChanged('amountMinor') && t('activity.previousAmount', { amount: previousAmount }),
    hasChanged('expenseDate') && t('activity.newDate'),
    hasChanged('category') && t('activity.newCategory'),
    hasChanged('payerMemberId') && t('activity.newPayer'),
    hasNewSplit && t('activity.newSplit'),
  ].filter(Boolean);

  return (
    <>
      {details.previousTitle !== details.title && (
        <Text variant="caption" color="textSecondary">
          {t('activity.previousTitle', { title: details.previousTitle })}
        </Text>
      )}
      {labels.length > 0 && (
        <View style={styles.badges}>
          {labels.map((label) => (
            <Badge key={label} label={label} tone="info" />
          ))}
        </View>
      )}
    </>
  );
}

function getTitle(t, currentSpace, { type, details }) {
  if (type === 'expenses_imported') {
    return t('activity.importedCount', { count: details.expenseCount + details.settlementCount });
  }
  return details.title ?? getSettlementLabel(t, currentSpace, details);
}

function getByline(t, currentSpace, { type, actorMemberId }, time) {
  if (actorMemberId === null) return t('activity.byRecurringBill', { time });
  if (actorMemberId === currentSpace.ownMember.id) return t(`activity.byYou.${type}`, { time });
  return t(`activity.byMember.${type}`, { name: currentSpace.getMemberName(actorMemberId), time });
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

export function ActivityRow({ activity }) {
  const { t } = useTranslation();
  const currentSpace = useCurrentSpace();
  const { formatTime } = useFormatters();
  const navigation = useNavigation();
  const { space, ownMember } = currentSpace;
  const { type, details, expense } = activity;
  const { icon, tone, isRemoval } = APPEARANCE_BY_TYPE[type];
  const isRestorable =
    type === 'expense_deleted' && expense.isDeleted && canChangeExpense(ownMember, expense);

  function openExpense() {
    navigation.navigate('ExpenseDetail', { spaceId: space.id, expenseId: details.expenseId });
  }

  // A screen reader cannot reach a button inside a row that is itself a button.
  const onPress = expense && !isRestorable ? openExpense : undefined;
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={styles.row}>
      <IconTile icon={icon} tone={tone} size={40} />
      <View style={styles.body}>
        <View style={styles.titleLine}>
          <Text variant="bodyStrong" numberOfLines={3} style={styles.title}>
            {getTitle(t, currentSpace, activity)}
          </Text>
          {details.amountMinor !== undefined && (
            <Amount
              amountMinor={details.amountMinor}
              currency={space.currency}
              color={isRemoval ? 'textSecondary' : 'text'}
              style={isRemoval && styles.strikethrough}
            />
          )}
        </View>
        <Text variant="caption" color="textSecondary">
          {getByline(t, currentSpace, activity, formatTime(activity.createdAt))}
        </Text>
        {type === 'expense_changed' && (
          <ExpenseChanges details={details} currency={space.currency} />
        )}
        {isRestorable && <RestoreButton spaceId={space.id} details={details} />}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: 2 },
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  body: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  // A long amount moves below the title instead of making it narrower than this.
  title: { flexBasis: 100, flexGrow: 1 },
  strikethrough: { textDecorationLine: 'line-through' },
  restoreButton: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
