import { useTranslation } from 'react-i18next';

import { EmailStep } from '../components/account/EmailStep';
import { StepIntro } from '../components/account/StepIntro';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();

  function openVerifyCode(codeRequest) {
    if (navigation.isFocused()) navigation.navigate('VerifyCode', codeRequest);
  }

  return (
    <EmailStep
      purpose="signIn"
      intro={
        <StepIntro icon="email-outline" title={t('signIn.title')} message={t('signIn.message')} />
      }
      label={t('signIn.email')}
      onRequested={openVerifyCode}
      onBack={navigation.goBack}
    />
  );
}
