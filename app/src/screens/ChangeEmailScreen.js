import { requestCodeSchema } from '@hanjip/domain/schemas/authSchemas';
import { describeIssue } from '@hanjip/domain/schemas/commonSchemas';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeStep } from '../components/account/CodeStep';
import { EmailStep } from '../components/account/EmailStep';
import { StepIntro } from '../components/account/StepIntro';
import { Button, FormScreen } from '../components/ui';
import { useCloseScreen } from '../components/ui/form';
import { useFormatters } from '../hooks/useFormatters';
import { useProfile } from '../hooks/useProfile';
import { useSessionValue } from '../queries/deviceValues';
import { useChangeEmailMutation } from '../queries/profile';
import { getErrorMessage } from '../services/apiErrors';
import { showSuccess } from '../services/feedback';
import { isCodeExpired } from '../services/pendingSignIn';

const INVALID_CODE_ERROR = 'invalid_email_change_code';

/**
 * Returns `[change, setChange]` for the `{ email, isMailUnconfirmed }` that awaits its code. It is
 * stored, because the system can stop the app while the user reads the email. `change` is undefined
 * while it is being read, and null if none is pending.
 */
function usePendingChange() {
  const [storedText, setStoredText] = useSessionValue('pendingEmailChange');
  const [openedAt] = useState(Date.now);
  const change = storedText && JSON.parse(storedText);

  function setChange(nextChange) {
    setStoredText(JSON.stringify(nextChange && { ...nextChange, requestedAt: Date.now() }));
  }

  return [change && isCodeExpired(change, openedAt) ? null : change, setChange];
}

function createNewEmailSchema(currentEmail) {
  const issue = describeIssue('email_unchanged', 'email must differ from the current one');
  const email = requestCodeSchema.shape.email.refine((value) => value !== currentEmail, issue);
  return requestCodeSchema.extend({ email });
}

function ConfirmChangeStep({ change, onRequested, onBack }) {
  const { t } = useTranslation();
  const { email, isMailUnconfirmed } = change;
  const mutation = useChangeEmailMutation({
    handledErrorCodes: [INVALID_CODE_ERROR, 'email_taken', 'connection_failed'],
  });

  if (mutation.error?.code === 'email_taken') {
    return (
      <FormScreen
        onBack={onBack}
        footer={<Button label={t('changeEmail.useAnother')} onPress={onBack} />}
      >
        <StepIntro
          icon="email-alert-outline"
          title={t('changeEmail.takenTitle')}
          message={getErrorMessage(mutation.error)}
        />
      </FormScreen>
    );
  }

  return (
    <CodeStep
      purpose="emailChange"
      email={email}
      isMailUnconfirmed={isMailUnconfirmed}
      mutation={mutation}
      invalidCodeError={INVALID_CODE_ERROR}
      submitLabel={t('changeEmail.title')}
      onRequested={(outcome) => onRequested({ email, ...outcome })}
      onBack={onBack}
    />
  );
}

export function ChangeEmailScreen({ navigation }) {
  const { t } = useTranslation();
  const { isolateLeftToRight } = useFormatters();
  const closeScreen = useCloseScreen();
  const { email: currentEmail } = useProfile();
  const [change, setChange] = usePendingChange();
  const [abandonedEmail, setAbandonedEmail] = useState('');
  // Read from the profile, whose refetch also reveals a change whose response was lost.
  const isChanged = change?.email === currentEmail;

  const finishChange = useEffectEvent(() => {
    showSuccess(t('changeEmail.changed', { email: isolateLeftToRight(currentEmail) }));
    closeScreen();
  });
  const clearChange = useEffectEvent(() => setChange(null));

  useEffect(() => {
    if (!isChanged) return undefined;
    finishChange();
    // Cleared on unmount, so that the email step does not appear while the screen closes.
    return () => clearChange();
  }, [isChanged]);

  function abandonChange() {
    setAbandonedEmail(change.email);
    setChange(null);
  }

  if (change === undefined) return <FormScreen onBack={navigation.goBack} />;
  if (change) {
    return <ConfirmChangeStep change={change} onRequested={setChange} onBack={abandonChange} />;
  }
  return (
    <EmailStep
      purpose="emailChange"
      schema={createNewEmailSchema(currentEmail)}
      defaultEmail={abandonedEmail}
      intro={
        <StepIntro
          icon="email-edit-outline"
          title={t('changeEmail.question')}
          message={t('changeEmail.message')}
        />
      }
      label={t('changeEmail.newEmail')}
      hint={t('changeEmail.noticeHint', { email: isolateLeftToRight(currentEmail) })}
      onRequested={setChange}
      onBack={navigation.goBack}
    />
  );
}
