import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../ui';
import { FormField } from '../ui/form';
import { getCategoryOptions } from './expenseCategories';

export function CategoryField({ form }) {
  const { t } = useTranslation();
  return (
    <FormField form={form} name="category">
      {({ value, onChange }) => (
        <ChipGroup
          label={t('expenses.category')}
          options={getCategoryOptions(t)}
          value={value}
          onChange={onChange}
        />
      )}
    </FormField>
  );
}
