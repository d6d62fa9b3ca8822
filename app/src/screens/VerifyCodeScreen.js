import { VERIFICATION_CODE_LENGTH } from '@hanjip/domain/schemas/authSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StepIntro } from '../components/account/StepIntro';
import { useCountdown } from '../components/account/useCountdown';
import { Banner, Button, CodeInput, FormScreen, Text } from '../components/ui';
import { useFormatters } from '../hooks/useFormatters';
import { useCreateSessionMutation, useRequestCodeMutation } from '../queries/auth';
import { getErrorMessage, isConnectionError } from '../services/apiErrors';
import { showSuccess } from '../services/feedback';

const INVALID_CODE_ERROR = 'invalid_verification_code';

// A new code voids the previous one, whose email may still be in transit.
const RESEND_DELAY_SECONDS = 30;

function ResendCodeButton({ email, isDelaySkipped, onResent }) {
  const { t, i18n } = useTranslation();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const requestCodeMutation = useRequestCodeMutation();
  const isWaiting = remainingSeconds > 0 && !isDelaySkipped;

  function handleSuccess() {
    restartCountdown();
    showSuccess(t('verifyCode.resent'));
    onResent();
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
        requestCodeMutation.mutate({ email, language: i18n.language }, { onSuccess: handleSuccess })
      }
    />
  );
}

export function VerifyCodeScreen({ navigation, route }) {
  const { email } = route.params;
  const { t } = useTranslation();
  const { isolateLeftToRight } = useFormatters();
  const [verificationCode, setVerificationCode] = useState('');
  const sessionMutation = useCreateSessionMutation({
    handledErrorCodes: [INVALID_CODE_ERROR, 'connection_failed'],
  });
  const { error, isPending } = sessionMutation;
  const isCodeInvalid = error?.code === INVALID_CODE_ERROR;
  const isUnreachable = isConnectionError(error);

  function submitCode(code) {
    sessionMutation.mutate({ email, verificationCode: code });
  }

  function changeCode(code) {
    // An unchanged code is not sent again, because each request uses one of its five attempts.
    if (isPending || code === verificationCode) return;
    setVerificationCode(code);
    sessionMutation.reset();
    if (code.length === VERIFICATION_CODE_LENGTH) submitCode(code);
  }

  return (
    <FormScreen
      onBack={navigation.goBack}
      footer={
        <>
          {isUnreachable && <Banner tone="danger" message={getErrorMessage(error)} />}
          <Button
            label={isUnreachable ? t('common.retry') : t('verifyCode.submit')}
            isBusy={isPending}
            isDisabled={verificationCode.length < VERIFICATION_CODE_LENGTH || isCodeInvalid}
            onPress={() => submitCode(verificationCode)}
          />
        </>
      }
    >
      <StepIntro
        icon="email-check-outline"
        title={t('verifyCode.title')}
        message={t('verifyCode.message', { email: isolateLeftToRight(email) })}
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
          email={email}
          isDelaySkipped={isCodeInvalid}
          onResent={() => changeCode('')}
        />
      </View>
    </FormScreen>
  );
}
