import { VERIFICATION_CODE_LENGTH } from '@hanjip/domain/schemas/authSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useRequestCodeMutation } from '../../queries/auth';
import { getErrorMessage, isConnectionError } from '../../services/apiErrors';
import { showSuccess } from '../../services/feedback';
import { Banner, Button, CodeInput, FormScreen, Text } from '../ui';
import { StepIntro } from './StepIntro';
import { useCountdown } from './useCountdown';

// A new code voids the previous one, whose email may still be in transit.
const RESEND_DELAY_SECONDS = 30;

function ResendCodeButton({ purpose, email, isDelaySkipped, onRequested }) {
  const { t, i18n } = useTranslation();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const requestCodeMutation = useRequestCodeMutation(purpose);
  const isWaiting = remainingSeconds > 0 && !isDelaySkipped;

  function handleSuccess() {
    restartCountdown();
    showSuccess(t('verifyCode.resent'));
    onRequested({ isMailUnconfirmed: false });
  }

  function handleError({ isTimeout }) {
    if (!isTimeout) return;
    restartCountdown();
    onRequested({ isMailUnconfirmed: true });
  }

  return (
    <Button
      label={
        isWaiting ? t('verifyCode.resendIn', { count: remainingSeconds }) : t('verifyCode.resend')
      }
      variant="text"
      size="small"
      isDisabled={isWaiting}
      isBusy={requestCodeMutation.isPending}
      onPress={() =>
        requestCodeMutation.mutate(
          { email, language: i18n.language },
          { onSuccess: handleSuccess, onError: handleError },
        )
      }
    />
  );
}

/**
 * The screen that takes an emailed code.
 *
 * @param purpose A key of CODE_PATHS in queries/auth.js.
 * @param mutation Sends `{ email, verificationCode }`, and fails with `invalidCodeError` if it is wrong.
 * @param onRequested Receives `{ isMailUnconfirmed }` once a new code may be on its way.
 */
export function CodeStep({
  purpose,
  email,
  isMailUnconfirmed,
  mutation,
  invalidCodeError,
  submitLabel,
  onRequested,
  onBack,
}) {
  const { t } = useTranslation();
  const { isolateLeftToRight } = useFormatters();
  const [verificationCode, setVerificationCode] = useState('');
  const { error, isPending } = mutation;
  const isCodeInvalid = error?.code === invalidCodeError;
  const isUnreachable = isConnectionError(error);

  function submitCode(code) {
    mutation.mutate({ email, verificationCode: code });
  }

  function changeCode(code) {
    // An unchanged code is not sent again, because each request uses one of its five attempts.
    if (isPending || code === verificationCode) return;
    setVerificationCode(code);
    mutation.reset();
    if (code.length === VERIFICATION_CODE_LENGTH) submitCode(code);
  }

  function handleCodeRequested(outcome) {
    onRequested(outcome);
    changeCode('');
  }

  return (
    <FormScreen
      onBack={onBack}
      footer={
        <>
          {isUnreachable && <Banner tone="danger" message={getErrorMessage(error)} />}
          <Button
            label={isUnreachable ? t('common.retry') : submitLabel}
            isBusy={isPending}
            isDisabled={verificationCode.length < VERIFICATION_CODE_LENGTH || isCodeInvalid}
            onPress={() => submitCode(verificationCode)}
          />
        </>
      }
    >
      <StepIntro
        icon={isMailUnconfirmed ? 'email-alert-outline' : 'email-check-outline'}
        title={t('verifyCode.title')}
        message={t(isMailUnconfirmed ? 'verifyCode.unconfirmedMessage' : 'verifyCode.message', {
          email: isolateLeftToRight(email),
        })}
      />
      <CodeInput
        label={t('verifyCode.code')}
        length={VERIFICATION_CODE_LENGTH}
        isNumeric
        autoFocus
        value={verificationCode}
        onChangeText={changeCode}
        error={isCodeInvalid ? getErrorMessage(error) : undefined}
      />
      <View>
        <Text variant="caption" color="textSecondary" align="center">
          {t('verifyCode.spamHint')}
        </Text>
        <ResendCodeButton
          purpose={purpose}
          email={email}
          isDelaySkipped={isCodeInvalid}
          onRequested={handleCodeRequested}
        />
      </View>
    </FormScreen>
  );
}
