import { requestCodeSchema } from '@hanjip/domain/schemas/authSchemas';
import { useTranslation } from 'react-i18next';

import { StepIntro } from '../components/account/StepIntro';
import { Banner, FormScreen } from '../components/ui';
import { submitForm, useRequestForm } from '../components/ui/form';
import { FormTextField } from '../components/ui/form/formFields';
import { SubmitButton } from '../components/ui/form/useRequestForm';
import { useRequestCodeMutation } from '../queries/auth';
import { getErrorMessage } from '../services/apiErrors';

const BANNER_ERROR_CODES = ['connection_failed', 'mail_unavailable', 'rate_limited'];

export function SignInScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const { mutateAsync: requestCode, error } = useRequestCodeMutation({
    handledErrorCodes: BANNER_ERROR_CODES,
  });
  const form = useRequestForm({
    defaultValues: { email: '' },
    schema: requestCodeSchema,
    buildRequest: ({ email }) => ({ email, language: i18n.language }),
    async onSubmit(request) {
      await requestCode(request);
      if (navigation.isFocused()) navigation.navigate('VerifyCode', { email: request.email });
    },
  });

  return (
    <FormScreen
      onBack={navigation.goBack}
      footer={
        <>
          {BANNER_ERROR_CODES.includes(error?.code) && (
            <Banner tone="danger" message={getErrorMessage(error)} />
          )}
          <SubmitButton form={form} label={t('signIn.sendCode')} />
        </>
      }
    >
      <StepIntro icon="email-outline" title={t('signIn.title')} message={t('signIn.message')} />
      <FormTextField
        form={form}
        name="email"
        label={t('signIn.email')}
        placeholder={t('signIn.emailPlaceholder')}
        isLeftToRight
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submitForm(form)}
      />
    </FormScreen>
  );
}
