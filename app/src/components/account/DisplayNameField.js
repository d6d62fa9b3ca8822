import { useTranslation } from 'react-i18next';

import { submitForm } from '../ui/form';
import { FormTextField } from '../ui/form/formFields';

export function DisplayNameField({ form }) {
  const { t } = useTranslation();
  return (
    <FormTextField
      form={form}
      name="displayName"
      label={t('settings.displayName')}
      icon="account-outline"
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      returnKeyType="done"
      onSubmitEditing={() => submitForm(form)}
    />
  );
}
