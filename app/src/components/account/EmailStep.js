import { requestCodeSchema } from '@hanjip/domain/schemas/authSchemas';
import { useTranslation } from 'react-i18next';

import { useRequestCodeMutation } from '../../queries/auth';
import { getErrorMessage, isConnectionError } from '../../services/apiErrors';
import { Banner, Button, FormScreen } from '../ui';
import { SubmitButton, submitForm, useRequestForm } from '../ui/form';
import { FormTextField } from '../ui/form/formFields';

const BANNER_ERROR_CODES = ['connection_failed', 'mail_unavailable', 'rate_limited'];

/**
 * The screen that asks for an email and requests its code.
 *
 * @param purpose A key of CODE_PATHS in queries/auth.js.
 * @param onRequested Receives `{ email, isMailUnconfirmed }` once a code may be on its way.
 */
export function EmailStep({
  purpose,
  schema = requestCodeSchema,
  defaultEmail = '',
  intro,
  label,
  hint,
  onRequested,
  onBack,
}) {
  const { t, i18n } = useTranslation();
  const requestCodeMutation = useRequestCodeMutation(purpose, {
    handledErrorCodes: BANNER_ERROR_CODES,
    onSuccess: (response, { email }) => onRequested({ email, isMailUnconfirmed: false }),
    onError({ isTimeout }, { email }) {
      // The server answers only after the mail server has, so the email may still arrive.
      if (isTimeout) onRequested({ email, isMailUnconfirmed: true });
    },
  });
  const { error, variables: lastRequest } = requestCodeMutation;
  const form = useRequestForm({
    defaultValues: { email: defaultEmail },
    schema,
    buildRequest: ({ email }) => ({ email, language: i18n.language }),
    onSubmit: (request) => requestCodeMutation.mutateAsync(request),
  });

  return (
    <FormScreen
      onBack={onBack}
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
              onPress={() => onRequested({ email: lastRequest.email, isMailUnconfirmed: true })}
            />
          )}
        </>
      }
    >
      {intro}
      <FormTextField
        form={form}
        name="email"
        label={label}
        hint={hint}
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
