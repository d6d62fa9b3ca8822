import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateProfileMutation } from '../queries/profile';
import { useIsOnline } from './useIsOnline';
import { useProfile } from './useProfile';

/**
 * A language change applies on the device at once, also offline. This saves it to the profile, whose
 * language the server uses for notifications, as soon as there is a connection.
 */
export function useLanguageSync() {
  const { language } = useTranslation().i18n;
  const profileLanguage = useProfile()?.language;
  const isOnline = useIsOnline();
  const { mutate: updateProfile } = useUpdateProfileMutation({
    handledErrorCodes: ['connection_failed'],
  });

  useEffect(() => {
    if (isOnline && profileLanguage && profileLanguage !== language) updateProfile({ language });
  }, [isOnline, language, profileLanguage, updateProfile]);
}
