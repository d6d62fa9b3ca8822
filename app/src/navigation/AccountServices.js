import { useEffect } from 'react';

import { useLanguageSync } from '../components/account/useLanguageSync';
import { useProfileSync } from '../components/account/useProfileSync';
import { PushRegistration } from '../components/notifications/PushRegistration';
import { useRealtime } from '../hooks/useRealtime';
import { startOutboxSync } from '../services/outboxSync';

/** Runs the background work of a signed-in account. */
export function AccountServices() {
  useRealtime();
  useProfileSync();
  useLanguageSync();
  useEffect(() => startOutboxSync(), []);
  return <PushRegistration />;
}
