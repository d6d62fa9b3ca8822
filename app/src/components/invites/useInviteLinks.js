import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { useExternalNavigation } from '../../hooks/useExternalNavigation';

const INVITE_LINK_PATTERN = /\/join\/([\w-]+)/i;
const STORAGE_KEY = 'hanjip.pendingInviteLink';

/** Holds the result of useInviteLinks. */
export const HasPendingInviteContext = createContext(false);

/**
 * Opens Join for `https://<server>/join/CODE` and `hanjip://join/CODE`. A link that arrives before
 * sign-in is stored until then, because the system can stop the app while the user reads the email.
 * Returns whether a link is pending.
 */
export function useInviteLinks(isSignedIn) {
  const navigate = useExternalNavigation();
  const [pendingLink, setPendingLink] = useState(null);

  useEffect(() => {
    function handleUrl(url) {
      const inviteCode = url?.match(INVITE_LINK_PATTERN)?.[1];
      if (inviteCode) setPendingLink({ url, inviteCode });
    }
    Promise.all([Linking.getInitialURL(), AsyncStorage.getItem(STORAGE_KEY)]).then((urls) =>
      handleUrl(urls.find((url) => INVITE_LINK_PATTERN.test(url))),
    );
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!pendingLink) return undefined;
    if (!isSignedIn) {
      AsyncStorage.setItem(STORAGE_KEY, pendingLink.url);
      return undefined;
    }
    // The navigator registers the signed-in routes in the render after isSignedIn changes.
    const timer = setTimeout(() => {
      navigate('Join', { inviteCode: pendingLink.inviteCode });
      setPendingLink(null);
      AsyncStorage.removeItem(STORAGE_KEY);
    });
    return () => clearTimeout(timer);
  }, [pendingLink, isSignedIn, navigate]);

  return pendingLink !== null;
}
