import { focusManager } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { refetchProfile } from '../queries/profile';
import { useSpacesQuery } from '../queries/spaces';
import { createRealtimeClient } from '../services/realtimeClient';
import {
  handleEvent,
  handleSubscription,
  handleUnavailableSocket,
} from '../services/realtimeHandlers';
import { setServerReachable, useConnectionStore } from '../stores/connectionStore';
import { useSessionStore } from '../stores/sessionStore';
import { useAdapters } from './useAdapters';

/** Keeps the signed-in account's queries current from the server's events. */
export function useRealtime() {
  const { apiUrl, WebSocket } = useAdapters();
  const token = useSessionStore((state) => state.token);
  const hasNetwork = useConnectionStore((state) => state.hasNetwork);
  const networkType = useConnectionStore((state) => state.networkType);
  const { data: spaces, isFetched: areSpacesFetched } = useSpacesQuery();
  const client = useMemo(
    () =>
      createRealtimeClient({
        apiUrl,
        WebSocket,
        token,
        onOpen: () => setServerReachable(true),
        onEvent: handleEvent,
        onSubscribed: handleSubscription,
        onUnavailable: handleUnavailableSocket,
        // The request's 401 signs the app out, as after a sign-out from another phone.
        onTokenRefused: refetchProfile,
        onForeignFrame: () => setServerReachable(false),
      }),
    [apiUrl, WebSocket, token],
  );

  useEffect(() => {
    client.setSpaceIds(spaces?.map((space) => space.id) ?? []);
  }, [client, spaces]);

  // A socket can die without a close event: in the background, and when `networkType` changes.
  useEffect(() => {
    // Waiting for the spaces makes the account and all of them one subscription, with one refetch.
    if (!hasNetwork || !token || !areSpacesFetched) return undefined;
    client.connect();
    const unsubscribeFromFocus = focusManager.subscribe(
      (isFocused) => isFocused && client.connect(),
    );
    // After a failed request, the next socket that opens shows that the server is reachable again.
    const unsubscribeFromConnection = useConnectionStore.subscribe((state, previousState) => {
      const hasLostServer = previousState.isServerReachable && !state.isServerReachable;
      if (hasLostServer) client.reconnectWithBackoff();
    });
    return () => {
      unsubscribeFromFocus();
      unsubscribeFromConnection();
      client.close();
    };
  }, [client, hasNetwork, networkType, token, areSpacesFetched]);
}
