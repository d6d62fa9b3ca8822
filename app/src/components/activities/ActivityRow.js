import { getSignedAmount } from '@hanjip/domain/expenses';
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
import { EditChanges } from './EditChanges';

const APPEARANCE_BY_TYPE = {
  expense_added: { icon: 'plus', tone: 'success' },
  expense_changed: { icon: 'pencil-outline', tone: 'info' },
  expense_deleted: { icon: 'trash-can-outline', tone: 'danger', isRemoval: true },
  expense_restored: { icon: 'restore', tone: 'purple' },
  expenses_imported: { icon: 'tray-arrow-down', tone: 'teal' },
  import_undone: { icon: 'undo', tone: 'warning' },
  settlement_recorded: { icon: 'cash-check', tone: 'success' },
  settlement_undone: { icon: 'undo', tone: 'warning', isRemoval: true },
};

/** Rows from version 1.0.0 have neither the date nor the note. */
function SettlementDetails({ details: { settlementDate, note } }) {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const lines = [
    settlementDate && t('activity.paidOn', { date: formatFullDate(settlementDate) }),
    note,
  ];
  return lines.filter(Boolean).map((line, index) => (
    <Text key={index} variant="caption">
      {line}
    </Text>
  ));
}

function getTitle(t, currentSpace, { type, details }) {
  if (type === 'expenses_imported') {
    return t('activity.importedCount', { count: details.expenseCount + details.settlementCount });
  }
  return details.title ?? getSettlementLabel(t, currentSpace, details);
}

/** The API lists the undo of an import under the import's type. */
function getDisplayedType({ type, details }) {
  return details.isUndone ? 'import_undone' : type;
}

function getByline(t, currentSpace, activity, time) {
  const { actorMemberId } = activity;
  const type = getDisplayedType(activity);
  if (actorMemberId === null) return t('activity.byRecurringBill', { time });
  if (actorMemberId === currentSpace.ownMember.id) return t(`activity.byYou.${type}`, { time });
  return t(`activity.byMember.${type}`, { name: currentSpace.getMemberName(actorMemberId), time });
}

function RestoreButton({ details }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const mutation = useRestoreExpenseMutation(space.id);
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
  const { icon, tone, isRemoval } = APPEARANCE_BY_TYPE[getDisplayedType(activity)];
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
              amountMinor={getSignedAmount(details)}
              currency={space.currency}
              color={isRemoval ? 'textSecondary' : 'text'}
              style={isRemoval && styles.strikethrough}
            />
          )}
        </View>
        <Text variant="caption" color="textSecondary">
          {getByline(t, currentSpace, activity, formatTime(activity.createdAt))}
        </Text>
        {details.isRefund && <Badge tone="success" label={t('expenses.detail.refund')} />}
        {type === 'expense_changed' && <EditChanges details={details} />}
        {details.fromMemberId && <SettlementDetails details={details} />}
        {isRestorable && <RestoreButton details={details} />}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  body: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  // A long amount moves below the title instead of making it narrower than this.
  title: { flexBasis: 100, flexGrow: 1 },
  strikethrough: { textDecorationLine: 'line-through' },
  restoreButton: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
