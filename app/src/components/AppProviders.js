import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { colors } from '../config/theme';
import { AdaptersContext } from '../hooks/useAdapters';
import { useDirection } from '../hooks/useDirection';
import { navigationRef } from '../navigation/navigationRef';
import { useSessionStore } from '../stores/sessionStore';
import { AppErrorBoundary } from './AppErrorBoundary';
import { TOAST_CONFIG } from './ui';

/** Toasts appear below the header, so that its buttons stay within reach. */
const HEADER_CLEARANCE = 64;

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background, primary: colors.primaryDark },
};

/** Sets the direction as a style, because I18nManager.forceRTL takes effect only after a restart. */
function DirectionRoot({ children }) {
  const direction = useDirection();
  const insets = useSafeAreaInsets();
  return (
    <View dir={direction} style={[styles.root, { direction }]}>
      <AppErrorBoundary>
        <NavigationContainer
          ref={navigationRef}
          direction={direction}
          theme={NAVIGATION_THEME}
          documentTitle={{ enabled: false }}
        >
          <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
        </NavigationContainer>
      </AppErrorBoundary>
      <Toast config={TOAST_CONFIG} topOffset={insets.top + HEADER_CLEARANCE} />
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
              <StatusBar style="dark" />
              <DirectionRoot>{children}</DirectionRoot>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </AdaptersContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
