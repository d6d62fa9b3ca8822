import { useTranslation } from 'react-i18next';

import { useRequestCodeMutation } from '../../queries/auth';
import { showSuccess } from '../../services/feedback';
import { Button } from '../ui';
import { useCountdown } from './useCountdown';

// A new code voids the previous one, whose email may still be in transit.
const RESEND_DELAY_SECONDS = 30;

export function ResendCodeButton({ email, isDelaySkipped, onResent }) {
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
