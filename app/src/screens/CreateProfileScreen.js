import { profileSchema } from '@hanjip/domain/schemas/profileSchemas';
import { useTranslation } from 'react-i18next';

import { DisplayNameField, LanguageGrid } from '../components/account/profileFields';
import { StepIntro } from '../components/account/StepIntro';
import { Field, FormScreen } from '../components/ui';
import { useRequestForm } from '../components/ui/form';
import { SubmitButton } from '../components/ui/form/useRequestForm';
import { useCreateProfileMutation } from '../queries/profile';
import { pickAccountLanguage } from '../services/language';
import { signOut } from '../services/session';

export function CreateProfileScreen() {
  const { t, i18n } = useTranslation();
  const createProfileMutation = useCreateProfileMutation();
  const form = useRequestForm({
    defaultValues: { displayName: '' },
    schema: profileSchema,
    buildRequest: ({ displayName }) => ({ displayName, language: i18n.language }),
    onSubmit: (request) => createProfileMutation.mutateAsync(request),
  });

  return (
    <FormScreen
      onClose={signOut}
      footer={<SubmitButton form={form} label={t('createProfile.submit')} />}
    >
      <StepIntro
        icon="hand-wave-outline"
        title={t('createProfile.title')}
        message={t('createProfile.message')}
      />
      <DisplayNameField form={form} />
      <Field label={t('settings.language')}>
        <LanguageGrid
          label={t('settings.language')}
          value={i18n.language}
          onChange={pickAccountLanguage}
        />
      </Field>
    </FormScreen>
  );
}
