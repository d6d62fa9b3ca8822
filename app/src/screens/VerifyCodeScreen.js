import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeStep } from '../components/account/CodeStep';
import { useCreateSessionMutation } from '../queries/auth';
import { deletePendingSignIn, savePendingSignIn } from '../services/pendingSignIn';

const INVALID_CODE_ERROR = 'invalid_verification_code';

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

export function VerifyCodeScreen({ navigation, route }) {
  const { email, retryToken, isMailUnconfirmed, recordCodeRequest } = usePendingSignIn(
    navigation,
    route.params,
  );
  const { t } = useTranslation();
  const mutation = useCreateSessionMutation(retryToken, {
    handledErrorCodes: [INVALID_CODE_ERROR, 'connection_failed'],
  });

  return (
    <CodeStep
      purpose="signIn"
      email={email}
      isMailUnconfirmed={isMailUnconfirmed}
      mutation={mutation}
      invalidCodeError={INVALID_CODE_ERROR}
      submitLabel={t('verifyCode.submit')}
      onRequested={recordCodeRequest}
      onBack={navigation.goBack}
    />
  );
}
