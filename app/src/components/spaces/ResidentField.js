import { useTranslation } from 'react-i18next';

import { Card, Checkbox } from '../ui';
import { FormField } from '../ui/form';

export function ResidentField({ form }) {
  const { t } = useTranslation();
  return (
    <FormField form={form} name="isResident">
      {({ value, onChange }) => (
        <Card variant="tinted">
          <Checkbox
            isChecked={value}
            onChange={onChange}
            label={t('spaceForm.isResident')}
            description={t('spaceForm.isResidentHint')}
          />
        </Card>
      )}
    </FormField>
  );
}
