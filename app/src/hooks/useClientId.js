import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** Returns one UUID for the component's lifetime, so that a retried create is idempotent. */
export function useClientId() {
  const [clientId] = useState(() => randomUUID());
  return clientId;
}
