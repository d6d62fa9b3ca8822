import { useTranslation } from 'react-i18next';

import { getCategoryOptions } from '../../config/expenseCategories';
import { FormField } from '../form';
import { ChipGroup } from '../ui';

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
