import { VERIFICATION_CODE_LENGTH } from '@hanjip/domain/schemas/authSchemas';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StepIntro } from '../components/account/StepIntro';
import { Banner, Button, CodeInput, FormScreen, Text } from '../components/ui';
import { useFormatters } from '../hooks/useFormatters';
import { useCreateSessionMutation, useRequestCodeMutation } from '../queries/auth';
import { getErrorMessage, isConnectionError } from '../services/apiErrors';
import { showSuccess } from '../services/feedback';
import { deletePendingSignIn, savePendingSignIn } from '../services/pendingSignIn';

const INVALID_CODE_ERROR = 'invalid_verification_code';

// A new code voids the previous one, whose email may still be in transit.
const RESEND_DELAY_SECONDS = 30;

const MILLISECONDS_PER_SECOND = 1000;

/** Counts down from `durationSeconds` to 0, starting on mount. */
export function useCountdown(durationSeconds) {
  const [startTime, setStartTime] = useState(Date.now);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const remainingSeconds = Math.max(durationSeconds - elapsedSeconds, 0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    // Timers are suspended in the background, so each tick reads the clock instead of counting.
    const intervalId = setInterval(() => {
      setElapsedSeconds(Math.round((Date.now() - startTime) / MILLISECONDS_PER_SECOND));
    }, MILLISECONDS_PER_SECOND);
    return () => clearInterval(intervalId);
  }, [isRunning, startTime]);

  function restartCountdown() {
    setStartTime(Date.now());
    setElapsedSeconds(0);
  }

  return { remainingSeconds, restartCountdown };
}

/** Keeps the sign-in on the device until it succeeds or the user goes back. */
function usePendingSignIn(navigation, routeParams) {
  // The params of a resumed sign-in contain its earlier retryToken and requestedAt.
  const [pendingSignIn, setPendingSignIn] = useState(() => ({
    retryToken: randomUUID(),
    requestedAt: Date.now(),
    ...routeParams,
  }));

  useEffect(() => {
    savePendingSignIn(pendingSignIn);
  }, [pendingSignIn]);

  useEffect(() => navigation.addListener('beforeRemove', deletePendingSignIn), [navigation]);

  function recordCodeRequest({ isMailUnconfirmed }) {
    setPendingSignIn({ ...pendingSignIn, requestedAt: Date.now(), isMailUnconfirmed });
  }

  return { ...pendingSignIn, recordCodeRequest };
}

function ResendCodeButton({ email, isDelaySkipped, onRequested }) {
  const { t, i18n } = useTranslation();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const requestCodeMutation = useRequestCodeMutation();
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

export function VerifyCodeScreen({ navigation, route }) {
  const { email, retryToken, isMailUnconfirmed, recordCodeRequest } = usePendingSignIn(
    navigation,
    route.params,
  );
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
    sessionMutation.mutate({ email, verificationCode: code, retryToken });
  }

  function changeCode(code) {
    // An unchanged code is not sent again, because each request uses one of its five attempts.
    if (isPending || code === verificationCode) return;
    setVerificationCode(code);
    sessionMutation.reset();
    if (code.length === VERIFICATION_CODE_LENGTH) submitCode(code);
  }

  function handleCodeRequested(outcome) {
    recordCodeRequest(outcome);
    changeCode('');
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
          email={email}
          isDelaySkipped={isCodeInvalid}
          onRequested={handleCodeRequested}
        />
      </View>
    </FormScreen>
  );
}
