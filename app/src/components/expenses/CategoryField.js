import { listOfferedCategories } from '@hanjip/domain/expenseCategories';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { ChipGroup } from '../ui';
import { FormField } from '../ui/form';
import { getCategoryOptions } from './expenseCategories';

/** Lists the categories that a form in `space` offers. */
export function listCategoryOptions(t, space) {
  const categories = listOfferedCategories(space);
  return getCategoryOptions(t).filter(({ value }) => categories.includes(value));
}

export function CategoryField({ form }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  return (
    <FormField form={form} name="category">
      {({ value, onChange }) => (
        <ChipGroup
          label={t('expenses.category')}
          options={listCategoryOptions(t, space)}
          value={value}
          onChange={onChange}
        />
      )}
    </FormField>
  );
}
