import { useEffect } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useProfileQuery, useUpdateProfileMutation } from '../../queries/profile';
import { clearUnsentLanguage, useUnsentLanguageStore } from '../../services/language';
import { saveProfile } from '../../services/session';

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

/** Applies profile changes that the account made on another device. */
export function useProfileSync() {
  const { data: profile, dataUpdatedAt } = useProfileQuery();

  // A refetch can equal the previous one and still differ from a change that was saved in between.
  useEffect(() => {
    if (profile) saveProfile(profile);
  }, [profile, dataUpdatedAt]);
}
