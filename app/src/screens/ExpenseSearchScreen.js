import { MAX_EXPENSE_TITLE_LENGTH } from '@hanjip/domain/schemas/expenseSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCategoryOptions } from '../components/expenses/expenseCategories';
import { ExpenseRow } from '../components/expenses/ExpenseRow';
import {
  Amount,
  ChipGroup,
  DetailRow,
  EmptyState,
  List,
  QueryState,
  RowGroup,
  Screen,
  TextField,
} from '../components/ui';
import { ListSkeleton } from '../components/ui/skeletons';
import { spacing } from '../config/theme';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useDateLabel } from '../hooks/useDateLabel';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { useOutboxEntries } from '../hooks/useOutboxEntries';
import { useExpenseSearchQuery } from '../queries/expenses';
import { toPendingResource } from '../utils/pendingLedger';

const SEARCH_DELAY_MS = 250;
const ALL_CATEGORIES = 'all';

function SearchResults({ results, query }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const getDateLabel = useDateLabel();
  const entries = useOutboxEntries(space.id);
  const expenses = results.items.map((expense) => {
    const entry = entries.find(({ id }) => id === expense.id);
    return entry ? toPendingResource(entry) : expense;
  });
  return (
    <List
      query={query}
      items={expenses}
      renderItem={(expense) => <ExpenseRow expense={expense} />}
      getSectionTitle={(expense) => getDateLabel(expense.expenseDate)}
      header={
        results.expenseCount > 0 && (
          <RowGroup>
            <DetailRow
              label={t('expenses.resultCount', { count: results.expenseCount })}
              value={<Amount amountMinor={results.totalMinor} currency={space.currency} />}
            />
          </RowGroup>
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
  );
}

export function ExpenseSearchScreen({ route }) {
  const { spaceId } = route.params;
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState(ALL_CATEGORIES);
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const { space } = useCurrentSpace();
  const searchQuery = useExpenseSearchQuery(spaceId, {
    search: search || undefined,
    category: category === ALL_CATEGORIES ? undefined : category,
  });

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
          autoFocus
          isLabelHidden
        />
        <ChipGroup
          variant="surface"
          label={t('expenses.category')}
          options={[
            { value: ALL_CATEGORIES, label: t('expenses.allCategories') },
            ...getCategoryOptions(t),
          ]}
          value={category}
          onChange={setCategory}
        />
      </View>
      <QueryState query={searchQuery} skeleton={<ListSkeleton leading="tile" />}>
        {(results) => <SearchResults results={results} query={searchQuery} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
});
