import { createStackNavigator } from '@react-navigation/stack';
import { Platform, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { HasPendingInviteContext, useInviteLinks } from '../components/invites/useInviteLinks';
import { CurrentSpaceProvider } from '../components/spaces/CurrentSpaceProvider';
import { useSessionStore } from '../stores/sessionStore';
import { AccountServices } from './AccountServices';
import {
  ACCOUNT_SCREENS,
  FIRST_PROFILE_SCREENS,
  SIGNED_OUT_SCREENS,
  SPACE_SCREENS,
} from './screens';

const Stack = createStackNavigator();

// Without an animation the stack also turns off the iOS back swipe, unless it is asked for.
const REDUCED_MOTION_OPTIONS = { animation: 'none', gestureEnabled: Platform.OS === 'ios' };

function selectScreens({ token, profile }) {
  if (!token) return SIGNED_OUT_SCREENS;
  return profile ? ACCOUNT_SCREENS : FIRST_PROFILE_SCREENS;
}

function renderScreens(screens) {
  return Object.entries(screens).map(([name, getComponent]) => (
    <Stack.Screen key={name} name={name} getComponent={getComponent} />
  ));
}

function renderSpaceLayout({ route, children }) {
  const { spaceId } = route.params;
  return (
    <CurrentSpaceProvider key={spaceId} spaceId={spaceId}>
      {children}
    </CurrentSpaceProvider>
  );
}

export function RootNavigator() {
  const screens = useSessionStore(selectScreens);
  const profileId = useSessionStore((state) => state.profile?.id);
  const isSignedIn = screens === ACCOUNT_SCREENS;
  const isMotionReduced = useReducedMotion();
  const hasPendingInvite = useInviteLinks(isSignedIn);

  // The key unmounts an account's screens together with its profile and its query client.
  return (
    <HasPendingInviteContext key={profileId} value={hasPendingInvite}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          ...(isMotionReduced && REDUCED_MOTION_OPTIONS),
        }}
      >
        {renderScreens(screens)}
        {isSignedIn && (
          <Stack.Group screenLayout={renderSpaceLayout}>{renderScreens(SPACE_SCREENS)}</Stack.Group>
        )}
      </Stack.Navigator>
      {isSignedIn && <AccountServices />}
    </HasPendingInviteContext>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
