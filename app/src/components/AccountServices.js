import { useEffect } from 'react';

import { useLanguageSync } from '../hooks/useLanguageSync';
import { useProfileSync } from '../hooks/useProfileSync';
import { useRealtime } from '../hooks/useRealtime';
import { startOutboxSync } from '../services/outboxSync';
import { PushRegistration } from './notifications/PushRegistration';

/** Runs the background work of a signed-in account. */
export function AccountServices() {
  useRealtime();
  useProfileSync();
  useLanguageSync();
  useEffect(() => startOutboxSync(), []);
  return <PushRegistration />;
}
