import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '../components/ui';
import { THEMES } from '../config/theme';
import { AdaptersContext, useAdapters } from '../hooks/useAdapters';
import { useDirection } from '../hooks/useLanguage';
import { useScreenReaderHiddenProps } from '../hooks/useScreenReader';
import { ThemeContext, useTheme } from '../hooks/useTheme';
import { navigationRef } from '../services/navigationRef';
import { useOverlayStore } from '../stores/overlayStore';
import { useSessionStore } from '../stores/sessionStore';
import { useThemeStore } from '../stores/themeStore';
import { AppErrorBoundary } from './AppErrorBoundary';

function createNavigationTheme({ name, colors }) {
  const baseTheme = name === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background, primary: colors.primaryDark },
  };
}

const NAVIGATION_THEMES = {
  light: createNavigationTheme(THEMES.light),
  dark: createNavigationTheme(THEMES.dark),
};

/** Selects the theme, and applies it to the status bar, the window and native dialogs. */
function ThemeProvider({ children }) {
  const { setColorScheme } = useAdapters();
  const preference = useThemeStore((state) => state.preference);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[preference === 'system' ? systemThemeName : preference];

  useEffect(() => {
    setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference, setColorScheme]);

  useEffect(() => {
    SystemUI.setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.name === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

/** Hides the screens from screen readers while a sheet covers them. */
function ScreenLayer({ children }) {
  const isSheetOpen = useOverlayStore((state) => state.sheets.length > 0);
  const hiddenProps = useScreenReaderHiddenProps(isSheetOpen);
  return (
    <View {...hiddenProps} style={styles.root}>
      {children}
    </View>
  );
}

/** Sets the direction as a style, because I18nManager.forceRTL takes effect only after a restart. */
function DirectionRoot({ children }) {
  const { name: themeName, colors } = useTheme();
  const direction = useDirection();
  return (
    <View style={[styles.root, { direction, backgroundColor: colors.background }]}>
      <AppErrorBoundary>
        <NavigationContainer
          ref={navigationRef}
          direction={direction}
          theme={NAVIGATION_THEMES[themeName]}
        >
          <BottomSheetModalProvider>
            <ScreenLayer>{children}</ScreenLayer>
          </BottomSheetModalProvider>
        </NavigationContainer>
      </AppErrorBoundary>
      <ToastHost />
    </View>
  );
}

export function AppProviders({ adapters, children }) {
  const queryClient = useSessionStore((state) => state.queryClient);
  return (
    <AdaptersContext value={adapters}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <DirectionRoot>{children}</DirectionRoot>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </AdaptersContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
