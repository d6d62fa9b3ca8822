import { toExpenseInput } from '@hanjip/domain/expenses';
import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { PickerSheet } from '../../modals/PickerSheet';
import { useExpenseSuggestions } from '../../queries/expenseSuggestions';
import { isSupersededByNewcomer, toReusableSplit } from '../splits/splitDraft';
import { ChipGroup, Touchable } from '../ui';
import { FormTextField, useFormValue } from '../ui/form';
import { listCategoryOptions } from './CategoryField';
import { CategoryTile } from './CategoryTile';
import { normalizeTitle, resolveCategory } from './expenseValues';

function CategoryButton({ form }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const { titleCategories } = useExpenseSuggestions(space.id);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const category = resolveCategory(
    { category: useFormValue(form, 'category'), title: useFormValue(form, 'title') },
    { space, titleCategories },
  );

  return (
    <>
      <Touchable
        aria-label={`${t('expenses.category')}, ${t(`categories.${category}`)}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.categoryButton}
      >
        <CategoryTile category={category} />
      </Touchable>
      <PickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('expenses.category')}
        options={listCategoryOptions(t, space).map((option) => ({
          ...option,
          leading: <CategoryTile category={option.value} size={36} />,
        }))}
        value={category}
        onSelect={(selectedCategory) => form.setFieldValue('category', selectedCategory)}
      />
    </>
  );
}

/** Recent titles, while the typed title can still become one. Each brings its category and split. */
export function RecentTitles({ form }) {
  const { t } = useTranslation();
  const { space, members } = useCurrentSpace();
  const { recentExpenses } = useExpenseSuggestions(space.id);
  const findExpense = (isMatch) =>
    recentExpenses.find(({ title }) => isMatch(normalizeTitle(title)));
  const hasMatch = useStore(form.store, ({ values }) =>
    Boolean(findExpense((title) => title.startsWith(normalizeTitle(values.title)))),
  );
  const selectedId = useStore(
    form.store,
    ({ values }) => findExpense((title) => title === normalizeTitle(values.title))?.id,
  );
  if (!hasMatch) return null;

  function reuseExpense(expenseId) {
    const expense = recentExpenses.find(({ id }) => id === expenseId);
    form.setFieldValue('title', expense.title);
    const split = isSupersededByNewcomer(expense, members)
      ? null
      : toReusableSplit(toExpenseInput(expense), members);
    form.setFieldValue('suggestedSplit', split);
  }

  return (
    <ChipGroup
      label={t('expenseForm.recentTitles')}
      options={recentExpenses.map(({ id, title }) => ({
        value: id,
        label: title,
        icon: 'history',
      }))}
      value={selectedId}
      onChange={reuseExpense}
    />
  );
}

/** The title, between its category and `trailing`. */
export function ExpenseTitleField({ form, trailing, ref }) {
  const { t } = useTranslation();
  return (
    <FormTextField
      ref={ref}
      form={form}
      name="title"
      label={t('expenses.title')}
      placeholder={t('expenses.titlePlaceholder')}
      prefix={<CategoryButton form={form} />}
      suffix={trailing}
      isLabelHidden
      returnKeyType="done"
    />
  );
}

const styles = StyleSheet.create({
  categoryButton: { marginStart: -11, marginEnd: spacing.xs },
});
