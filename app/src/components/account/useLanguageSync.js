import { useEffect } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useUpdateProfileMutation } from '../../queries/profile';
import { clearUnsentLanguage, useUnsentLanguageStore } from '../../services/language';

/** Saves a picked language to the profile, which pushes use, as soon as there is a connection. */
export function useLanguageSync() {
  const language = useUnsentLanguageStore((state) => state.language);
  const isOnline = useIsOnline();
  const { mutate: updateProfile } = useUpdateProfileMutation({
    handledErrorCodes: ['connection_failed'],
  });

  useEffect(() => {
    if (!isOnline || !language) return;
    updateProfile(
      { language },
      {
        onSuccess() {
          const isLatestPick = useUnsentLanguageStore.getState().language === language;
          if (isLatestPick) clearUnsentLanguage();
        },
      },
    );
  }, [isOnline, language, updateProfile]);
}
