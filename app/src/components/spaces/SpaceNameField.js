import { useTranslation } from 'react-i18next';

import { FormTextField } from '../ui/form';

export function SpaceNameField({ form, kind, ...inputProps }) {
  const { t } = useTranslation();
  const appearance =
    kind === 'property'
      ? {
          icon: 'home-outline',
          label: t('spaceForm.propertyName'),
          placeholder: t('spaceForm.propertyNamePlaceholder'),
        }
      : {
          icon: 'account-group-outline',
          label: t('spaceForm.groupName'),
          placeholder: t('spaceForm.groupNamePlaceholder'),
        };
  return (
    <FormTextField
      form={form}
      name="name"
      autoCapitalize="words"
      returnKeyType="done"
      {...appearance}
      {...inputProps}
    />
  );
}
