import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { useExternalNavigation } from '../../hooks/useExternalNavigation';

const INVITE_LINK_PATTERN = /\/join\/([\w-]+)/i;

/** Opens Join for `hanjip://join/CODE`. A link that arrives before sign-in waits for it. */
export function useInviteLinks(isSignedIn) {
  const navigate = useExternalNavigation();
  const [pendingLink, setPendingLink] = useState(null);

  useEffect(() => {
    function handleUrl(url) {
      const inviteCode = url?.match(INVITE_LINK_PATTERN)?.[1];
      if (inviteCode) setPendingLink({ inviteCode });
    }
    Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!pendingLink || !isSignedIn) return undefined;
    // The navigator registers the signed-in routes in the render after isSignedIn changes.
    const timer = setTimeout(() => {
      navigate('Join', pendingLink);
      setPendingLink(null);
    });
    return () => clearTimeout(timer);
  }, [pendingLink, isSignedIn, navigate]);
}
