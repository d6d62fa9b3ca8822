import { requestCodeSchema } from '@hanjip/domain/schemas/authSchemas';
import { useTranslation } from 'react-i18next';

import { StepIntro } from '../components/account/StepIntro';
import { Banner, Button, FormScreen } from '../components/ui';
import { submitForm, useRequestForm } from '../components/ui/form';
import { FormTextField } from '../components/ui/form/formFields';
import { SubmitButton } from '../components/ui/form/useRequestForm';
import { useRequestCodeMutation } from '../queries/auth';
import { getErrorMessage, isConnectionError } from '../services/apiErrors';

const BANNER_ERROR_CODES = ['connection_failed', 'mail_unavailable', 'rate_limited'];

export function SignInScreen({ navigation }) {
  const { t, i18n } = useTranslation();

  function openVerifyCode({ email }, { isMailUnconfirmed }) {
    if (navigation.isFocused()) navigation.navigate('VerifyCode', { email, isMailUnconfirmed });
  }

  const requestCodeMutation = useRequestCodeMutation({
    handledErrorCodes: BANNER_ERROR_CODES,
    onSuccess: (response, request) => openVerifyCode(request, { isMailUnconfirmed: false }),
    onError({ isTimeout }, request) {
      // The server answers only after the mail server has, so the email may still arrive.
      if (isTimeout) openVerifyCode(request, { isMailUnconfirmed: true });
    },
  });
  const { error, variables: lastRequest } = requestCodeMutation;
  const form = useRequestForm({
    defaultValues: { email: '' },
    schema: requestCodeSchema,
    buildRequest: ({ email }) => ({ email, language: i18n.language }),
    onSubmit: (request) => requestCodeMutation.mutateAsync(request),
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
          {isConnectionError(error) && (
            <Button
              label={t('signIn.enterCode')}
              variant="text"
              size="small"
              onPress={() => openVerifyCode(lastRequest, { isMailUnconfirmed: true })}
            />
          )}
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
