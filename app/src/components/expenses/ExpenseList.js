import { getYear } from '@hanjip/domain/dates';
import { getSignedAmount } from '@hanjip/domain/expenses';
import { addNetEffects } from '@hanjip/domain/netEffects';
import { getSplitMode } from '@hanjip/domain/splits';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useWindowSize';
import { getDeviceDate } from '../../utils/deviceDate';
import { isUnsynced } from '../../utils/outboxEntries';
import { OutboxBadge } from '../outbox/OutboxBadge';
import { Amount, Icon, List, ListRow, QueryState, Text } from '../ui';
import { ListSkeleton } from '../ui/skeletons';
import { CategoryTile } from './CategoryTile';
import { describePayers } from './expenseLabels';

function hasAttachment({ note, photoIds, outboxEntry }) {
  return Boolean(note || photoIds?.length || outboxEntry?.photoChanges?.addedIds.length);
}

/** Who paid, and what is unusual about the expense. */
function ExpenseCaption({ expense }) {
  const { t } = useTranslation();
  const currentSpace = useCurrentSpace();
  const { formatMoney } = useFormatters();
  const { original, splitMode, recurringBillId } = expense;
  const parts = [
    describePayers(t, currentSpace, expense),
    getSplitMode(splitMode).hasPeriod && t('expenses.row.byDays'),
    original && formatMoney(original.amountMinor, original.currency),
  ];

  return (
    <View style={styles.caption}>
      {recurringBillId && <Icon name="repeat" size={13} color="textSecondary" />}
      <Text variant="small" color="textSecondary" style={styles.captionText}>
        {parts.filter(Boolean).join(' · ')}
      </Text>
      {hasAttachment(expense) && <Icon name="paperclip" size={13} color="textSecondary" />}
    </View>
  );
}

/** Says how the expense changed the user's own balance. */
function OwnEffect({ expense, currency }) {
  const { t } = useTranslation();
  const { ownMember } = useCurrentSpace();
  const { formatMoney } = useFormatters();
  const effectMinor = addNetEffects(new Map(), expense).get(ownMember.id);

  function getCaption() {
    const amount = formatMoney(Math.abs(effectMinor ?? 0), currency);
    if (effectMinor < 0) return { text: t('expenses.youOwe', { amount }), color: 'danger' };
    if (effectMinor > 0) {
      const key = expense.isRefund ? 'expenses.row.youGetBack' : 'expenses.youLent';
      return { text: t(key, { amount }), color: 'primaryDark' };
    }
    if (effectMinor === undefined) return { text: t('expenses.notInvolved') };
    const isOwnOnly = expense.shares.every(({ memberId }) => memberId === ownMember.id);
    return { text: isOwnOnly ? t('expenses.ownExpense') : t('expenses.row.even') };
  }

  const { text, color = 'textSecondary' } = getCaption();
  return (
    <Text variant="small" color={color}>
      {text}
    </Text>
  );
}

function ExpenseRow({ expense }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const lineStyle = [styles.line, isLargeText && styles.largeTextLine];
  // A pending expense keeps the currency that it was typed in.
  const { currency = space.currency, outboxEntry } = expense;
  const iconLabels = [
    expense.recurringBillId && t('expenses.recurring'),
    hasAttachment(expense) && t('expenses.row.hasAttachment'),
  ];

  return (
    <ListRow
      isDense
      date={expense.expenseDate}
      leading={<CategoryTile category={expense.category} isRefund={expense.isRefund} size={36} />}
      accessibilityHint={iconLabels.filter(Boolean).join('. ')}
      onPress={() =>
        navigation.navigate('ExpenseDetail', { spaceId: space.id, expenseId: expense.id })
      }
    >
      <View style={lineStyle}>
        <Text
          variant="bodyStrong"
          numberOfLines={2}
          style={[styles.title, isLargeText && styles.fullWidth]}
        >
          {expense.title}
        </Text>
        <Amount amountMinor={getSignedAmount(expense)} currency={currency} align="end" />
      </View>
      <View style={[lineStyle, styles.statusLine]}>
        <View style={[styles.status, isLargeText && styles.fullWidth]}>
          {isUnsynced(outboxEntry) ? (
            <OutboxBadge entry={outboxEntry} />
          ) : (
            <ExpenseCaption expense={expense} />
          )}
        </View>
        <OwnEffect expense={expense} currency={currency} />
      </View>
    </ListRow>
  );
}

/**
 * Lists `expenses`, also while `query` is loading or offline, because pending ones need no response.
 * Rows show no year, so each other year gets a heading, unless `isSingleMonth`.
 */
export function ExpenseList({ query, expenses, header, empty, isSingleMonth = false }) {
  const { t } = useTranslation();
  const { formatYear } = useFormatters();
  const currentYear = getYear(getDeviceDate());

  function getSectionTitle({ isPinned, expenseDate }) {
    if (isPinned) return t('expenses.notSynced');
    const year = getYear(expenseDate);
    return isSingleMonth || year === currentYear ? undefined : formatYear(year);
  }

  return (
    <List
      query={query}
      items={expenses}
      renderItem={(expense) => <ExpenseRow expense={expense} />}
      getSectionTitle={getSectionTitle}
      header={header}
      footer={
        <QueryState query={query} skeleton={<ListSkeleton />}>
          {() => expenses.length === 0 && empty}
        </QueryState>
      }
    />
  );
}

const styles = StyleSheet.create({
  // Each line divides its own width, so that a long caption does not narrow the title.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
  },
  title: { flexGrow: 1, flexBasis: 96 },
  largeTextLine: { justifyContent: 'flex-start' },
  fullWidth: { flexBasis: '100%' },
  statusLine: { alignItems: 'center' },
  status: { flexGrow: 1, flexShrink: 1 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  captionText: { flexShrink: 1 },
});
