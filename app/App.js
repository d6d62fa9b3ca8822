import './src/config/i18n';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { AppProviders } from './src/components/AppProviders';
import { FONT_ASSETS } from './src/config/fonts';
import { RootNavigator } from './src/navigation/RootNavigator';
import { watchDeviceState } from './src/services/deviceState';
import { restoreSession, unloadSession } from './src/services/session';

SplashScreen.preventAutoHideAsync();

/** `adapters` holds everything that differs between a phone, the browser preview and a test. */
export function App({ adapters }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isSessionRestored, setIsSessionRestored] = useState(false);
  const isReady = isSessionRestored && (areFontsLoaded || Boolean(fontError));

  useEffect(() => watchDeviceState(), []);

  useEffect(() => {
    restoreSession(adapters).finally(() => setIsSessionRestored(true));
    return unloadSession;
  }, [adapters]);

  useEffect(() => {
    if (isReady) SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders adapters={adapters}>
      <RootNavigator />
    </AppProviders>
  );
}
