import { MAX_EXPENSE_TITLE_LENGTH } from '@hanjip/domain/schemas/expenseSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCategoryOptions } from '../components/expenses/expenseCategories';
import { ExpenseList } from '../components/expenses/ExpenseList';
import { useExpenseTexts } from '../components/expenses/useExpenseTexts';
import {
  ActionChips,
  Amount,
  ChipGroup,
  DetailRow,
  EmptyState,
  RowGroup,
  Screen,
  TextField,
} from '../components/ui';
import { spacing } from '../config/theme';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { useExpenseList } from '../queries/expenses';

const SEARCH_DELAY_MS = 250;

/** A chip for each part of `filter`. A press removes that part. */
function ActiveFilters({ filter, onChange }) {
  const { t } = useTranslation();
  const { getMemberLabel } = useCurrentSpace();
  const { formatDateRange } = useExpenseTexts();
  const { fromDate, toDate, category, memberId } = filter;

  function createChip(label, changes) {
    return {
      label,
      'aria-label': t('expenses.removeFilter', { filter: label }),
      trailingIcon: 'close',
      isSelected: true,
      onPress: () => onChange(changes),
    };
  }

  const chips = [
    fromDate &&
      createChip(formatDateRange(fromDate, toDate), { fromDate: undefined, toDate: undefined }),
    category && createChip(t(`categories.${category}`), { category: undefined }),
    memberId && createChip(getMemberLabel(memberId), { memberId: undefined }),
  ];
  return chips.some(Boolean) && <ActionChips actions={chips} />;
}

function ResultTotals({ totals, hasOwnShare }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  return (
    <RowGroup>
      <DetailRow
        label={t('expenses.resultCount', { count: totals.expenseCount })}
        value={<Amount amountMinor={totals.totalMinor} currency={space.currency} />}
      />
      {hasOwnShare && (
        <DetailRow
          label={t('expenses.yourShare')}
          value={<Amount amountMinor={totals.ownShareMinor} currency={space.currency} />}
        />
      )}
    </RowGroup>
  );
}

/** The route's optional `filter` has any of `fromDate` with `toDate`, `category` and `memberId`. */
export function ExpenseSearchScreen({ route }) {
  const { t } = useTranslation();
  const { space, ownMember } = useCurrentSpace();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState(route.params.filter ?? {});
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS) || undefined;
  const { query, expenses, totals, isMatch } = useExpenseList({ ...filter, search });
  const changeFilter = (changes) => setFilter({ ...filter, ...changes });

  return (
    <Screen title={t('expenses.search')} subtitle={space.name}>
      <View style={styles.filters}>
        <TextField
          label={t('expenses.search')}
          placeholder={t('expenses.searchPlaceholder')}
          icon="magnify"
          value={searchText}
          onChangeText={setSearchText}
          maxLength={MAX_EXPENSE_TITLE_LENGTH}
          returnKeyType="search"
          autoCorrect={false}
          autoFocus={!route.params.filter}
          isLabelHidden
        />
        <ActiveFilters filter={filter} onChange={changeFilter} />
        {!filter.category && (
          <ChipGroup
            variant="surface"
            label={t('expenses.category')}
            options={getCategoryOptions(t)}
            onChange={(category) => changeFilter({ category })}
          />
        )}
      </View>
      <ExpenseList
        query={query}
        expenses={expenses.filter((expense) => !expense.isPinned || isMatch(expense))}
        header={
          totals?.expenseCount > 0 && (
            <ResultTotals totals={totals} hasOwnShare={filter.memberId === ownMember.id} />
          )
        }
        empty={
          <EmptyState
            illustration="search"
            title={t('expenses.noResultsTitle')}
            message={t('expenses.noResultsMessage')}
            isCompact
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
});
