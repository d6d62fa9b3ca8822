import './src/config/i18n';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { AppProviders } from './src/navigation/AppProviders';
import { FONT_ASSETS } from './src/config/fonts';
import { RootNavigator } from './src/navigation/RootNavigator';
import { UpdateScreen } from './src/screens/UpdateScreen';
import { watchDeviceState } from './src/services/deviceState';
import { restoreSession, unloadSession } from './src/services/session';
import { useConnectionStore } from './src/stores/connectionStore';
import { restoreThemePreference } from './src/stores/themeStore';

SplashScreen.preventAutoHideAsync();

/** `adapters` holds everything that differs between a phone, the browser preview and a test. */
export function App({ adapters }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isStateRestored, setIsStateRestored] = useState(false);
  const requiredUpdate = useConnectionStore((state) => state.requiredUpdate);
  const isReady = isStateRestored && (areFontsLoaded || Boolean(fontError));

  useEffect(() => watchDeviceState(), []);

  useEffect(() => {
    Promise.allSettled([restoreThemePreference(), restoreSession(adapters)]).then(() =>
      setIsStateRestored(true),
    );
    return unloadSession;
  }, [adapters]);

  useEffect(() => {
    if (isReady) SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders adapters={adapters}>
      {requiredUpdate ? <UpdateScreen requiredUpdate={requiredUpdate} /> : <RootNavigator />}
    </AppProviders>
  );
}
